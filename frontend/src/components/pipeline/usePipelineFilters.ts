import { id, queryFlag, type JobFilter } from '@dormer/domain';
import { useMemo } from 'react';
import * as z from 'zod';
import { useParam, useSearchParam } from '../../hooks/useParam';
import { useToday } from '../../hooks/useToday';
import { periodNamed } from './periods';

const periodName = z.string();

export type Filters = ReturnType<typeof usePipelineFilters>;

export function usePipelineFilters() {
  const { q, box } = useSearchParam();
  const [dates, setDates] = useParam('dates', periodName);
  const [memberId, setMemberId] = useParam('member', id);
  const [cancelled = false, setCancelled] = useParam('cancelled', queryFlag);
  const [history, setHistory] = useParam('history', queryFlag);
  const period = periodNamed(dates, useToday());
  const { from, to } = period ?? {};
  const filter: JobFilter = useMemo(
    () => ({ q, from, to, memberId, history }),
    [q, from, to, memberId, history],
  );

  return {
    filter,
    box,
    period,
    cancelled,
    isNarrowed: !!(q ?? period ?? memberId),
    setDates,
    setMemberId,
    setCancelled,
    setHistory,
    clear() {
      box.onChange('');
      setDates(undefined);
      setMemberId(undefined);
    },
  };
}
