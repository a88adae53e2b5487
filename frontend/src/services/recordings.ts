import { Directory, File, Paths } from 'expo-file-system';
import type { LocalFile } from './files/localFile';

// Looked up each time, because iOS moves the app's folders when it is updated.
const folder = () => new Directory(Paths.document, 'voice-notes');
const fileOf = (key: string) => new File(folder(), `${key}.m4a`);

/** Recordings that the server has not confirmed yet. */
export const recordings = {
  /** Takes one out of the cache folder, which the system may empty. False if it has no sound. */
  async keep(key: string, recordedUri: string) {
    const recorded = new File(recordedUri);
    if (!recorded.size) return false;
    folder().create({ idempotent: true });
    await recorded.move(fileOf(key));
    return true;
  },

  async find(key: string): Promise<LocalFile | undefined> {
    const { exists, name, size, uri } = fileOf(key);
    return exists ? { name, bytes: size, uri, contentType: 'audio/mp4' } : undefined;
  },

  async remove(key: string) {
    const file = fileOf(key);
    if (file.exists) file.delete();
  },
};
