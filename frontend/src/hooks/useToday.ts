import { dayOf } from '@dormer/domain';
import { useMembership } from './useMembership';
import { useClock } from './useNow';

/** Today, by default in the company's time zone. */
export function useToday(zone?: string) {
  const { timeZone } = useMembership().company;
  return useClock((now) => dayOf(now, zone ?? timeZone));
}
