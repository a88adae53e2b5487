import {
  blockedByPlan,
  planAt,
  teamTable,
  type Company,
  type Contract,
  type Member,
  type TeamCall,
} from '@dormer/domain';
import { createContext, use } from 'react';
import { useAppSelector } from '../store/hooks';
import { useClock } from './useNow';

export const MembershipContext = createContext<{ member: Member; company: Company } | null>(null);

export function useMembership() {
  const membership = use(MembershipContext);
  if (!membership) throw new Error('This screen is outside the sign-in gate');
  return membership;
}

/** `may` says whether to show an action, and `can` whether it works just now. */
export function usePermissions() {
  const { member, company } = useMembership();
  const online = useAppSelector((state) => state.connection.online);
  const plan = useClock((now) => planAt(company, now));

  function may(name: TeamCall) {
    const { access }: Contract = teamTable[name];
    return typeof access === 'string' || access.includes(member.role);
  }
  const can = (name: TeamCall, { offline = false } = {}) =>
    may(name) && (online || offline) && !blockedByPlan(teamTable[name], plan);
  return { may, can };
}
