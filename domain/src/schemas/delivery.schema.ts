import * as z from 'zod';
import { id, queryFlag, text } from './common.schema';
import { downloadSize, fileSize, MAX_FINALS, mediaKind, tourLink } from './media.schema';

/** A published file, as a client or a share link shows it. */
const deliveredFile = z.object({
  id,
  name: z.string(),
  kind: mediaKind,
  width: z.int().nullable(),
  height: z.int().nullable(),
  /** Addresses to show it from. While downloads are held, only photos have them, watermarked. */
  previews: z.record(fileSize.exclude(['original']), z.string()).nullable(),
  /** Null while downloads are held. A video or a PDF is its original at every size. */
  downloads: z.record(downloadSize, z.string()).nullable(),
  downloadBytes: z.record(downloadSize, z.int()),
});
export type DeliveredFile = z.infer<typeof deliveredFile>;

export const deliveredGallery = z.object({
  address: z.string(),
  files: z.array(deliveredFile),
  coverId: id.nullable(),
  tourLinks: z.array(tourLink),
  /** Set while downloads are held until paid. The client has a pay link once it is invoiced. */
  hold: z.object({ payUrl: z.string().nullable() }).nullable(),
});
export type DeliveredGallery = z.infer<typeof deliveredGallery>;

export const deliveredFileRequest = z.object({
  id,
  size: fileSize,
  download: queryFlag.optional(),
  /** Decides nothing. It changes the address, so that an open page reloads its photos once paid. */
  held: queryFlag.optional(),
});
export type DeliveredFileRequest = z.infer<typeof deliveredFileRequest>;

/** Without `fileIds`, everything. */
export const downloadChoice = z.object({
  size: downloadSize,
  fileIds: z.array(id).min(1, 'Choose a file').max(MAX_FINALS).optional(),
});
export type DownloadChoice = z.infer<typeof downloadChoice>;

/**
 * A choice in a form that fits in an address: `picks` has a 1 or a 0 for each of the gallery's
 * files, and `order` is a hash of which files those were.
 */
export const archiveChoice = z.object({
  size: downloadSize,
  picks: text(MAX_FINALS),
  order: text(100),
});
export type ArchiveChoice = z.infer<typeof archiveChoice>;

export const shareLink = z.object({ id, branded: z.boolean(), url: z.string() });
export type ShareLink = z.infer<typeof shareLink>;

export const shareLinkDraft = z.object({ id, branded: z.boolean() });
export const byShareLink = z.object({ id, linkId: id });
