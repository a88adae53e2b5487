import type { FileSize, MediaKind } from '../schemas/media.schema';

const MAX_STEM_BYTES = 200;
const NOT_IN_A_NAME = /[\p{Cc}\p{Bidi_Control}/\\:*?"<>|]/gu;
const WINDOWS_DEVICE = /^(?=(con|prn|aux|nul|com\d|lpt\d)(\.|$))/i;

function split(name: string) {
  const [extension = ''] = /\.\w{1,8}$/.exec(name.slice(1)) ?? [];
  return { stem: name.slice(0, name.length - extension.length), extension };
}

/** One name, never a path, that Windows, macOS and Linux can all save. */
export function safeFileName(name: string) {
  const { stem, extension } = split(name.normalize().replace(NOT_IN_A_NAME, '-'));
  const { read } = new TextEncoder().encodeInto(stem, new Uint8Array(MAX_STEM_BYTES));
  const cut = (stem.slice(0, read) + extension).replace(/[. ]+$/, '');
  return cut.replace(WINDOWS_DEVICE, '_') || 'file';
}

/** Gives a function that makes each name safe and unlike those before it, whatever the case. */
export function createFileNamer() {
  const copies = new Map<string, number>();
  return (wanted: string) => {
    const first = safeFileName(wanted);
    const { stem, extension } = split(first);
    let name = first;
    let copy = copies.get(first.toLowerCase()) ?? 1;
    while (copies.has(name.toLowerCase())) name = `${stem} (${++copy})${extension}`;
    copies.set(name.toLowerCase(), 1).set(first.toLowerCase(), copy);
    return name;
  };
}

/** As a file manager sorts them: 2.jpg before 10.jpg. */
export function inNameOrder<F extends { name: string }>(files: F[]) {
  const collator = new Intl.Collator('en', { numeric: true });
  return [...files].sort((a, b) => collator.compare(a.name, b.name));
}

interface Final {
  name: string;
  kind: MediaKind;
}

/** An original keeps its name. A sized photo says its size, and is a JPEG. */
export const nameAtSize = ({ name, kind }: Final, size: FileSize) =>
  size === 'original' || kind !== 'photo' ? name : `${split(name).stem}-${size}.jpg`;

/**
 * Gives the function that names an archive's entries, with numbers so that they sort in gallery
 * order. Originals that the editor has numbered keep the editor's names.
 */
export function galleryNumbering(finals: Final[], size: FileSize) {
  const keepsNames = size === 'original' && finals.some(({ name }) => /^\d{1,3}[-_.]/.test(name));
  const digits = Math.max(String(finals.length).length, 2);
  return (final: Final, index: number) =>
    keepsNames
      ? final.name
      : `${String(index + 1).padStart(digits, '0')}-${nameAtSize(final, size)}`;
}
