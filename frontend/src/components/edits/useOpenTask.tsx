import type { EditTask } from '@dormer/domain';
import { useOpenItem } from '../../hooks/useOpenItem';
import type { Reading } from '../../hooks/useRead';
import { EmptyState } from '../common/States';
import { TaskCard } from './TaskCard';
import { TaskView } from './TaskView';

/** A list's cards, and the task that is open beside them at a desk. */
export function useOpenTask(tasks: Reading<EditTask[]>, filter: string) {
  const { openId, open, openAnother } = useOpenItem('Edit', tasks, filter);
  return {
    detail: openId ? (
      <TaskView key={openId} id={openId} onRemoved={openAnother} />
    ) : (
      <EmptyState
        icon="image-edit-outline"
        tone="neutral"
        title="No edit is open"
        message="An edit’s notes, source files and finals show here."
      />
    ),
    cardFor: (task: EditTask) => (
      <TaskCard
        key={task.id}
        task={task}
        selected={task.id === openId}
        onOpen={() => open(task.id)}
      />
    ),
  };
}
