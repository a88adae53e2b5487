// Rebuilds frontend/assets/map from public data: npx tsx dev/map/buildTiles.ts
import { mkdir, rm, writeFile } from 'node:fs/promises';
import GeoJSONVT, { type LegacyFeature } from 'geojson-vt';
import {
  DETAIL_LEVEL,
  LAYERS,
  OVERVIEW_LEVEL,
  project,
  sheetName,
  TILE_EXTENT,
  tileName,
  type Layer,
  type TilePlace,
  type TileSheet,
} from '../../frontend/src/components/map/tiles';
import { layers, places, type Place } from './sources';

const FOLDER = 'frontend/assets/map';

/** Most of the room goes to these countries: every town, and the finest shores. */
const FAVOURED = new Set(['US', 'CA', 'AU', 'NZ', 'GB', 'IE', 'PR']);
const MIN_POPULATION = { overview: 150_000, elsewhere: 20_000 };
/** How far a simplified line may stray, in tile units. */
const TOLERANCE = { overview: 4, favoured: 1.5, elsewhere: 16 };

const pair = (x: number, y: number) => `${x} ${y}`;

/** Each corner is given from the one before, which keeps the numbers short. */
function pathOf({ type, geometry }: LegacyFeature) {
  if (type === 1) return [];
  return geometry.map((corners) => {
    const [start, ...steps] = corners.map(([x, y], index) => {
      const [fromX, fromY] = corners[index - 1] ?? [0, 0];
      return pair(x - fromX, y - fromY);
    });
    const moves = steps.filter((step) => step !== pair(0, 0));
    return moves.length > 0 ? `M${start}l${moves.join(' ')}`.replaceAll(' -', '-') : '';
  });
}

function cutter(level: number, tolerance: number, names: readonly Layer[] = LAYERS) {
  // geojson-vt simplifies at every zoom but its last.
  const options = { extent: TILE_EXTENT, buffer: 8, maxZoom: level + 1, tolerance };
  const indexes = names.map((name) => [name, new GeoJSONVT(layers[name], options)] as const);
  return (column: number, row: number) =>
    Object.fromEntries(
      indexes.map(([name, index]) => [
        name,
        index.getTile(level, column, row)?.features.flatMap(pathOf).join('') || undefined,
      ]),
    );
}

interface Cell {
  column: number;
  row: number;
  isFavoured: boolean;
  places: TilePlace[];
}

/** The tiles of a level that have any of these places. */
function cellsWith(level: number, chosen: Place[]) {
  const cells = new Map<string, Cell>();
  for (const { name, country, population, ...point } of chosen) {
    const { x, y } = project(point, TILE_EXTENT * 2 ** level);
    const [column, row] = [Math.floor(x / TILE_EXTENT), Math.floor(y / TILE_EXTENT)];
    const cell = cells.get(tileName(column, row)) ?? { column, row, isFavoured: false, places: [] };
    const place: TilePlace = [name, Math.round(x % TILE_EXTENT), Math.round(y % TILE_EXTENT)];
    if (population !== undefined) place.push(Math.max(Math.round(population / 1000), 1));
    cell.places.push(place);
    cell.isFavoured ||= FAVOURED.has(country);
    cells.set(tileName(column, row), cell);
  }
  return cells;
}

const sheets: Record<string, TileSheet> = {};
const sheetAt = (level: number, column: number, row: number) =>
  (sheets[sheetName(level, column, row)] ??= {});

function cutOverview() {
  const withoutCounties = LAYERS.filter((name) => name !== 'counties');
  const cut = cutter(OVERVIEW_LEVEL, TOLERANCE.overview, withoutCounties);
  const cities = places.filter(({ population = 0 }) => population >= MIN_POPULATION.overview);
  const cells = cellsWith(OVERVIEW_LEVEL, cities);
  for (let column = 0; column < 2 ** OVERVIEW_LEVEL; column++) {
    for (let row = 0; row < 2 ** OVERVIEW_LEVEL; row++) {
      const name = tileName(column, row);
      const tile = { ...cut(column, row), places: cells.get(name)?.places ?? [] };
      sheetAt(OVERVIEW_LEVEL, column, row)[name] = tile;
    }
  }
}

function cutDetail() {
  const finely = cutter(DETAIL_LEVEL, TOLERANCE.favoured);
  const roughly = cutter(DETAIL_LEVEL, TOLERANCE.elsewhere);
  const chosen = places.filter(
    ({ country, population = 0 }) =>
      FAVOURED.has(country) || population >= MIN_POPULATION.elsewhere,
  );
  for (const [name, { column, row, ...cell }] of cellsWith(DETAIL_LEVEL, chosen)) {
    const cut = cell.isFavoured ? finely : roughly;
    sheetAt(DETAIL_LEVEL, column, row)[name] = { ...cut(column, row), places: cell.places };
  }
}

cutOverview();
cutDetail();

await rm(`${FOLDER}/sheets`, { recursive: true, force: true });
await mkdir(`${FOLDER}/sheets`);
for (const [name, sheet] of Object.entries(sheets))
  await writeFile(`${FOLDER}/sheets/${name}.json`, JSON.stringify(sheet));

const loaders = Object.keys(sheets)
  .sort()
  .map((name) => `  '${name}': () => import('./sheets/${name}.json'),\n`);
await writeFile(
  `${FOLDER}/index.js`,
  `// Written by dev/map/buildTiles.ts. docs/map.md gives the data's credits and licences.
export const sheets = {\n${loaders.join('')}};\n`,
);
