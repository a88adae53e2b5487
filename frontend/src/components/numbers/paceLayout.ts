import { daysBetween, evenPace, newYearsDay, yearOf, type Output } from '@dormer/domain';
import moment from 'moment';

/** Days since the year began, and an amount. */
export type ChartPoint = [days: number, amount: number];

const MOST_STEPS = 6;
/** A chart no longer than this is labelled by the week. */
const WEEKLY_UP_TO_DAYS = 60;

/** The smallest round number, at least `least`. */
function roundStep(least: number) {
  const power = 10 ** Math.floor(Math.log10(least));
  return power * ([1, 2, 5].find((factor) => factor * power >= least) ?? 10);
}

function abbreviate(units: number) {
  const thousands = Math.min(Math.floor(Math.log10(units || 1) / 3), 3);
  return `${units / 1000 ** thousands}${['', 'k', 'M', 'B'][thousands]}`;
}

function dayTicks(start: string, days: number, room: number) {
  const [unit, format] =
    days > WEEKLY_UP_TO_DAYS ? ['month' as const, 'MMM'] : ['week' as const, 'MMM D'];
  const ticks = Array.from({ length: 12 }, (_, index) => moment.utc(start).add(index, unit))
    .map((day) => ({ at: day.dayOfYear(), label: day.format(format) }))
    .filter(({ at }) => at <= days);
  return ticks.filter((_, index) => index % Math.ceil(ticks.length / room) === 0);
}

interface View {
  /** The chart runs to the end of this month or year. */
  until: 'month' | 'year';
  /** How many labels fit along the foot. */
  room: number;
  decimals: number;
}

/** The pace chart's lines and axes, in days and amounts. */
export function paceLayout(figures: Output<'getGoal'>, { until, room, decimals }: View) {
  const { goal, paid, paidByDay, today } = figures;
  const start = newYearsDay(yearOf(today));
  const lastDay = moment.utc(today).endOf(until).format('YYYY-MM-DD');
  const endOf = (day: string) => daysBetween(start, day) + 1;

  const paidLine: ChartPoint[] = [[0, 0]];
  let running = 0;
  for (const { day, total } of paidByDay) {
    paidLine.push([endOf(day) - 1, running], [endOf(day), (running += total)]);
  }
  const now: ChartPoint = [endOf(today), paid];

  const days = endOf(lastDay);
  const target = evenPace(goal ?? 0, lastDay);
  const unit = 10 ** decimals;
  const highest = Math.max(paid, target, 100 * unit);
  const step = roundStep(highest / MOST_STEPS);
  const steps = Math.ceil(highest / step);
  return {
    days,
    target,
    now,
    paidLine: [...paidLine, now],
    top: step * steps,
    dayTicks: dayTicks(start, days, room),
    amountTicks: Array.from({ length: steps + 1 }, (_, index) => ({
      at: index * step,
      label: abbreviate((index * step) / unit),
    })),
  };
}
