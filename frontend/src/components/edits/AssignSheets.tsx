import {
  canEdit,
  taskDraft,
  usualDeadline,
  type EditTask,
  type Job,
  type TaskDraft,
} from '@dormer/domain';
import { useDraft } from '../../hooks/useDraft';
import { useMembership } from '../../hooks/useMembership';
import { useNow } from '../../hooks/useNow';
import { usePerform } from '../../hooks/usePerform';
import { useRead } from '../../hooks/useRead';
import { useToday } from '../../hooks/useToday';
import { WhenField } from '../form/DateFields';
import { FormSheet } from '../form/FormFrames';
import { ChoiceField } from '../form/PickerField';
import { TextField } from '../form/TextField';
import { showLoad } from './EditorLoads';

interface Props {
  title: string;
  call: 'createTask' | 'updateTask';
  submitLabel: string;
  initial: TaskDraft;
  onSave(values: TaskDraft): Promise<unknown>;
  onClose(): void;
}

function useEditorOptions() {
  const team = useRead('listMembers', {}).data?.items ?? [];
  const loads = useRead('getEditQueue', {}).data?.editors;
  return team.filter(canEdit).map(({ id, name }) => ({
    value: id,
    label: name,
    detail: loads && showLoad(loads.find((load) => load.id === id)),
  }));
}

function TaskForm({ initial, onSave, ...sheet }: Props) {
  const editors = useEditorOptions();
  const today = useToday();
  const draft = useDraft(taskDraft, initial, (values) => onSave(values).then(sheet.onClose));
  return (
    <FormSheet {...sheet} draft={draft}>
      <ChoiceField label="Editor" options={editors} {...draft.field('editorId')} />
      <WhenField label="Deadline" min={today} {...draft.field('deadline')} />
      <TextField label="Notes for the editor" kind="long" {...draft.field('notes')} />
    </FormSheet>
  );
}

export function NewTaskSheet({ job, onClose }: { job: Job; onClose(): void }) {
  const perform = usePerform();
  const deadline = usualDeadline(job, useNow(), useMembership().company.timeZone);
  return (
    <TaskForm
      title="New edit task"
      call="createTask"
      submitLabel="Assign"
      initial={{ editorId: '', deadline, notes: '' }}
      onSave={(values) => perform('createTask', { id: job.id, ...values })}
      onClose={onClose}
    />
  );
}

export function ReassignSheet({ task, onClose }: { task: EditTask; onClose(): void }) {
  const perform = usePerform();
  const { id, editorId, deadline, notes } = task;
  return (
    <TaskForm
      title={task.address}
      call="updateTask"
      submitLabel={editorId ? 'Save' : 'Assign'}
      initial={{ editorId: editorId ?? '', deadline, notes }}
      onSave={(values) => perform('updateTask', { id, ...values })}
      onClose={onClose}
    />
  );
}
