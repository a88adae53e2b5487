import {
  addMinutes,
  endOfDay,
  instantAt,
  minutesBetween,
  startOfDay,
  USUAL_DAY_HOURS,
  type RouteStop,
  type TimeSpan,
} from '@dormer/domain';

export const HOUR_HEIGHT = 60;

export type TimeAxis = ReturnType<typeof timeAxis>;

/** The usual working hours of a day, widened by whole hours to take in its shoots and drives. */
export function timeAxis(day: string, zone: string, stops: RouteStop[]) {
  const midnight = startOfDay(day, zone);
  const dayLength = minutesBetween(midnight, endOfDay(day, zone));
  const hourOf = (at: string) =>
    Math.min(Math.max(minutesBetween(midnight, at), 0), dayLength) / 60;
  const reached = [
    ...Object.values(USUAL_DAY_HOURS).map((time) => instantAt(day, time, zone)),
    ...stops.flatMap(({ startAt, endAt, leg }) => [leg?.leaveBy ?? startAt, endAt]),
  ].map(hourOf);
  const first = Math.floor(Math.min(...reached));
  const length = Math.ceil(Math.max(...reached)) - first;
  return {
    hours: Array.from({ length }, (_, index) => addMinutes(midnight, (first + index) * 60)),
    place: ({ startAt, endAt }: TimeSpan) => ({
      top: (hourOf(startAt) - first) * HOUR_HEIGHT,
      height: (hourOf(endAt) - hourOf(startAt)) * HOUR_HEIGHT,
    }),
  };
}

/** Shoots with no photographer can overlap, and then stand side by side. They come in start order. */
export function sideBySide<Shoot extends TimeSpan>(shoots: Shoot[]) {
  const tracks: Shoot[][] = [];
  for (const shoot of shoots) {
    const free = tracks.find((track) => track.every(({ endAt }) => endAt <= shoot.startAt));
    if (free) free.push(shoot);
    else tracks.push([shoot]);
  }
  return tracks;
}
