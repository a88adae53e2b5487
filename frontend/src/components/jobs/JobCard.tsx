import { dayOf, daysBetween, showDay, showWhen, yearOf, type Job } from '@dormer/domain';
import type { ReactNode } from 'react';
import { useMembership } from '../../hooks/useMembership';
import { useMoney } from '../../hooks/useMoney';
import { useClock } from '../../hooks/useNow';
import { useGo } from '../../navigation/screen';
import { addressTitles } from '../../utils/addressTitles';
import type { Action } from '../common/Button';
import { Fact } from '../common/Fact';
import { ListCard } from '../common/ListCard';
import { Txt } from '../common/Txt';
import { StagePill } from './StagePill';

const FAR_DAYS = 60;

/** When a shoot starts. Far off in another year, the year matters more than the hour. */
export function useShootTime({ startAt }: Job) {
  const zone = useMembership().company.timeZone;
  const isFar = useClock(
    (now) => yearOf(now) !== yearOf(startAt) && Math.abs(daysBetween(now, startAt)) > FAR_DAYS,
  );
  return isFar ? showDay(dayOf(startAt, zone)) : showWhen(startAt, zone);
}

export function CrewFact({ job }: { job: Job }) {
  const needsCrew = !job.photographerId && job.stage === 'pending';
  return (
    <Fact icon="camera-outline" tone={needsCrew ? 'warning' : undefined}>
      {job.photographerName ?? 'No photographer'}
    </Fact>
  );
}

interface Props {
  job: Job;
  menu?: Action;
  overlay?: ReactNode;
  onPress?(): void;
}

/** Pressing it opens the job, unless `onPress` says otherwise. */
export function JobCard({ job, menu, overlay, onPress }: Props) {
  const go = useGo();
  const money = useMoney();
  return (
    <ListCard
      {...addressTitles(job.address)}
      menu={menu}
      overlay={overlay}
      onPress={onPress ?? (() => go.navigate('Job', { id: job.id }))}
      footer={
        <>
          <StagePill job={job} />
          {job.quoteTotal !== undefined && (
            <Txt kind="small" bold>
              {money(job.quoteTotal)}
            </Txt>
          )}
        </>
      }
    >
      <Fact icon="calendar-clock-outline">{useShootTime(job)}</Fact>
      <Fact icon="account-tie-outline">{job.clientName}</Fact>
      <CrewFact job={job} />
    </ListCard>
  );
}
