import { fitLongEdge, MAX_MEGAPIXELS, Refusal, type PhotoSize } from '@dormer/domain';
import { parse as parseProfile } from 'icc';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { copyrightOf } from './copyright';

/** Largest first: each is made from the one above. */
export const PHOTO_EDGES = [
  { size: '2048', edge: 2048 },
  { size: '1024', edge: 1024 },
  { size: 'thumbnail', edge: 512 },
] as const;
export const JPEG_QUALITY = 85;
const MAX_JPEG_BYTES = 3_000_000;
const MAX_DECODE_SECONDS = 120;

// No picture is read twice, so the cache would only hold memory and deleted files.
sharp.cache(false);

const shapeAt = ({ autoOrient }: Metadata, edge: number) =>
  ({ ...fitLongEdge(autoOrient, edge), fit: 'fill', kernel: 'cubic' }) as const;

// By its whole name, since phones call their P3 profiles such things as "sRGB EOTF with DCI-P3".
function isSrgb(profile: Buffer) {
  try {
    return /^sRGB( IEC61966-2\.1| built-in|2014)?$/.test(parseProfile(profile).description ?? '');
  } catch {
    return false;
  }
}

/** Streams the picture down to the largest size, upright and in sRGB. */
async function decode(path: string, metadata: Metadata) {
  // A JPEG with holes in it only warns, but so does a sound TIFF with a maker's own tags.
  const failOn = metadata.format === 'jpeg' ? 'warning' : 'error';
  const shrunk = sharp(path, { autoOrient: true, ignoreIcc: true, failOn })
    .resize(shapeAt(metadata, PHOTO_EDGES[0].edge))
    .timeout({ seconds: MAX_DECODE_SECONDS });
  if (!metadata.icc || isSrgb(metadata.icc)) return shrunk;

  // Converting colours costs more than decoding, so it waits until there are few pixels left.
  const unconverted = shrunk.keepIccProfile().toColourspace(metadata.space);
  if (metadata.space === 'cmyk') unconverted.pipelineColourspace('cmyk');
  return sharp(await unconverted.tiff({ compression: 'none' }).toBuffer());
}

async function encode(picture: Sharp, quality = JPEG_QUALITY): Promise<Buffer> {
  // Optimised coding takes over twice as long, to save about one byte in a hundred.
  const jpeg = await picture.jpeg({ quality, optimiseCoding: false }).toBuffer();
  return jpeg.length < MAX_JPEG_BYTES ? jpeg : encode(picture, quality - 10);
}

async function makeCopies(path: string) {
  const metadata = await sharp(path, { limitInputPixels: false }).metadata();
  if (metadata.width * metadata.height > MAX_MEGAPIXELS * 1e6) {
    throw new Refusal(
      'TOO_LARGE',
      `This picture is over ${MAX_MEGAPIXELS} megapixels. Export a smaller one.`,
    );
  }

  const withCopyright = await copyrightOf(path, metadata);
  const copies: { size: PhotoSize; jpeg: Buffer }[] = [];
  let above = await decode(path, metadata);
  for (const { size, edge } of PHOTO_EDGES) {
    const { data, info } = await above
      .resize(shapeAt(metadata, edge))
      .raw()
      .toBuffer({ resolveWithObject: true });
    const onWhite = () =>
      sharp(data, { raw: { ...info, premultiplied: false } }).flatten({ background: 'white' });
    copies.push({ size, jpeg: await encode(withCopyright(onWhite())) });
    above = onWhite();
  }
  return { ...metadata.autoOrient, copies };
}

/** A picture's upright size and its sized JPEGs. It fails only with a refusal that says why. */
export const sizePhoto = (path: string) =>
  makeCopies(path).catch((error: unknown) => {
    if (error instanceof Refusal) throw error;
    throw new Refusal(
      'NOT_A_PICTURE',
      'This picture is damaged and cannot be read. Export it again and upload that.',
    );
  });
