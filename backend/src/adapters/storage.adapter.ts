import type { Readable } from 'node:stream';

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Objects are written whole and never changed. Keys are paths that the server makes up. */
export interface Storage {
  put(key: string, content: Readable | Buffer): Promise<void>;
  /** Resolves once these would outlast a power cut, to whether each is there with all its bytes. */
  secure(objects: { key: string; bytes: number }[]): Promise<boolean>;
  get(key: string, range?: ByteRange): Promise<Readable>;
  /** Where an object can be read as a file, if the storage is this machine's. */
  pathOf?(key: string): string;
  /** Removes every object whose key starts with `folder` and a slash. */
  removeFolder(folder: string): Promise<void>;
}
