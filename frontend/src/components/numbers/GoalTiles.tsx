import { evenPace, goalPercent, plural, yearOf, type Output } from '@dormer/domain';
import { useMoney } from '../../hooks/useMoney';
import { FigureTile, Tiles } from '../common/Tiles';

export function GoalTiles({ figures }: { figures: Output<'getGoal'> }) {
  const money = useMoney();
  const { goal, paid, neededPerMonth, monthsLeft, today } = figures;
  const lead = paid - evenPace(goal ?? 0, today);
  return (
    <Tiles>
      <FigureTile label={`Goal for ${yearOf(today)}`} value={goal ? money(goal) : 'Not set'} />
      <FigureTile
        label="Paid to date"
        value={money(paid)}
        note={goal ? `${goalPercent({ goal, paidThisYear: paid })}% of the goal` : undefined}
      />
      {!!goal && (
        <>
          <FigureTile
            label="Needed per month"
            value={money(neededPerMonth ?? 0)}
            note={paid >= goal ? 'Goal reached' : `${plural(monthsLeft, 'month')} left`}
          />
          <FigureTile
            label={lead < 0 ? 'Behind pace' : 'Ahead of pace'}
            value={money(Math.abs(lead))}
            note="Against an even year"
            tone={lead < 0 ? 'warning' : 'success'}
          />
        </>
      )}
    </Tiles>
  );
}
