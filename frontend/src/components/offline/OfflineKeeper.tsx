import { addDays, dayOf, isOwner, type Company, type Member } from '@dormer/domain';
import { shallowEqual } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { useRead } from '../../hooks/useRead';
import { cache, subjectOf, type Call } from '../../store/cache';
import { useAppSelector } from '../../store/hooks';
import { ALWAYS_KEPT } from '../../store/snapshot';
import type { State } from '../../store/store';
import { useReconnecting } from './useReconnecting';
import { useSnapshots } from './useSnapshots';

const MAX_KEPT_JOBS = 30;

/** The cache fetches a read, and keeps it fresh, for as long as something subscribes to it. */
function Kept(call: Call) {
  cache.endpoints.read.useQuerySubscription(call);
  return null;
}

const cachedJobIds = (state: State) =>
  cache.util
    .selectCachedArgsForQuery(state, 'read')
    .flatMap((call) => (call.name === 'getJob' && subjectOf(call).jobId) || []);

/** A member's jobs for today and tomorrow and, for an owner, the crew's after their own. */
function useKeptJobIds(member: Member, { timeZone }: Company) {
  const from = dayOf(useNow(), timeZone);
  const memberId = isOwner(member) ? undefined : member.id;
  const jobs = useRead('listJobs', { from, to: addDays(from, 1), memberId, limit: 200 }).data
    ?.items;

  return useAppSelector((state) => {
    // What is dropped with no network cannot be fetched again, so then nothing is.
    if (!jobs || state.connection.isBehind) return cachedJobIds(state);
    const own = jobs.filter(({ photographerId }) => photographerId === member.id);
    return [...new Set([...own, ...jobs])].slice(0, MAX_KEPT_JOBS).map(({ id }) => id);
  }, shallowEqual);
}

function Keeper({ member, company }: { member: Member; company: Company }) {
  useSnapshots(member.authSubject);
  useReconnecting();
  return [
    ...ALWAYS_KEPT.map((name) => <Kept key={name} name={name} input={{}} />),
    ...useKeptJobIds(member, company).map((id) => <Kept key={id} name="getJob" input={{ id }} />),
  ];
}

/** Draws nothing. It keeps a member's day on the device, and sends what waits once it can. */
export function OfflineKeeper() {
  const { member, company } = useAppSelector((state) => state.session.me) ?? {};
  if (!member || !company) return null;
  return <Keeper key={member.id + member.role} member={member} company={company} />;
}
