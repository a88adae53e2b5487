import type { Briefing } from '@dormer/domain';
import { useEffect, useEffectEvent } from 'react';
import { useNow } from '../../hooks/useNow';
import { useRead, type Reading } from '../../hooks/useRead';
import { useToday } from '../../hooks/useToday';

/** A briefing kept from an earlier day is not shown, and today's is asked for each minute. */
export function useTodaysBriefing(): Reading<Briefing> {
  const reading = useRead('getBriefing', {});
  const now = useNow();
  const today = useToday();
  const isOld = reading.data !== undefined && reading.data.day < today;

  const askAgain = useEffectEvent(() => reading.refetch());
  useEffect(() => {
    if (isOld) askAgain();
  }, [isOld, now]);

  return isOld ? { ...reading, data: undefined } : reading;
}
