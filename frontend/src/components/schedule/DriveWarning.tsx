import { teamTable, type Input } from '@dormer/domain';
import { useDebounced } from '../../hooks/useDebounced';
import { useRead } from '../../hooks/useRead';
import { Notice } from '../common/Notice';

type Props = Omit<Input<'checkSchedule'>, 'photographerId'> & { photographerId?: string | null };

/** Warns of a shoot that its photographer cannot reach in time, or is not free for. */
export function DriveWarning({ address, ...draft }: Props) {
  const settled = { ...draft, address: useDebounced(address) };
  const input = teamTable.checkSchedule.input.safeParse(settled).data ?? null;
  const { data } = useRead('checkSchedule', input, { keepPrevious: true });
  return data?.warnings.map((warning) => (
    <Notice key={warning} tone="warning">
      {warning}
    </Notice>
  ));
}
