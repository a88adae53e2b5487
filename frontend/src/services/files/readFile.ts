import { File, FileMode, Paths } from 'expo-file-system';
import type { Chunk } from '../apiClient';
import type { LocalFile } from './localFile';

export const sizeOf = (file: Pick<LocalFile, 'uri' | 'blob'>) => new File(file.uri).size;

/** A picker hands over a copy in the app's cache, which would otherwise stay there. */
export function releaseFile({ uri }: LocalFile) {
  const copy = new File(uri);
  if (uri.startsWith(Paths.cache.uri) && copy.exists) copy.delete();
}

// Through a handle, because File.slice() loads the whole file.
export async function readChunk(file: LocalFile, offset: number, length: number): Promise<Chunk> {
  const handle = new File(file.uri).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}
