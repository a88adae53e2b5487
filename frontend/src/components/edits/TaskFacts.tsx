import { isOwner, showWhen, showZone, type EditTask } from '@dormer/domain';
import { useMembership } from '../../hooks/useMembership';
import { useNow } from '../../hooks/useNow';
import { deviceTimeNote } from '../../utils/device';
import { Fact } from '../common/Fact';

/** Shows an instant in the company's zone, and in the device's too if that differs. */
export function useBothZones() {
  const zone = useMembership().company.timeZone;
  return (at: string) => {
    const here = deviceTimeNote(at, zone);
    return here ? `${showWhen(at, zone)} ${showZone(at, zone)}\n${here}` : showWhen(at, zone);
  };
}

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
