import {
  dayOf,
  isOwner,
  nextStage,
  readinessProblem,
  type JobDetail,
  type Member,
  type Stage,
} from '@dormer/domain';
import { useState } from 'react';
import { useDebounced } from '../../hooks/useDebounced';
import { useMembership, usePermissions } from '../../hooks/useMembership';
import { useMoveJob } from '../../hooks/useMoves';
import { useToday } from '../../hooks/useToday';
import { Button } from '../common/Button';
import { Fact } from '../common/Fact';
import { Inline, Stack } from '../common/Stack';
import { StageMenu } from './StageMenu';

// The next stage's button takes the last one's place, where a double tap would land on it.
const SETTLING_MS = 600;

const FIRST_STEP: Partial<Record<Stage, string>> = {
  edited: 'It can move on once every edit is done.',
  invoiced: 'It can move on once its invoice is sent.',
  delivered: 'It can move on once a final is published.',
};

const progressSeenBy = (member: Member, { editTasks, invoice, files }: JobDetail) => ({
  hasOpenEdits: editTasks.some(({ state }) => state !== 'done'),
  // The crew are not told of invoices, so for them only the server can say.
  hasSentInvoice: !isOwner(member) || (!!invoice?.number && invoice.state !== 'void'),
  hasPublishedFiles: files.some(({ published }) => published),
});

export function StageButtons({ job }: { job: JobDetail }) {
  const { member, company } = useMembership();
  const isToCome = useToday() < dayOf(job.startAt, company.timeZone);
  const moveJob = useMoveJob();
  const [isChoosing, setChoosing] = useState(false);
  const hasSettled = useDebounced(job.stage, SETTLING_MS) === job.stage;
  const disabled = !usePermissions().can('moveJob', { offline: true }) || !hasSettled;
  const { stage, restoreTo } = job;
  const next = nextStage(stage);
  if (!next && !isOwner(member)) return null;

  const lack = next && readinessProblem(next, progressSeenBy(member, job)) && FIRST_STEP[next];
  const caution = next === 'shot' && isToCome ? 'The day of the shoot is still to come.' : lack;
  return (
    <Stack gap="sm">
      <Inline wrap>
        {next && (
          <Button
            kind={caution ? 'outlined' : 'primary'}
            icon="check"
            label={`Mark as ${next}`}
            disabled={disabled}
            onPress={() => moveJob(job, next)}
          />
        )}
        {stage === 'cancelled' && (
          <Button
            icon="restore"
            label="Restore job"
            disabled={disabled || !restoreTo}
            onPress={() => restoreTo && moveJob(job, restoreTo)}
          />
        )}
        {isOwner(member) && stage !== 'cancelled' && stage !== 'pending' && (
          <Button
            kind={next ? 'text' : 'outlined'}
            label="Change stage"
            disabled={disabled}
            onPress={() => setChoosing(true)}
          />
        )}
      </Inline>
      {caution && <Fact icon="information-outline">{caution}</Fact>}
      {isChoosing && <StageMenu job={job} onClose={() => setChoosing(false)} />}
    </Stack>
  );
}
