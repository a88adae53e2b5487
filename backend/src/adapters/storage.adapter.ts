import type { Readable } from 'node:stream';

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Objects are written whole and never changed. Keys are paths that the server makes up. */
export interface Storage {
  put(key: string, content: Readable | Buffer): Promise<void>;
  /** Resolves once an object would outlast a power cut, to whether it has all its bytes. */
  secure(key: string, bytes: number): Promise<boolean>;
  get(key: string, range?: ByteRange): Promise<Readable>;
  /** Removes every object whose key starts with `folder` and a slash. */
  removeFolder(folder: string): Promise<void>;
}
