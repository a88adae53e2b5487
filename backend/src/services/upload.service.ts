import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { found, MAX_FILE_BYTES, Refusal, showBytes, type Parsed } from '@dormer/domain';
import type { MemberContext } from '../context';
import * as uploadModel from '../models/upload.model';
import { discardFile, objectKey } from './storedFile.service';
import { write } from './write';

export const CHUNK_BYTES = 8 * 2 ** 20;
// Enough for the largest file in the smallest chunks that the app sends.
const MAX_CHUNKS = 10_000;
const MAX_UNCLAIMED_BYTES = 100 * 2 ** 30;

const wrongOffset = (offset: number) =>
  new Refusal('WRONG_OFFSET', `The upload continues from byte ${offset}.`, { offset });

const alreadyUsed = () => new Refusal('FILE_ALREADY_USED', 'That upload has already been used.');

export const getUpload = async (ctx: MemberContext, id: string) =>
  found(await uploadModel.findOwn(ctx, ctx.member.id, id), 'upload');

export async function startUpload(ctx: MemberContext, file: Parsed<'startUpload'>) {
  if (file.bytes > MAX_FILE_BYTES) {
    throw new Refusal('TOO_LARGE', `A file can be at most ${showBytes(MAX_FILE_BYTES)}.`);
  }
  const unclaimed = await uploadModel.unclaimedOf(ctx, ctx.member.id);
  if (unclaimed.bytes + file.bytes > MAX_UNCLAIMED_BYTES) {
    throw new Refusal(
      'TOO_LARGE',
      `You can have at most ${showBytes(MAX_UNCLAIMED_BYTES)} of unfinished uploads. Finish or cancel some.`,
    );
  }

  return uploadModel.insert(ctx, { ...file, memberId: ctx.member.id, touchedAt: ctx.now() });
}

/**
 * Each try at a chunk becomes an object of its own, and counts only once it is whole. So a try
 * that hangs blocks nothing, and any process can take the next chunk.
 */
export async function receiveChunk(
  ctx: MemberContext,
  id: string,
  { offset, bytes, content }: { offset: number; bytes: number; content: Readable },
) {
  const upload = await getUpload(ctx, id);
  if (offset !== upload.received) throw wrongOffset(upload.received);
  if (bytes > CHUNK_BYTES || offset + bytes > upload.bytes) {
    throw new Refusal('TOO_LARGE', 'The chunk is larger than chunkSize or than what is left.');
  }
  if (bytes === 0) return offset;
  if (upload.chunkNames.length >= MAX_CHUNKS) {
    throw new Refusal('TOO_LARGE', `A file can come in at most ${MAX_CHUNKS} chunks.`);
  }

  const chunk = { name: `${offset}-${randomUUID()}`, bytes };
  await ctx.storage.put(objectKey(ctx, id, chunk.name), content);
  const appended = await uploadModel.appendChunk(ctx, upload, chunk, ctx.now());
  if (appended) return appended.received;

  const latest = await uploadModel.find(ctx, id);
  // It was cancelled while this chunk came in, perhaps after its folder was cleared.
  if (!latest) await discardFile(ctx, id);
  throw wrongOffset(found(latest, 'upload').received);
}

export async function getWholeUpload(ctx: MemberContext, id: string) {
  const upload = await getUpload(ctx, id);
  if (upload.received === upload.bytes) return upload;
  throw new Refusal('UPLOAD_INCOMPLETE', 'The file has not been uploaded in full.', {
    offset: upload.received,
  });
}

/** Spends a `fileKey`. If the transaction rolls back, the key can be used again. */
export async function claimUpload(tx: MemberContext, fileKey: string) {
  const upload = await uploadModel.claim(tx, (await getWholeUpload(tx, fileKey)).id);
  if (!upload) throw alreadyUsed();
  // From here on the device may delete its own copy.
  const chunks = upload.chunkNames.map((name, index) => ({
    key: objectKey(tx, fileKey, name),
    bytes: upload.chunkBytes[index] ?? 0,
  }));
  if (await tx.storage.secure(chunks)) return upload;
  throw new Refusal('UPLOAD_DAMAGED', 'The file did not arrive whole. Upload it afresh.');
}

export function cancelUpload(ctx: MemberContext, id: string) {
  return write(ctx, async (tx) => {
    if (!(await uploadModel.claim(tx, (await getUpload(tx, id)).id))) throw alreadyUsed();
    await discardFile(tx, id);
  });
}
