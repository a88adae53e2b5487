import type { Chunk } from '../apiClient';
import type { LocalFile } from './localFile';

export const sizeOf = (file: Pick<LocalFile, 'uri' | 'blob'>) => file.blob?.size ?? 0;

export const releaseFile = ({ uri }: LocalFile) => URL.revokeObjectURL(uri);

// Read before it is sent, so that a file that has gone is not taken for a network failure.
export async function readChunk(
  { blob }: LocalFile,
  offset: number,
  length: number,
): Promise<Chunk> {
  if (!blob) throw new Error('The browser no longer holds the file');
  return new Blob([await blob.slice(offset, offset + length).arrayBuffer()]);
}
