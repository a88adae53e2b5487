import { plural, taskWorkProblem, worksTask, type EditTask, type JobDetail } from '@dormer/domain';
import { useMembership, usePermissions } from '../../hooks/useMembership';
import { usePerform, useToast } from '../../hooks/usePerform';
import { useIsUploading } from '../../hooks/useUploads';
import { Button } from '../common/Button';
import { useConfirm } from '../common/Confirm';
import { Section } from '../common/Section';
import { Inline } from '../common/Stack';
import { Txt } from '../common/Txt';
import { FinalsGrid } from '../media/FinalsGrid';
import { UploadFinals } from '../uploads/UploadFinals';

export function TaskFinalsCard({ task, job }: { task: EditTask; job: JobDetail }) {
  const { member } = useMembership();
  const isWorkable = worksTask(member, task) && !taskWorkProblem(task) && job.stage !== 'cancelled';
  const files = job.files.filter(({ editTaskId }) => editTaskId === task.id);
  if (!isWorkable && files.length === 0) return null;
  return (
    <Section title="Finals" icon="image-multiple-outline">
      {isWorkable && <UploadFinals jobId={job.id} editTaskId={task.id} />}
      {isWorkable && <CompleteButton task={task} />}
      <FinalsGrid files={files} />
    </Section>
  );
}

function CompleteButton({ task }: { task: EditTask }) {
  const perform = usePerform();
  const toast = useToast();
  const confirm = useConfirm();
  const { can } = usePermissions();
  const isUploading = useIsUploading(task.id);
  const obstacle = isUploading
    ? 'Not every file has arrived yet.'
    : task.finalCount === 0 && 'Upload a final first.';

  async function complete() {
    const question = {
      title: `Complete this edit with ${plural(task.finalCount, 'final')}?`,
      message: 'The owners are told, and the edit is closed.',
      action: 'Complete',
      harmless: true,
    };
    if (!(await confirm(question))) return;
    await perform('completeTask', { id: task.id });
    toast('Edit completed');
  }

  return (
    <Inline wrap gap="md">
      <Button
        kind="create"
        icon="check"
        label="Complete edit"
        disabled={!!obstacle || !can('completeTask')}
        onPress={complete}
      />
      {obstacle && (
        <Txt kind="small" muted>
          {obstacle}
        </Txt>
      )}
    </Inline>
  );
}
