import type { Palette } from '../../styles/theme';
import { placeLabels, type Box } from './labels';
import { LAYERS, TILE_EXTENT, type Layer } from './tiles';
import { tilesInView, worldSizeAt, type MapView, type PlacedTile } from './tilesInView';

const EQUATOR_KM = 40_075;
const KM_IN = { mi: 1.609344, km: 1 };
const SCALE_LENGTHS = [1000, 500, 200, 100, 50, 20, 10, 5, 2, 1, 0.5, 0.2];
const MAX_SCALE_WIDTH = 90;
/** Closer in, a river's line is too rough to say which bank the pin is on. */
const RIVERS_TO_ZOOM = 9;
const PIN = 'M0 0C-3-8-10-12-10-20a10 10 0 0 1 20 0C10-12 3-8 0 0z';

const escaped = (text: string) => text.replace(/&/g, '&amp;').replace(/</g, '&lt;');

function drawTile(tile: PlacedTile, zoom: number, { map, border }: Palette) {
  const { left, top, size } = tile;
  const line = (colour: string, pixels: number) =>
    `stroke="${colour}" stroke-width="${(pixels * TILE_EXTENT) / size}"`;
  // The outline hides the seams between the pieces that the sea comes in.
  const water = `fill="${map.water}" ${line(map.water, 0.8)}`;
  const looks: Record<Layer, string> = {
    counties: `${line(border, 0.8)} opacity=".4"`,
    states: `${line(border, 1.2)} opacity=".7"`,
    countries: line(border, 1.6),
    rivers: line(map.water, zoom <= RIVERS_TO_ZOOM ? 1.5 : 0),
    sea: water,
    lakes: water,
  };
  return `<svg x="${left}" y="${top}" width="${size}" height="${size}" viewBox="0 0 ${TILE_EXTENT} ${TILE_EXTENT}" fill="none">
    <rect width="100%" height="100%" fill="${map.land}"/>
    ${LAYERS.map((layer) => (tile[layer] ? `<path ${looks[layer]} d="${tile[layer]}"/>` : '')).join('')}
  </svg>`;
}

function drawPlaces(view: MapView, tiles: PlacedTile[], { text, muted }: Palette) {
  const pin: Box = { x: view.width / 2, y: view.height / 2 - 15, width: 12, height: 22 };
  const scale: Box = { x: 55, y: view.height - 24, width: 110, height: 40 };
  const zoomButtons: Box = { x: view.width - 28, y: 50, width: 56, height: 100 };
  return placeLabels(view, tiles, [pin, scale, zoomButtons])
    .map(
      ({ name, isCity, fontSize, spot, dot }) => `
      ${dot ? `<circle cx="${dot.x}" cy="${dot.y}" r="${isCity ? 3.5 : 2}" fill="${muted}"/>` : ''}
      <text x="${spot.textX}" y="${spot.y}" dy=".35em" text-anchor="${spot.anchor}" font-size="${fontSize}"
        font-weight="${isCity ? 700 : 400}" fill="${dot ? text : muted}">${escaped(name)}</text>`,
    )
    .join('');
}

/** Miles above the line and kilometres below it. */
function drawScale({ pin, zoom, height }: MapView, { text }: Palette) {
  const kmPerPixel = (EQUATOR_KM * Math.cos((pin.lat * Math.PI) / 180)) / worldSizeAt(zoom);
  function side(unit: keyof typeof KM_IN, direction: number) {
    const pixelsOf = (length: number) => Math.round((length * KM_IN[unit]) / kmPerPixel);
    const length = SCALE_LENGTHS.find((each) => pixelsOf(each) <= MAX_SCALE_WIDTH);
    if (!length) return '';
    return `<text y="${direction * 9}" dy=".35em" font-size="10" fill="${text}">${length} ${unit}</text>
      <path d="M0 0h${pixelsOf(length)}v${direction * 6}" fill="none" stroke="${text}"/>`;
  }
  return `<g transform="translate(10 ${height - 22})">${side('mi', -1)}${side('km', 1)}</g>`;
}

const drawPin = ({ width, height }: MapView, { danger, card }: Palette) =>
  `<g transform="translate(${width / 2} ${height / 2})">
    <path d="${PIN}" fill="${danger}" stroke="${card}" stroke-width="1.5"/>
    <circle cy="-20" r="3.5" fill="${card}"/>
  </g>`;

/** The view as a page that has no script and may load nothing. */
export async function drawMap(view: MapView, palette: Palette) {
  const tiles = await tilesInView(view);
  return `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<style>
  body { margin: 0; overflow: hidden; background: ${palette.map.water}; font-family: system-ui, sans-serif }
  text { paint-order: stroke; stroke: ${palette.map.land}; stroke-width: 3px }
</style>
<svg width="${view.width}" height="${view.height}" stroke-linejoin="round">
  ${tiles.map((tile) => drawTile(tile, view.zoom, palette)).join('')}
  ${drawPlaces(view, tiles, palette)}
  ${drawScale(view, palette)}
  ${drawPin(view, palette)}
</svg>`;
}
