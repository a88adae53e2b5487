import { plural, type EditTask } from '@dormer/domain';
import { useWidth } from '../../hooks/useWidth';
import { addressTitles } from '../../utils/addressTitles';
import { ListCard } from '../common/ListCard';
import { Txt } from '../common/Txt';
import { TaskActions } from './TaskActions';
import { TaskFacts } from './TaskFacts';
import { TaskPill } from './TaskPill';

interface Props {
  task: EditTask;
  selected: boolean;
  onOpen(): void;
}

/** At a desk it has no buttons, because the task opens beside it with its own. */
export function TaskCard({ task, selected, onOpen }: Props) {
  const { isDesk } = useWidth();
  return (
    <ListCard
      {...addressTitles(task.address)}
      selected={selected}
      onPress={onOpen}
      actions={!isDesk && task.state !== 'done' && <TaskActions task={task} onUpload={onOpen} />}
      footer={
        <>
          <TaskPill task={task} />
          {task.finalCount > 0 && (
            <Txt kind="small" muted>
              {plural(task.finalCount, 'final')}
            </Txt>
          )}
        </>
      }
    >
      {!!task.notes && (
        <Txt kind="small" numberOfLines={2}>
          {task.notes}
        </Txt>
      )}
      <TaskFacts task={task} />
    </ListCard>
  );
}
