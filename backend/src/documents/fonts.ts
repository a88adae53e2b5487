import { createRequire } from 'node:module';
import { join } from 'node:path';

const { resolve } = createRequire(import.meta.url);

/** The font file that has a text's letters. PDF's built-in fonts stop at Western European ones. */
export function fontFor(text: string, bold = false) {
  const noto = (from: string, family: string) =>
    join(resolve(from), `../../fonts/${family}-${bold ? 'Bold' : 'Regular'}.otf`);

  if (/\p{sc=Hangul}/u.test(text)) return noto('@embedpdf/fonts-kr', 'NotoSansKR');
  if (/[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u.test(text))
    return noto('@embedpdf/fonts-sc', 'NotoSansHans');
  return resolve(`dejavu-fonts-ttf/ttf/DejaVuSansCondensed${bold ? '-Bold' : ''}.ttf`);
}
