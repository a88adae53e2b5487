import { useRead } from '../../hooks/useRead';

/** The days that have shoots, in the month of `day` and the weeks that run into it. */
export function useShootCounts(day: string, photographerId?: string) {
  const month = { day: `${day.slice(0, 7)}-01`, photographerId };
  return useRead('getScheduleMonth', month).data?.days ?? [];
}
