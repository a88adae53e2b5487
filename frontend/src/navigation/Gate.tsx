import { Suspense, useMemo } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { CrashGuard } from '../components/shell/CrashGuard';
import { useInviteCode } from '../hooks/useInviteCode';
import { MembershipContext } from '../hooks/useMembership';
import { OpeningScreen } from '../screens/welcome/OpeningScreen';
import { WelcomeFrame } from '../screens/welcome/WelcomeFrame';
import { useAppSelector } from '../store/hooks';
import { later } from './later';
import { Workspace } from './Workspace';

const SignInScreen = later((rest) => rest.SignIn);
const StartOrJoinScreen = later((rest) => rest.StartOrJoin);

/** The gate leaves the address alone, so a link still lands in the right place after signing in. */
export const Gate = () => (
  <CrashGuard>
    <Suspense
      fallback={
        <WelcomeFrame title="Dormer">
          <ActivityIndicator aria-label="Opening" />
        </WelcomeFrame>
      }
    >
      <Entrance />
    </Suspense>
  </CrashGuard>
);

function Entrance() {
  const me = useAppSelector((state) => state.session.me);
  const inviteCode = useInviteCode();
  const membership = useMemo(
    () => (me?.member && me.company ? { member: me.member, company: me.company } : null),
    [me],
  );

  if (me === undefined) return <OpeningScreen />;
  if (me === null) return <SignInScreen isInvited={!!inviteCode} />;
  if (!membership) return <StartOrJoinScreen account={me.account} inviteCode={inviteCode} />;
  return (
    <MembershipContext value={membership}>
      <Workspace key={membership.member.id + membership.member.role} />
    </MembershipContext>
  );
}
