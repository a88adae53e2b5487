import { isOwner, type EditTask } from '@dormer/domain';
import { useBothZones } from '../../hooks/useBothZones';
import { useMembership } from '../../hooks/useMembership';
import { useNow } from '../../hooks/useNow';
import { Fact } from '../common/Fact';

export function TaskFacts({ task }: { task: EditTask }) {
  const { member } = useMembership();
  const show = useBothZones();
  const { deadline, committedAt, completedAt, editorName, revisionFileName } = task;
  const isMine = task.editorId === member.id;
  const isLate = deadline <= useNow() && !completedAt;
  return (
    <>
      {revisionFileName && (
        <Fact icon="image-refresh-outline">{`Client’s revision of ${revisionFileName}`}</Fact>
      )}
      <Fact icon="calendar-clock-outline" tone={isLate ? 'danger' : undefined}>
        {`Due ${show(deadline)}`}
      </Fact>
      {committedAt && !completedAt && (
        <Fact icon="handshake-outline">{`Promised for ${show(committedAt)}`}</Fact>
      )}
      {completedAt && <Fact icon="check-circle-outline">{`Finished ${show(completedAt)}`}</Fact>}
      {editorName && (isOwner(member) || !isMine) && (
        <Fact icon="account-edit-outline">{isMine ? 'You' : editorName}</Fact>
      )}
      {task.state === 'declined' && (
        <Fact icon="account-cancel-outline" tone="warning">
          {`${task.declinedByName} declined: ${task.declineReason}`}
        </Fact>
      )}
    </>
  );
}
