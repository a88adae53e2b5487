import { goalPercent, plural, type OwnerNumbers } from '@dormer/domain';
import { useMoney } from '../../hooks/useMoney';
import { useGo } from '../../navigation/screen';
import { ActionTiles, FigureTile, Tiles } from '../common/Tiles';

const PLACES = [
  { icon: 'calendar-month-outline', label: 'Schedule', to: 'Schedule' },
  { icon: 'image-edit-outline', label: 'Edit Queue', to: 'EditQueue' },
  { icon: 'receipt-text-outline', label: 'Invoices', to: 'Invoices' },
] as const;

export function OwnerFigures({ numbers }: { numbers: OwnerNumbers }) {
  const go = useGo();
  const money = useMoney();
  const { shoots, unassignedShoots, edits, paidYesterday, overdue, goal, neededPerMonth } = numbers;
  return (
    <>
      <Tiles>
        <FigureTile
          label="Shoots today"
          value={String(shoots)}
          note={unassignedShoots > 0 ? `${unassignedShoots} with no photographer` : undefined}
        />
        <FigureTile label="Edits due" value={String(edits.due)} />
        <FigureTile
          label="Edits overdue"
          value={String(edits.overdue)}
          tone={edits.overdue > 0 ? 'danger' : undefined}
        />
        <FigureTile
          label="Edits unassigned"
          value={String(edits.unassigned)}
          tone={edits.unassigned > 0 ? 'warning' : undefined}
        />
      </Tiles>
      <Tiles>
        <FigureTile
          label="Paid yesterday"
          value={money(paidYesterday.total)}
          note={plural(paidYesterday.count, 'invoice')}
          tone={paidYesterday.count > 0 ? 'success' : undefined}
        />
        <FigureTile
          label="Overdue"
          value={money(overdue.total)}
          note={plural(overdue.count, 'invoice')}
          tone={overdue.count > 0 ? 'danger' : undefined}
        />
        <FigureTile
          label="Paid this year"
          value={money(numbers.paidThisYear)}
          note={goal ? `${goalPercent(numbers)}% of ${money(goal)}` : 'No goal is set'}
        />
        {neededPerMonth !== null && (
          <FigureTile label="Needed per month" value={money(neededPerMonth)} />
        )}
      </Tiles>
      <ActionTiles
        actions={PLACES.map(({ to, ...tile }) => ({ ...tile, onPress: () => go.navigate(to) }))}
      />
    </>
  );
}
