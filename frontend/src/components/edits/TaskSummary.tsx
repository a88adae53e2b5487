import type { EditTask, JobDetail } from '@dormer/domain';
import { addressTitles } from '../../utils/addressTitles';
import { Fact } from '../common/Fact';
import { Notice } from '../common/Notice';
import { Inline, Stack } from '../common/Stack';
import { SummaryCard } from '../common/SummaryCard';
import { WithLinks } from '../common/WithLinks';
import { TaskActions } from './TaskActions';
import { TaskFacts } from './TaskFacts';
import { TaskPill } from './TaskPill';

export function TaskSummary({ task, job }: { task: EditTask; job: JobDetail }) {
  const isCancelled = job.stage === 'cancelled';
  return (
    <SummaryCard {...addressTitles(task.address)} pill={<TaskPill task={task} />}>
      <Stack gap="xs">
        <TaskFacts task={task} />
        {job.lines.length > 0 && (
          <Fact icon="tag-outline">{job.lines.map(({ name }) => name).join(', ')}</Fact>
        )}
      </Stack>
      {!!task.notes && <WithLinks>{task.notes}</WithLinks>}
      {isCancelled && (
        <Notice tone="warning">The job is cancelled, so this edit is off the queue.</Notice>
      )}
      {!isCancelled && task.state !== 'done' && (
        <Inline wrap>
          <TaskActions task={task} />
        </Inline>
      )}
    </SummaryCard>
  );
}
