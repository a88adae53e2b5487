import { isOwner, nextStage, showDuration, showSqft, type JobDetail } from '@dormer/domain';
import { useState } from 'react';
import { useMembership, usePermissions } from '../../hooks/useMembership';
import { useMoveJob } from '../../hooks/useMoves';
import { addressTitles } from '../../utils/addressTitles';
import { Button } from '../common/Button';
import { Fact } from '../common/Fact';
import { Notice } from '../common/Notice';
import { Inline, Stack } from '../common/Stack';
import { SummaryCard } from '../common/SummaryCard';
import { CrewFact, useShootTime } from './JobCard';
import { StageMenu } from './StageMenu';
import { StagePill } from './StagePill';

export function JobSummary({ job }: { job: JobDetail }) {
  return (
    <SummaryCard {...addressTitles(job.address)} pill={<StagePill job={job} />}>
      <Stack gap="xs">
        <Fact icon="calendar-clock-outline">{`${useShootTime(job)} · ${showDuration(job.durationMin)}`}</Fact>
        <Fact icon="account-tie-outline">{job.clientName}</Fact>
        <CrewFact job={job} />
        {job.lines.length > 0 && (
          <Fact icon="tag-outline">{job.lines.map(({ name }) => name).join(', ')}</Fact>
        )}
        {job.sqft !== null && <Fact icon="floor-plan">{showSqft(job.sqft)}</Fact>}
      </Stack>
      {!!job.accessNotes && (
        <Notice tone="info" icon="key-outline">
          {job.accessNotes}
        </Notice>
      )}
      <StageButtons job={job} />
    </SummaryCard>
  );
}

function StageButtons({ job }: { job: JobDetail }) {
  const { member } = useMembership();
  const disabled = !usePermissions().can('moveJob', { offline: true });
  const moveJob = useMoveJob();
  const [isChoosing, setChoosing] = useState(false);
  const next = nextStage(job.stage);
  const isCancelled = job.stage === 'cancelled';
  if (!next && !isOwner(member)) return null;

  const cancelledFrom = job.stageEvents.findLast(({ to }) => to === 'cancelled')?.from ?? 'pending';
  return (
    <Inline wrap>
      {next && (
        <Button
          icon="check"
          label={`Mark as ${next}`}
          disabled={disabled}
          onPress={() => moveJob(job, next)}
        />
      )}
      {isCancelled && (
        <Button
          icon="restore"
          label="Restore job"
          disabled={disabled}
          onPress={() => moveJob(job, cancelledFrom)}
        />
      )}
      {isOwner(member) && !isCancelled && job.stage !== 'pending' && (
        <Button
          kind={next ? 'text' : 'outlined'}
          label="Change stage"
          disabled={disabled}
          onPress={() => setChoosing(true)}
        />
      )}
      {isChoosing && <StageMenu job={job} onClose={() => setChoosing(false)} />}
    </Inline>
  );
}
