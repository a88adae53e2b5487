import { planAt, plural, trialDaysLeft } from '@dormer/domain';
import { useMembership } from '../../hooks/useMembership';
import { useNow } from '../../hooks/useNow';

export function usePlan() {
  const { company } = useMembership();
  const now = useNow();
  const plan = planAt(company, now);
  const daysLeft = trialDaysLeft(company, now);
  const labels = {
    trial: `Free trial, ${plural(daysLeft, 'day')} left`,
    active: 'Subscribed',
    expired: 'No subscription',
  };
  return { plan, daysLeft, label: labels[plan] };
}
