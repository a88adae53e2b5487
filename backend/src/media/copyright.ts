import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import escape from 'escape-html';
import type { Metadata, Sharp } from 'sharp';

const COPYRIGHT_TAG = 0x8298;
const ENTRY_BYTES = 12;
const MAX_ENTRIES = 200;
const MAX_NOTICE_BYTES = 2000;

type Read = (start: number, length: number) => Buffer | Promise<Buffer>;

/** An EXIF block and a TIFF file have the same layout: a header that points to a list of tags. */
async function copyrightTag(read: Read) {
  const header = await read(0, 8);
  const numberIn = (bytes: Buffer, at: number, length: number) =>
    bytes[header.toString('latin1', 0, 2) === 'II' ? 'readUIntLE' : 'readUIntBE'](at, length);

  const list = await read(numberIn(header, 4, 4), 2 + MAX_ENTRIES * ENTRY_BYTES);
  for (let index = 0; index < numberIn(list, 0, 2); index++) {
    const entry = list.subarray(2 + index * ENTRY_BYTES);
    if (numberIn(entry, 0, 2) !== COPYRIGHT_TAG) continue;
    const length = Math.min(numberIn(entry, 4, 4), MAX_NOTICE_BYTES);
    const text =
      length > 4 ? await read(numberIn(entry, 8, 4), length) : entry.subarray(8, 8 + length);
    return text
      .toString()
      .replace(/\p{Cc}/gu, ' ')
      .trim();
  }
  return undefined;
}

function tagsOf(path: string, { format, exif }: Metadata): Read | undefined {
  // sharp gives no EXIF block for a TIFF, whose tags can lie anywhere in 500 MB.
  if (format === 'tiff') {
    return (start, length) => buffer(createReadStream(path, { start, end: start + length - 1 }));
  }
  const block = exif?.subarray(exif.toString('latin1', 0, 4) === 'Exif' ? 6 : 0);
  return block && ((start, length) => block.subarray(start, start + length));
}

const rightsIn = (xmp = '') =>
  /<rdf:li[^<>]*>([^<]+)</.exec(
    xmp.split(/<\/?dc:rights>/, 2)[1]?.slice(0, MAX_NOTICE_BYTES) ?? '',
  )?.[1];

const xmpOf = (rights: string) =>
  `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"><rdf:Description rdf:about="" xmlns:dc="http://purl.org/dc/elements/1.1/"><dc:rights><rdf:Alt><rdf:li xml:lang="x-default">${rights}</rdf:li></rdf:Alt></dc:rights></rdf:Description></rdf:RDF></x:xmpmeta>`;

/**
 * Gives a function that puts a picture's copyright notice, and none of its other tags, on a copy.
 * EXIF is written as ASCII, so XMP carries the exact words.
 */
export async function copyrightOf(path: string, metadata: Metadata) {
  const tags = tagsOf(path, metadata);
  // Broken tags do not make a broken picture.
  const notice = tags && (await copyrightTag(tags).catch(() => undefined));
  const rights = rightsIn(metadata.xmpAsString) ?? (notice && escape(notice));
  return (copy: Sharp) => {
    // libvips drops the last bracketed part of a tag, taking it for a note of its own.
    if (notice) copy.withExif({ IFD0: { Copyright: `${notice} ()` } });
    return rights ? copy.withXmp(xmpOf(rights)) : copy;
  };
}
