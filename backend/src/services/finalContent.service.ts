import { found, galleryNumbering, nameAtSize, type FileSize, type PhotoSize } from '@dormer/domain';
import type { ByteRange } from '../adapters/storage.adapter';
import type { CompanyContext } from '../context';
import type { FinalRow } from '../models/final.model';
import { archiveReply } from './archive.service';
import { objectKey, storedContent } from './storedFile.service';

export const sizedObject = (ctx: CompanyContext, final: FinalRow, size: PhotoSize) =>
  objectKey(ctx, final.fileKey, `${size}.jpg`);

/** Videos and PDFs come as originals, whatever size is asked for. */
const isSized = (final: FinalRow, size: FileSize): size is PhotoSize =>
  size !== 'original' && final.kind === 'photo';

export const bytesAt = (final: FinalRow, size: FileSize) =>
  isSized(final, size) ? found(final.sizedBytes, 'size')[size] : final.bytes;

/** A final as a file reply, to show or to save. The caller decides who may have it. */
export function finalReply(
  ctx: CompanyContext,
  final: FinalRow,
  size: FileSize,
  { download = false } = {},
) {
  return {
    ...storedContent(ctx, final.fileKey, bytesAt(final, size)),
    contentType: final.contentType,
    downloadAs: download ? nameAtSize(final, size) : undefined,
    ...(isSized(final, size) && {
      contentType: 'image/jpeg',
      version: `${final.fileKey}-${size}`,
      open: (range?: ByteRange) => ctx.storage.get(sizedObject(ctx, final, size), range),
    }),
  };
}

/** Finals at one size as a ZIP, numbered in the order given. */
export function finalsArchive(
  ctx: CompanyContext,
  title: string,
  finals: FinalRow[],
  size: FileSize,
) {
  const nameOf = galleryNumbering(finals, size);
  return archiveReply(
    ctx,
    title,
    finals.map((final, index) => ({ ...finalReply(ctx, final, size), name: nameOf(final, index) })),
  );
}
