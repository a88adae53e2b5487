import type { PassThrough, Readable } from 'node:stream';
import { createFileNamer } from '@dormer/domain';
import { ZipFile } from 'yazl';
import type { Context } from '../context';

interface ArchiveEntry {
  name: string;
  bytes: number;
  open(): Promise<Readable>;
}

const MAX_DIRECTORY_RECORD_BYTES = 83;

type Feed = (entry: ArchiveEntry, take: (error: null, content: Readable) => void) => void;

/** Lays the entries out uncompressed, and gives the archive's length. */
function layOut(zip: ZipFile, entries: ArchiveEntry[], mtime: Date, feed: Feed) {
  const nameFor = createFileNamer();
  let directoryBytes = 0;
  for (const entry of entries) {
    const name = nameFor(entry.name);
    directoryBytes += MAX_DIRECTORY_RECORD_BYTES + Buffer.byteLength(name);
    zip.addReadStreamLazy(name, { size: entry.bytes, compress: false, mtime }, (take) =>
      feed(entry, take),
    );
  }

  let length = 0;
  // yazl counts a ZIP64 ending once the directory passes 64 KB, but writes one only if told to.
  const ending = { forceZip64Format: directoryBytes >= 0xffff, comment: '' };
  zip.end(ending, (total: number = 0) => (length = total));
  return length;
}

/** A ZIP as a file reply. It opens one entry at a time, and is ZIP64 where it has to be. */
export function archiveReply(ctx: Context, title: string, entries: ArchiveEntry[]) {
  const mtime = new Date(ctx.now());
  return {
    contentType: 'application/zip',
    downloadAs: `${title}.zip`,
    bytes: layOut(new ZipFile(), entries, mtime, () => undefined),
    open(): Readable {
      const zip = new ZipFile();
      const output = zip.outputStream as PassThrough;
      const fail = (error: Error) => output.destroy(error);
      let current: Readable | undefined;
      output.on('close', () => current?.destroy());
      layOut(zip.on('error', fail), entries, mtime, (entry, take) => {
        entry.open().then((content) => {
          current = content.on('error', fail);
          if (output.destroyed) content.destroy();
          else take(null, content);
        }, fail);
      });
      return output;
    },
  };
}
