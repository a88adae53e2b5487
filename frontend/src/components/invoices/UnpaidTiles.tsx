import { plural } from '@dormer/domain';
import { useMoney } from '../../hooks/useMoney';
import { useRead } from '../../hooks/useRead';
import { FigureTile, Tiles } from '../common/Tiles';

export function UnpaidTiles() {
  const money = useMoney();
  const { data } = useRead('getUnpaid', {});
  if (!data) return null;

  const { outstanding, overdue } = data;
  return (
    <Tiles>
      <FigureTile
        label="Outstanding"
        value={money(outstanding.total)}
        note={plural(outstanding.count, 'invoice')}
      />
      <FigureTile
        label="Overdue"
        value={money(overdue.total)}
        note={plural(overdue.count, 'invoice')}
        tone={overdue.count > 0 ? 'danger' : undefined}
      />
    </Tiles>
  );
}
