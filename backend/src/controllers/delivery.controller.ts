import {
  DOWNLOAD_SIZES,
  type ArchiveChoice,
  type DeliveredFileRequest,
  type DeliveredGallery,
  type DownloadChoice,
  type FileSize,
} from '@dormer/domain';
import type { ClientContext, CompanyContext } from '../context';
import * as deliveries from '../services/delivery.service';
import type { Delivery } from '../services/delivery.service';
import { bytesAt } from '../services/finalContent.service';
import { getClientJobDetail } from '../services/portalJobDetail.service';
import { requestRevision } from '../services/revision.service';
import { portalUrl } from '../utils/addresses';
import { signedLink } from '../utils/signing';
import type { Controller } from './controller';
import { showPortalJob } from './portalJob.controller';
import { showShareLink } from './shareLink.controller';

const PREVIEW_SIZES = ['thumbnail', '1024', '2048'] as const;

/** Where one viewer fetches a gallery's files: signed addresses, or under a share link. */
export interface Addresses {
  file(request: DeliveredFileRequest): string;
  archive(choice: ArchiveChoice): string;
}

const signedAddresses = (ctx: ClientContext, jobId: string): Addresses => ({
  file: (request) => signedLink(ctx, 'getDeliveredFile', { ...request, clientId: ctx.client.id }),
  archive: (choice) =>
    signedLink(ctx, 'getDeliveredArchive', { id: jobId, ...choice, clientId: ctx.client.id }),
});

const bySize = <Size extends FileSize, T>(sizes: readonly Size[], valueAt: (size: Size) => T) =>
  Object.fromEntries(sizes.map((size) => [size, valueAt(size)])) as Record<Size, T>;

export const showDelivery = (
  ctx: CompanyContext,
  { address, files, cover, tourLinks, hold }: Delivery,
  addresses: Addresses,
): DeliveredGallery => ({
  address,
  tourLinks,
  coverId: cover?.id ?? null,
  hold: hold ? { payUrl: hold.invoiceId && `${portalUrl(ctx)}/invoices/${hold.invoiceId}` } : null,
  files: files.map((file) => ({
    ...file,
    previews:
      hold && file.kind !== 'photo'
        ? null
        : bySize(PREVIEW_SIZES, (size) =>
            addresses.file({ id: file.id, size, held: !!hold || undefined }),
          ),
    downloads: hold
      ? null
      : bySize(DOWNLOAD_SIZES, (size) => addresses.file({ id: file.id, size, download: true })),
    downloadBytes: bySize(DOWNLOAD_SIZES, (size) => bytesAt(file, size)),
  })),
});

export function showDownload(
  ctx: CompanyContext,
  delivery: Delivery,
  choice: DownloadChoice,
  addresses: Addresses,
) {
  const archive = deliveries.checkChoice(ctx, delivery, choice);
  const id = choice.fileIds?.length === 1 && choice.fileIds[0];
  return {
    url: id
      ? addresses.file({ id, size: choice.size, download: true })
      : addresses.archive(archive),
  };
}

export const job: Controller<'getPortalJob'> = async (ctx, { id }) => {
  const { job, delivery, invoice, shareLinks, revisions, accessNotes } = await getClientJobDetail(
    ctx,
    id,
  );
  return {
    ...showPortalJob(ctx, job),
    ...showDelivery(ctx, delivery, signedAddresses(ctx, id)),
    invoice,
    accessNotes,
    shareLinks: shareLinks.map((link) => showShareLink(ctx, link)),
    revisingFileIds: revisions.map(({ fileId }) => fileId),
    revisionNotes: Object.fromEntries(revisions.map(({ fileId, notes }) => [fileId, notes])),
  };
};

export const prepare: Controller<'prepareDownload'> = async (ctx, { id, ...choice }) =>
  showDownload(ctx, await deliveries.getClientDelivery(ctx, id), choice, signedAddresses(ctx, id));

export const file: Controller<'getDeliveredFile'> = deliveries.deliverClientFile;

export const archive: Controller<'getDeliveredArchive'> = deliveries.deliverClientArchive;

export const revise: Controller<'askForRevision'> = requestRevision;
