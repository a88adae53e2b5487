import { STAGE_LABELS } from '@dormer/domain';
import { useAppSelector } from '../../store/hooks';
import type { Change } from '../../store/outbox.slice';
import { Sheet } from '../common/Sheet';
import { Stack } from '../common/Stack';
import { Txt } from '../common/Txt';
import { showClock } from '../voice/showClock';
import { ChangeStatus } from './ChangeStatus';

const titleOf = (change: Change) =>
  change.kind === 'move'
    ? `Move to ${STAGE_LABELS[change.to]}`
    : `Voice note, ${showClock(change.seconds)}`;

export function WaitingSheet({ onClose }: { onClose(): void }) {
  const changes = useAppSelector((state) => state.outbox.changes);
  return (
    <Sheet title="Changes on this device" onClose={onClose}>
      {changes.length === 0 && <Txt muted>Nothing is waiting.</Txt>}
      {changes.map((change) => (
        <Stack key={change.key} gap="xs">
          <Txt kind="label">{titleOf(change)}</Txt>
          <Txt kind="small" muted>
            {change.address}
          </Txt>
          <ChangeStatus change={change} />
        </Stack>
      ))}
    </Sheet>
  );
}
