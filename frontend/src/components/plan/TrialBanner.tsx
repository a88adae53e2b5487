import { isOwner } from '@dormer/domain';
import { useRoute } from '@react-navigation/native';
import { useMembership } from '../../hooks/useMembership';
import { useGo } from '../../navigation/screen';
import { Notice } from '../common/Notice';
import { usePlan } from './usePlan';

const WARNING_DAYS = 3;

export function TrialBanner() {
  const go = useGo();
  const { name } = useRoute();
  const { plan, daysLeft, label } = usePlan();
  const decides = isOwner(useMembership().member);
  const action = decides &&
    name !== 'Plan' && { label: 'See plan', onPress: () => go.navigate('Plan') };

  if (plan === 'expired') {
    return (
      <Notice banner tone="warning" icon="lock-outline" action={action}>
        {`The trial has ended, so Dormer is read-only.${decides ? '' : ' Ask an owner to subscribe.'}`}
      </Notice>
    );
  }
  if (plan === 'active' || !decides || daysLeft > WARNING_DAYS) return null;
  return (
    <Notice banner tone="info" icon="timer-sand" action={action}>
      {label}
    </Notice>
  );
}
