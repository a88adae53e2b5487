import { useMemo } from 'react';
import { CrashGuard } from '../components/shell/CrashGuard';
import { MembershipContext } from '../hooks/useMembership';
import { OpeningScreen } from '../screens/welcome/OpeningScreen';
import { SignInScreen } from '../screens/welcome/SignInScreen';
import { StartOrJoinScreen } from '../screens/welcome/StartOrJoinScreen';
import { useAppSelector } from '../store/hooks';
import { Workspace } from './Workspace';

/** The gate leaves the address alone, so a link still lands in the right place after signing in. */
export const Gate = () => (
  <CrashGuard>
    <Entrance />
  </CrashGuard>
);

function Entrance() {
  const me = useAppSelector((state) => state.session.me);
  const membership = useMemo(
    () => (me?.member && me.company ? { member: me.member, company: me.company } : null),
    [me],
  );

  if (me === undefined) return <OpeningScreen />;
  if (me === null) return <SignInScreen />;
  if (!membership) return <StartOrJoinScreen account={me.account} />;
  return (
    <MembershipContext value={membership}>
      <Workspace key={membership.member.id + membership.member.role} />
    </MembershipContext>
  );
}
