import * as z from 'zod';
import type { Router } from './routing.adapter';

const TIMEOUT_MS = 2000;
// OSRM moves a point to the nearest road that it knows, however far outside its map the point is.
const MAX_SNAP_METRES = 5000;

const tableReply = z.object({
  durations: z.array(z.array(z.number().nullable())),
  sources: z.array(z.object({ distance: z.number() })),
});

/** The table service of an OSRM server. */
export const osrmRouter = (url: string): Router => ({
  async minutesBetween(points) {
    const coordinates = points.map(({ lat, lng }) => `${lng.toFixed(6)},${lat.toFixed(6)}`);
    const address = `${url}/table/v1/driving/${coordinates.join(';')}`;
    const response = await fetch(address, { signal: AbortSignal.timeout(TIMEOUT_MS) });
    if (!response.ok) throw new Error(`OSRM answered ${response.status}: ${await response.text()}`);

    const { durations, sources } = tableReply.parse(await response.json());
    const isOnMap = sources.map(({ distance }) => distance <= MAX_SNAP_METRES);
    return durations.map((row, from) =>
      row.map((seconds, to) =>
        seconds !== null && isOnMap[from] && isOnMap[to] ? Math.ceil(seconds / 60) : null,
      ),
    );
  },
});
