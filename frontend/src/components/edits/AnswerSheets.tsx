import { taskDecline, taskPromise, type EditTask } from '@dormer/domain';
import { useBothZones } from '../../hooks/useBothZones';
import { useDraft } from '../../hooks/useDraft';
import { usePerform, useToast } from '../../hooks/usePerform';
import { useToday } from '../../hooks/useToday';
import { Fact } from '../common/Fact';
import { WhenField } from '../form/DateFields';
import { FormSheet } from '../form/FormFrames';
import { TextField } from '../form/TextField';

interface Props {
  task: EditTask;
  onClose(): void;
}

export function CommitSheet({ task, onClose }: Props) {
  const perform = usePerform();
  const show = useBothZones();
  const today = useToday();
  const committedAt = task.committedAt ?? task.deadline;
  const draft = useDraft(taskPromise, { committedAt }, async (promise) => {
    await perform('commitTask', { id: task.id, ...promise });
    onClose();
  });
  return (
    <FormSheet
      title="When will it be ready?"
      draft={draft}
      call="commitTask"
      submitLabel="Commit"
      onClose={onClose}
    >
      <Fact icon="calendar-clock-outline">{`Due ${show(task.deadline)}`}</Fact>
      <WhenField label="Ready" min={today} {...draft.field('committedAt')} />
    </FormSheet>
  );
}

export function DeclineSheet({ task, onClose }: Props) {
  const perform = usePerform();
  const toast = useToast();
  const draft = useDraft(taskDecline, { reason: '' }, async ({ reason }) => {
    await perform('declineTask', { id: task.id, reason });
    toast('Edit declined');
    onClose();
  });
  return (
    <FormSheet
      title="Decline this edit"
      draft={draft}
      call="declineTask"
      submitLabel="Decline edit"
      onClose={onClose}
    >
      <TextField
        label="Reason"
        kind="long"
        autoFocus
        hint="The edit goes back to the owner, with your reason."
        {...draft.field('reason')}
      />
    </FormSheet>
  );
}
