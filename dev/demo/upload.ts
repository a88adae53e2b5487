import { Readable } from 'node:stream';
import type { MemberContext } from '../../backend/src/context';
import { receiveChunk, startUpload } from '../../backend/src/services/upload.service';

/** Sends a small file through the uploader, and gives its key. */
export async function upload(ctx: MemberContext, name: string, content: Buffer) {
  const bytes = content.length;
  const { id } = await startUpload(ctx, { name, bytes, contentType: '' });
  await receiveChunk(ctx, id, { offset: 0, bytes, content: Readable.from(content) });
  return id;
}
