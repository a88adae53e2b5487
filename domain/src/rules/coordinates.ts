import { point, type Point } from '../schemas/common.schema';

const DECIMAL = String.raw`(-?\d{1,3}(?:\.\d+)?)`;

/** Where a maps link keeps coordinates. The marked place comes before the middle of the view. */
const IN_LINKS = [
  String.raw`^.*!3d${DECIMAL}!4d${DECIMAL}`,
  String.raw`[?&]mlat=${DECIMAL}&mlon=${DECIMAL}`,
  ...['coordinate', 'q', 'query', 'destination', 'daddr', 'll'].map(
    (name) => `[?&]${name}=(?:loc:)?([^&#(]+)`,
  ),
  String.raw`/maps/(?:place|search)/([^/?]+)`,
  String.raw`^geo:${DECIMAL},${DECIMAL}`,
  String.raw`(?:/@|[?&]center=)${DECIMAL},${DECIMAL}`,
  String.raw`#map=[\d.]+/${DECIMAL}/${DECIMAL}`,
].map((pattern) => new RegExp(pattern));

const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
const ANGLE = String.raw`[-+]?${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?)?`;
const AS_TEXT = [
  `^(${ANGLE})(?: ?[,;] ?| )(${ANGLE})$`,
  `^(${ANGLE} ?[NSEW])[ ,;]*(${ANGLE} ?[NSEW])$`,
  `^([NSEW] ?${ANGLE})[ ,;]*([NSEW] ?${ANGLE})$`,
].map((pattern) => new RegExp(pattern));

function plainly(text: string) {
  const plain = text
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[\s()]+/g, ' ')
    .trim();
  // One comma between digits parts the two numbers; more are decimal commas.
  const hasDecimalCommas = !plain.includes('.') && /\d,\d+\D+\d.*,\d/.test(plain);
  return hasDecimalCommas ? plain.replace(/(\d+),(\d+)/g, '$1.$2') : plain;
}

function degreesOf(angle: string) {
  const [degrees = NaN, minutes = 0, seconds = 0] = angle.match(/[\d.]+/g)?.map(Number) ?? [];
  if (minutes >= 60 || seconds > 60) return NaN;
  const size = Number((degrees + minutes / 60 + seconds / 3600).toFixed(6));
  return /[-SW]/.test(angle) ? 0 - size : size;
}

function fromText(text: string): Point | undefined {
  const plain = plainly(text);
  const angles = AS_TEXT.map((pattern) => pattern.exec(plain)?.slice(1)).find(Boolean) ?? [];
  const [lat = '', lng = ''] = /[EW]/.test(angles[0] ?? '') ? angles.reverse() : angles;
  if (/[EW]/.test(lat) || /[NS]/.test(lng)) return undefined;
  return point.safeParse({ lat: degreesOf(lat), lng: degreesOf(lng) }).data;
}

function unescaped(part: string) {
  try {
    return decodeURIComponent(part.replace(/\+/g, ' '));
  } catch {
    return part;
  }
}

const MAX_PASTED_LENGTH = 4000;

/**
 * Reads pasted coordinates: decimal, in degrees and minutes, or inside a Google, Apple,
 * OpenStreetMap or `geo:` link. Nothing is looked up, so a shortened link holds none.
 */
export function readPoint(pasted: string): Point | undefined {
  const text = pasted.trim();
  if (text.length > MAX_PASTED_LENGTH) return undefined;
  const inLink = IN_LINKS.map((pattern) => unescaped(pattern.exec(text)?.slice(1).join(' ') ?? ''));
  return [text, ...inLink].map(fromText).find(Boolean);
}

const showDegrees = (degrees: number) => degrees.toFixed(6).replace(/\.?0+$/, '');

/** "30.2672, -97.7431" */
export const showPoint = ({ lat, lng }: Point) => `${showDegrees(lat)}, ${showDegrees(lng)}`;
