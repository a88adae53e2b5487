import { TASK_STATE_LABELS, taskStateAt, type EditTask, type TaskState } from '@dormer/domain';
import { useNow } from '../../hooks/useNow';
import type { Tone } from '../../styles/theme';
import { Pill } from '../common/Pill';

const TONES: Record<TaskState, Tone> = {
  unassigned: 'warning',
  declined: 'warning',
  assigned: 'info',
  committed: 'accent',
  overdue: 'danger',
  done: 'success',
};

export function TaskPill({ task }: { task: EditTask }) {
  const state = taskStateAt(task, useNow());
  return <Pill label={TASK_STATE_LABELS[state]} tone={TONES[state]} />;
}
