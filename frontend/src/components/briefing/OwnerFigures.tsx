import { goalPercent, plural, showMoney, type OwnerNumbers } from '@dormer/domain';
import { useMembership } from '../../hooks/useMembership';
import { useGo } from '../../navigation/screen';
import { ActionTile, FigureTile, Tiles } from '../common/Tiles';

export function OwnerFigures({ numbers }: { numbers: OwnerNumbers }) {
  const go = useGo();
  const { currency } = useMembership().company;
  const money = (amount: number) => showMoney(amount, currency);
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
      <Tiles>
        <ActionTile
          icon="calendar-month-outline"
          label="Schedule"
          onPress={() => go.navigate('Schedule')}
        />
        <ActionTile
          icon="image-edit-outline"
          label="Edit Queue"
          onPress={() => go.navigate('EditQueue')}
        />
        <ActionTile
          icon="receipt-text-outline"
          label="Invoices"
          onPress={() => go.navigate('Invoices')}
        />
      </Tiles>
    </>
  );
}
