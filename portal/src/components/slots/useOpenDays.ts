import { useEffect, useState } from 'react';
import { useRead } from '../../hooks/useRead';
import type { PortalInput } from '../../services/api';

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
  const forNew = useRead('listOpenDays', 'id' in input ? null : input);
  const forJob = useRead('listDaysToMoveTo', 'id' in input ? input : null);
  const reading = 'id' in input ? forJob : forNew;
  return { reading, isCurrent: !reading.isFetching && reading.isSuccess && asked === typed };
}
