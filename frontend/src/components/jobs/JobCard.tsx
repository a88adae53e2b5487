import { dayOf, daysBetween, showDay, showMoney, showWhen, type Job } from '@dormer/domain';
import { useMembership } from '../../hooks/useMembership';
import { useNow } from '../../hooks/useNow';
import { useGo } from '../../navigation/screen';
import type { Action } from '../common/Button';
import { Fact } from '../common/Fact';
import { ListCard } from '../common/ListCard';
import { Txt } from '../common/Txt';
import { StagePill } from './StagePill';

const FAR_DAYS = 180;

/** When a shoot starts. Far from today, the year matters more than the hour. */
export function useShootTime({ startAt }: Job) {
  const zone = useMembership().company.timeZone;
  const isFar = Math.abs(daysBetween(useNow(), startAt)) > FAR_DAYS;
  return isFar ? showDay(dayOf(startAt, zone)) : showWhen(startAt, zone);
}

/** Pressing it opens the job, unless `onPress` says otherwise. */
export function JobCard({ job, menu, onPress }: { job: Job; menu?: Action; onPress?(): void }) {
  const go = useGo();
  const { currency } = useMembership().company;
  const needsCrew = !job.photographerId && job.stage === 'pending';
  return (
    <ListCard
      title={job.address}
      subtitle={job.clientName}
      menu={menu}
      onPress={onPress ?? (() => go.navigate('Job', { id: job.id }))}
      footer={
        <>
          <StagePill job={job} />
          {job.quoteTotal !== undefined && (
            <Txt kind="small" bold>
              {showMoney(job.quoteTotal, currency)}
            </Txt>
          )}
        </>
      }
    >
      <Fact icon="calendar-clock-outline">{useShootTime(job)}</Fact>
      <Fact icon="camera-outline" tone={needsCrew ? 'warning' : undefined}>
        {job.photographerName ?? 'No photographer'}
      </Fact>
    </ListCard>
  );
}
