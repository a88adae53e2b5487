import { TILE_EXTENT } from './tiles';
import type { MapView, PlacedTile } from './tilesInView';

const ZIP_CODES_FROM_ZOOM = 11;
const CITY_THOUSANDS = 100;
/** A letter's width, as a share of its height. */
const LETTER_WIDTH = 0.58;
const BREATHING_ROOM = 6;
const DOT = { width: 12, height: 12 };

/** Its middle and its size, in pixels. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

const overlap = (a: Box, b: Box) =>
  Math.abs(a.x - b.x) * 2 < a.width + b.width && Math.abs(a.y - b.y) * 2 < a.height + b.height;

const fitsIn = (view: MapView, { x, y, width, height }: Box) =>
  Math.min(x, view.width - x) * 2 >= width && Math.min(y, view.height - y) * 2 >= height;

/** Where a name may stand: under its dot, over it, after it or before it. */
function spotsAround(x: number, y: number, width: number, height: number) {
  return [
    { anchor: 'middle', textX: x, x, y: y + height / 2 },
    { anchor: 'middle', textX: x, x, y: y - height / 2 },
    { anchor: 'start', textX: x + BREATHING_ROOM, x: x + width / 2, y },
    { anchor: 'end', textX: x - BREATHING_ROOM, x: x - width / 2, y },
  ];
}

const placesInView = (view: MapView, tiles: PlacedTile[]) =>
  tiles
    .flatMap(({ places, left, top, size }) =>
      places.map(([name, x, y, thousands = 0]) => ({
        name,
        thousands,
        x: Math.round(left + (x * size) / TILE_EXTENT),
        y: Math.round(top + (y * size) / TILE_EXTENT),
      })),
    )
    .filter(({ thousands }) => thousands > 0 || view.zoom >= ZIP_CODES_FROM_ZOOM)
    .filter(({ x, y }) => fitsIn(view, { x, y, ...DOT }));

/** As many names as fit without touching each other or what is `reserved`, largest town first. */
export function placeLabels(view: MapView, tiles: PlacedTile[], reserved: Box[]) {
  const drawn: Box[] = [];
  const isClear = (box: Box, of: Box[]) => !of.some((other) => overlap(box, other));
  return placesInView(view, tiles)
    .sort((a, b) => b.thousands - a.thousands)
    .flatMap(({ name, thousands, x, y }) => {
      const isTown = thousands > 0;
      const isCity = thousands >= CITY_THOUSANDS;
      const fontSize = isCity ? 13 : 11;
      const width = name.length * fontSize * LETTER_WIDTH + 2 * BREATHING_ROOM;
      const height = fontSize + 2 * BREATHING_ROOM;
      const dot = { x, y, ...DOT };
      const spots = isTown
        ? spotsAround(x, y, width, height)
        : [{ anchor: 'middle', textX: x, x, y }];
      const spot = spots
        .map((each) => ({ ...each, width, height }))
        .find((box) => fitsIn(view, box) && isClear(box, reserved) && isClear(box, drawn));
      if (!spot || !isClear(dot, drawn)) return [];
      drawn.push(spot, dot);
      return [{ name, isCity, fontSize, spot, dot: isTown ? dot : undefined }];
    });
}
