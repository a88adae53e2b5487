/** A file that the user picked or recorded. A phone reads it from `uri`, a browser from `blob`. */
export interface LocalFile {
  name: string;
  bytes: number;
  contentType: string;
  /** With the name and size, it shows that a file chosen again is the same one. */
  modifiedAt?: number;
  uri: string;
  blob?: Blob;
}
