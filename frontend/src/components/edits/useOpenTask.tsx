import type { EditTask } from '@dormer/domain';
import { useState } from 'react';
import type { Reading } from '../../hooks/useRead';
import { useWidth } from '../../hooks/useWidth';
import { useGo } from '../../navigation/screen';
import { EmptyState } from '../common/States';
import { TaskCard } from './TaskCard';
import { TaskDetail } from './TaskDetail';

/**
 * A list's cards, and the task that is open beside them at a desk. That starts as the first, and
 * stays put when live changes reorder the list. `view` names the list, so another starts afresh.
 */
export function useOpenTask({ data: tasks = [] }: Reading<EditTask[]>, view: string) {
  const go = useGo();
  const { isDesk } = useWidth();
  const [chosen, choose] = useState<{ view: string; id?: string }>();
  const id = chosen?.view === view ? chosen.id : undefined;
  if (chosen?.view !== view && tasks[0]) choose({ view, id: tasks[0].id });

  const openNext = () => choose({ view, id: tasks.find((task) => task.id !== id)?.id });
  return {
    detail: id ? (
      <TaskDetail id={id} onRemoved={openNext} />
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
        selected={isDesk && task.id === id}
        onOpen={() =>
          isDesk ? choose({ view, id: task.id }) : go.navigate('Edit', { id: task.id })
        }
      />
    ),
  };
}
