import * as z from 'zod';
import { fileOutput, noOutput, type ContractTable } from '../api/contract';
import { id, requiredText, text } from '../schemas/common.schema';
import { company, onPortal } from '../schemas/company.schema';
import {
  archiveChoice,
  byShareLink,
  deliveredFileRequest,
  deliveredGallery,
  downloadChoice,
  shareLink,
  shareLinkDraft,
} from '../schemas/delivery.schema';
import { portalJob } from '../schemas/portalJob.schema';
import { clientInvoice } from '../schemas/invoice.schema';

const onJob = onPortal.extend({ id });
const byToken = z.object({ token: text(100) });
const download = z.object({ url: z.string() });

const portalJobDetail = portalJob.extend({
  ...deliveredGallery.shape,
  invoice: clientInvoice.nullable(),
  shareLinks: z.array(shareLink),
  /** The photos with a change that was asked for and is not yet made. */
  revisingFileIds: z.array(id),
  /** What was asked for, by photo. */
  revisionNotes: z.record(z.string(), z.string().nullable()),
  /** Only what this client wrote. */
  accessNotes: z.string().nullable(),
});
export type PortalJobDetail = z.infer<typeof portalJobDetail>;

const sharedGallery = deliveredGallery.extend({
  /** Null for an unbranded link. */
  branding: z
    .object({
      company: company.pick({ name: true, logoUrl: true, brandColor: true }),
      portalUrl: z.string(),
      agent: z.object({ name: z.string(), brokerage: z.string().nullable() }),
    })
    .nullable(),
});
export type SharedGallery = z.infer<typeof sharedGallery>;

export const portalGalleryContracts = {
  getPortalJob: {
    method: 'GET',
    path: '/portal/:slug/jobs/:id',
    summary: 'One of the client’s jobs, with its published files',
    access: 'client',
    input: onJob,
    output: portalJobDetail,
  },
  prepareDownload: {
    method: 'POST',
    path: '/portal/:slug/jobs/:id/downloads',
    summary: 'The address of one chosen file, or of a ZIP of several or all',
    access: 'client',
    input: onJob.extend(downloadChoice.shape),
    output: download,
    afterTrial: true,
  },
  getDeliveredFile: {
    method: 'GET',
    path: '/deliveries/files/:id/:size',
    summary: 'A published file, for as long as its job is this client’s',
    access: 'link',
    input: deliveredFileRequest.extend({ clientId: id }),
    output: fileOutput,
  },
  getDeliveredArchive: {
    method: 'GET',
    path: '/deliveries/archives/:id/:size',
    summary: 'A ZIP of a job’s published files',
    access: 'link',
    input: archiveChoice.extend({ id, clientId: id }),
    output: fileOutput,
  },
  askForRevision: {
    method: 'POST',
    path: '/portal/:slug/jobs/:id/revisions',
    summary: 'Ask for a change to a published photo, or add to its open request',
    access: 'client',
    input: onJob.extend({ fileId: id, notes: requiredText(1000, 'Say what should change') }),
    output: noOutput,
  },
  shareOwnGallery: {
    method: 'POST',
    path: '/portal/:slug/jobs/:id/share-links',
    summary: 'The branded or unbranded link to the client’s gallery, made if it has none',
    access: 'client',
    input: onPortal.extend(shareLinkDraft.shape),
    output: shareLink,
  },
  unshareOwnGallery: {
    method: 'DELETE',
    path: '/portal/:slug/jobs/:id/share-links/:linkId',
    summary: 'End a link to the client’s gallery',
    access: 'client',
    input: onPortal.extend(byShareLink.shape),
    output: noOutput,
    afterTrial: true,
  },

  // A signed address would name the company and outlive a revoked link, so these take its token.
  getSharedGallery: {
    method: 'GET',
    path: '/galleries/:token',
    summary: 'The gallery behind a share link',
    access: 'anyone',
    input: byToken,
    output: sharedGallery,
  },
  prepareSharedDownload: {
    method: 'POST',
    path: '/galleries/:token/downloads',
    summary: 'The address of one shared file, or of a ZIP of several or all',
    access: 'anyone',
    input: byToken.extend(downloadChoice.shape),
    output: download,
    afterTrial: true,
  },
  getSharedFile: {
    method: 'GET',
    path: '/galleries/:token/files/:id/:size',
    summary: 'A file of a shared gallery',
    access: 'anyone',
    input: byToken.extend(deliveredFileRequest.shape),
    output: fileOutput,
  },
  getSharedArchive: {
    method: 'GET',
    path: '/galleries/:token/archives/:size',
    summary: 'A ZIP of a shared gallery’s files',
    access: 'anyone',
    input: byToken.extend(archiveChoice.shape),
    output: fileOutput,
  },
} as const satisfies ContractTable;
