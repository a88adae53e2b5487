import type { Point } from '@dormer/domain';

// The format of assets/map, which dev/map/buildTiles.ts writes.

/** The side of a tile, in its own units. */
export const TILE_EXTENT = 4096;

/** The Web Mercator zooms at which tiles are cut. Detailed ones exist only where towns do. */
export const OVERVIEW_LEVEL = 2;
export const DETAIL_LEVEL = 6;

export const LAYERS = ['counties', 'states', 'countries', 'rivers', 'sea', 'lakes'] as const;
export type Layer = (typeof LAYERS)[number];

/** A town, with its population in thousands, or the centre of a ZIP code, with none. */
export type TilePlace = [name: string, x: number, y: number, thousands?: number];

/** Each layer is SVG path data. */
export type Tile = Partial<Record<Layer, string>> & { places: TilePlace[] };

/** A file: up to four by four tiles, by `tileName`. */
export type TileSheet = Record<string, Tile>;

export const tileName = (column: number, row: number) => `${column}-${row}`;
export const sheetName = (level: number, column: number, row: number) =>
  `${level}-${tileName(column >> 2, row >> 2)}`;

const MAX_MERCATOR_LATITUDE = 85;

/** Where a point lies on a Web Mercator world of the given width. */
export function project({ lat, lng }: Point, worldSize: number) {
  const bounded = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(lat, MAX_MERCATOR_LATITUDE));
  const north = Math.atanh(Math.sin((bounded * Math.PI) / 180)) / (2 * Math.PI);
  return { x: (lng / 360 + 0.5) * worldSize, y: (0.5 - north) * worldSize };
}
