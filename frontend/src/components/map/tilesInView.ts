import type { Point } from '@dormer/domain';
import { sheets } from '../../../assets/map';
import { DETAIL_LEVEL, OVERVIEW_LEVEL, project, sheetName, tileName, type Tile } from './tiles';

export interface MapView {
  pin: Point;
  zoom: number;
  width: number;
  height: number;
}

/** A tile, and the square of the view that it covers, in pixels. */
export interface PlacedTile extends Tile {
  left: number;
  top: number;
  size: number;
}

export const worldSizeAt = (zoom: number) => 256 * 2 ** zoom;

function cellsAcross(start: number, length: number, size: number) {
  const first = Math.floor(start / size);
  return Array.from({ length: Math.ceil((start + length) / size) - first }, (_, n) => first + n);
}

function tilesAt(level: number, { pin, zoom, width, height }: MapView) {
  const count = 2 ** level;
  const size = worldSizeAt(zoom) / count;
  const centre = project(pin, worldSizeAt(zoom));
  const [left, top] = [Math.round(centre.x - width / 2), Math.round(centre.y - height / 2)];

  async function load(column: number, row: number): Promise<PlacedTile | undefined> {
    const wrapped = (column + count) % count;
    const sheet = await sheets[sheetName(level, wrapped, row)]?.();
    const tile = sheet?.default[tileName(wrapped, row)];
    return tile && { ...tile, left: column * size - left, top: row * size - top, size };
  }

  return Promise.all(
    cellsAcross(left, width, size).flatMap((column) =>
      cellsAcross(top, height, size).map((row) => load(column, row)),
    ),
  );
}

/** In drawing order. The overview lies under the gaps between detailed tiles. */
export async function tilesInView(view: MapView) {
  const detail = view.zoom > DETAIL_LEVEL ? await tilesAt(DETAIL_LEVEL, view) : [undefined];
  const overview = detail.includes(undefined) ? await tilesAt(OVERVIEW_LEVEL, view) : [];
  return [...overview, ...detail].filter((tile) => tile !== undefined);
}
