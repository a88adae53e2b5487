import { addDays, canShoot, dayOf, isOwner, type Company, type Member } from '@dormer/domain';
import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useClock } from '../../hooks/useNow';
import { useRead } from '../../hooks/useRead';
import { cache, type Call } from '../../store/cache';
import { useAppSelector } from '../../store/hooks';
import { ALWAYS_KEPT, isDated } from '../../store/snapshot';
import type { State } from '../../store/store';
import { useReconnecting } from './useReconnecting';
import { useSnapshots } from './useSnapshots';

const MAX_KEPT_JOBS = 30;
// The first screen goes first. By then the socket has joined too, which refetches every read.
const OPENING_MS = 2000;

function useHasOpened() {
  const [hasOpened, setOpened] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setOpened(true), OPENING_MS);
    return () => clearTimeout(timer);
  }, []);
  return hasOpened;
}

/** The cache fetches a read, and keeps it fresh, for as long as something subscribes to it. */
function Kept(call: Call) {
  cache.endpoints.read.useQuerySubscription(call);
  return null;
}

const datedInCache = (state: State) =>
  cache.util.selectCachedArgsForQuery(state, 'read').filter(isDated);

/** A member's schedule and jobs for today and tomorrow. An owner also gets the crew's jobs. */
function useComingDays(member: Member, { timeZone }: Company): Call[] {
  const from = useClock((now) => dayOf(now, timeZone));
  const to = addDays(from, 1);
  const memberId = isOwner(member) ? undefined : member.id;
  const coming = useHasOpened() ? { from, to, memberId, limit: 200 } : null;
  const jobs = useRead('listJobs', coming).data?.items;
  const isBehind = useAppSelector((state) => state.connection.isBehind);
  const cached = useAppSelector(datedInCache, shallowEqual);
  // What is let go with no network cannot be fetched again, so then nothing is.
  if (!jobs || isBehind) return cached;

  const own = jobs.filter(({ photographerId }) => photographerId === member.id);
  const kept = [...new Set([...own, ...jobs])].slice(0, MAX_KEPT_JOBS);
  const days = canShoot(member) ? [from, to] : [];
  return [
    ...kept.map(({ id }): Call => ({ name: 'getJob', input: { id } })),
    ...days.map((day): Call => ({ name: 'getScheduleDay', input: { day } })),
  ];
}

function Keeper({ member, company }: { member: Member; company: Company }) {
  useSnapshots(member.authSubject);
  useReconnecting();
  const calls = [
    ...ALWAYS_KEPT.map((name) => ({ name, input: {} })),
    ...useComingDays(member, company),
  ];
  return calls.map((call) => <Kept key={JSON.stringify(call)} {...call} />);
}

/** Draws nothing. It keeps a member's day on the device, and sends what waits once it can. */
export function OfflineKeeper() {
  const { member, company } = useAppSelector((state) => state.session.me) ?? {};
  if (!member || !company) return null;
  return <Keeper key={member.id + member.role} member={member} company={company} />;
}
