import { type EditTask, type JobDetail } from '@dormer/domain';
import { useState } from 'react';
import { useBothZones } from '../../hooks/useBothZones';
import { usePermissions } from '../../hooks/useMembership';
import { useGo } from '../../navigation/screen';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { Txt } from '../common/Txt';
import { NewTaskSheet } from './AssignSheets';
import { TaskPill } from './TaskPill';

const titleOf = ({ editorName, revisionFileName }: EditTask) =>
  `${editorName ?? 'No editor'}${revisionFileName ? ` · revision of ${revisionFileName}` : ''}`;

export function EditTasksCard({ job }: { job: JobDetail }) {
  const go = useGo();
  const show = useBothZones();
  const { may, can } = usePermissions();
  const [isAdding, setAdding] = useState(false);
  const mayAdd = may('createTask') && job.stage !== 'cancelled';
  if (!mayAdd && job.editTasks.length === 0) return null;

  return (
    <Section
      title="Edit tasks"
      icon="image-edit-outline"
      rows
      action={
        mayAdd && {
          label: 'Add task',
          icon: 'plus',
          disabled: !can('createTask'),
          onPress: () => setAdding(true),
        }
      }
    >
      {job.editTasks.length === 0 && (
        <Txt kind="small" muted>
          No editor has been given this job yet.
        </Txt>
      )}
      {job.editTasks.map((task) => (
        <Row
          key={task.id}
          title={titleOf(task)}
          subtitle={`Due ${show(task.deadline)}`}
          trailing={<TaskPill task={task} />}
          onPress={() => go.navigate('Edit', { id: task.id })}
        />
      ))}
      {isAdding && <NewTaskSheet job={job} onClose={() => setAdding(false)} />}
    </Section>
  );
}
