import type { Output } from '@dormer/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { call } from '../../services/api';
import type { PortalInput } from '../../services/transport';

const TYPING_PAUSE_MS = 350;

/** A new shoot, or the id of a job that is to move. */
export type Shoot = Omit<PortalInput<'listOpenDays'>, 'from'> | { id: string };

/** Four weeks of open days. `isCurrent` is false while they lag behind what is being typed. */
export function useOpenDays(shoot: Shoot, from: string) {
  const typed = JSON.stringify(shoot);
  const [asked, setAsked] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setAsked(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const input = { ...(JSON.parse(asked) as Shoot), from };
  const reading = useQuery<Output<'listOpenDays'>>({
    queryKey: ['id' in input ? 'listDaysToMoveTo' : 'listOpenDays', from, asked],
    queryFn: () => ('id' in input ? call('listDaysToMoveTo', input) : call('listOpenDays', input)),
    // The same weeks stay on show while they are asked for again.
    placeholderData: (days, query) => (query?.queryKey[1] === from ? days : undefined),
  });
  return { reading, isCurrent: !reading.isFetching && reading.isSuccess && asked === typed };
}
