/** A file that the user picked or recorded. A phone reads it from `uri`, a browser from `blob`. */
export interface LocalFile {
  name: string;
  bytes: number;
  contentType: string;
  uri: string;
  blob?: Blob;
}
