import type { Briefing } from '@dormer/domain';
import { useEffect } from 'react';
import { useNow } from '../../hooks/useNow';
import { useRead, type Reading } from '../../hooks/useRead';
import { useToday } from '../../hooks/useToday';

/** A briefing kept from an earlier day is not shown, and today's is asked for each minute. */
export function useTodaysBriefing(): Reading<Briefing> {
  const reading = useRead('getBriefing', {});
  const { data, refetch } = reading;
  const [now, today] = [useNow(), useToday()];
  const isOld = data !== undefined && data.day < today;

  useEffect(() => {
    if (isOld) refetch();
  }, [isOld, refetch, now]);

  return isOld ? { ...reading, data: undefined } : reading;
}
