import type { EditTask, JobDetail } from '@dormer/domain';
import { usePermissions } from '../../hooks/useMembership';
import { usePerform } from '../../hooks/usePerform';
import { useGo } from '../../navigation/screen';
import { useConfirm } from '../common/Confirm';
import { Fact } from '../common/Fact';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { Inline, Stack } from '../common/Stack';
import { ActionTile, Tiles } from '../common/Tiles';
import { Txt } from '../common/Txt';
import { TaskActions } from './TaskActions';
import { TaskFacts } from './TaskFacts';
import { TaskPill } from './TaskPill';

export function TaskSummary({ task, job }: { task: EditTask; job: JobDetail }) {
  const isCancelled = job.stage === 'cancelled';
  return (
    <Section>
      <Inline spread top>
        <Txt kind="headline" role="heading" aria-level={2} selectable>
          {task.address}
        </Txt>
        <TaskPill task={task} />
      </Inline>
      <Stack gap="xs">
        <TaskFacts task={task} />
        {job.lines.length > 0 && (
          <Fact icon="tag-outline">{job.lines.map(({ name }) => name).join(', ')}</Fact>
        )}
      </Stack>
      {!!task.notes && <Txt selectable>{task.notes}</Txt>}
      {isCancelled && (
        <Notice tone="warning">The job is cancelled, so this edit is off the queue.</Notice>
      )}
      {!isCancelled && task.state !== 'done' && (
        <Inline wrap>
          <TaskActions task={task} />
        </Inline>
      )}
    </Section>
  );
}

export function TaskTiles({ task, onRemoved }: { task: EditTask; onRemoved(): void }) {
  const go = useGo();
  const perform = usePerform();
  const confirm = useConfirm();
  const { may, can } = usePermissions();

  async function remove() {
    const question = {
      title: 'Remove this edit?',
      message: 'Its notes and deadline are deleted. Any finals stay on the job.',
      action: 'Remove',
    };
    if (await confirm(question)) await perform('removeTask', { id: task.id }).then(onRemoved);
  }

  return (
    <Tiles>
      <ActionTile
        icon="home-outline"
        label="Open job"
        onPress={() => go.navigate('Job', { id: task.jobId })}
      />
      <ActionTile
        icon="message-text-outline"
        label="Job chat"
        onPress={() => go.navigate('Thread', { threadId: task.jobId })}
      />
      {may('removeTask') && (
        <ActionTile
          icon="delete-outline"
          label="Remove edit"
          disabled={!can('removeTask')}
          onPress={remove}
        />
      )}
    </Tiles>
  );
}
