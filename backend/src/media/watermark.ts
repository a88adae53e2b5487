import sharp from 'sharp';

/** PREVIEW, 116 by 20, as pen strokes: a server may have no fonts. */
const WORD = [
  'M0 20V0h7a5.5 5.5 0 0 1 0 11H0',
  'M18 20V0h7a5.5 5.5 0 0 1 0 11h-7m6 0 7 9',
  'M48 0H37v20h11M37 10h9',
  'M53 0l7 20 7-20',
  'M73 0v20',
  'M91 0H80v20h11M80 10h9',
  'M96 0l5 20 5-17 5 17 5-20',
].join('');

/** How many of the word's units lie along a picture's long edge. */
const UNITS_ACROSS = 640;

const overlay = (width: number, height: number) => `
  <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <pattern id="words" width="300" height="150" patternUnits="userSpaceOnUse"
      patternTransform="scale(${Math.max(width, height) / UNITS_ACROSS}) rotate(-24)">
      <g id="word" transform="translate(17 27)" fill="none" stroke-linecap="round" stroke-linejoin="round">
        <path d="${WORD}" stroke="black" stroke-opacity=".22" stroke-width="4.5"/>
        <path d="${WORD}" stroke="white" stroke-opacity=".6" stroke-width="2.5"/>
      </g>
      <use href="#word" x="150" y="75"/>
    </pattern>
    <rect width="100%" height="100%" fill="url(#words)"/>
  </svg>`;

/** Covers a sized JPEG from edge to edge, so that no crop of it is clean. */
export async function watermark(jpeg: Buffer) {
  const picture = sharp(jpeg);
  const { width, height } = await picture.metadata();
  return picture
    .composite([{ input: Buffer.from(overlay(width, height)) }])
    .keepMetadata()
    .jpeg()
    .toBuffer();
}
