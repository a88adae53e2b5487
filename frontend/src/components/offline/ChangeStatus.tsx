import { isHeldUp } from '../../hooks/useMoves';
import { amendOutbox } from '../../store/amendOutbox';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { send } from '../../store/outbox';
import { isRefused, type Change } from '../../store/outbox.slice';
import { Button } from '../common/Button';
import { useConfirm } from '../common/Confirm';
import { Fact } from '../common/Fact';
import { Inline, Stack } from '../common/Stack';

export const DELETE_NOTE = {
  title: 'Delete this voice note?',
  message: 'It has not been sent, so this is the only copy.',
  action: 'Delete',
  dismiss: 'Keep it',
};

/** Why a change is still on the device and, if it was refused, what can be done about it. */
export function ChangeStatus({ change }: { change: Change }) {
  const dispatch = useAppDispatch();
  const isLate = useAppSelector(isHeldUp);
  const confirm = useConfirm();
  const drop = () => dispatch(amendOutbox({ drop: [change] }));

  if (!change.refusal || !isRefused(change)) {
    const progress = isLate ? 'Waiting to be sent' : 'Sending…';
    return (
      <Fact icon="cloud-clock-outline" tone="warning">
        {change.refusal ? 'Waiting on this device until the company subscribes' : progress}
      </Fact>
    );
  }
  return (
    <Stack gap="none">
      <Fact icon="cloud-alert-outline" tone="danger">
        {change.refusal.message}
      </Fact>
      <Inline>
        {change.kind === 'move' ? (
          <Button kind="text" label="Dismiss" onPress={drop} />
        ) : (
          <>
            <Button kind="text" label="Send again" onPress={() => dispatch(send(change))} />
            <Button
              kind="text"
              label="Delete"
              onPress={async () => (await confirm(DELETE_NOTE)) && drop()}
            />
          </>
        )}
      </Inline>
    </Stack>
  );
}
