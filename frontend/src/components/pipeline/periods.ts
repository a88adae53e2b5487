import { addDays, day as plainDay, showDay } from '@dormer/domain';

const days = (from: string, count: number) => ({ from, to: addDays(from, count - 1) });
const week = (day: string) => days(addDays(day, -new Date(day).getUTCDay()), 7);
const firstOfMonth = (day: string) => `${day.slice(0, 8)}01`;

function month(day: string) {
  const from = firstOfMonth(day);
  return { from, to: addDays(firstOfMonth(addDays(from, 31)), -1) };
}

/** They are kept by name, so that each moves on with the day. */
export const periodsAround = (today: string) => [
  { name: 'today', label: 'Today', ...days(today, 1) },
  { name: 'tomorrow', label: 'Tomorrow', ...days(addDays(today, 1), 1) },
  { name: 'this-week', label: 'This week', ...week(today) },
  { name: 'next-week', label: 'Next week', ...week(addDays(today, 7)) },
  { name: 'last-week', label: 'Last week', ...week(addDays(today, -7)) },
  { name: 'this-month', label: 'This month', ...month(today) },
  { name: 'last-month', label: 'Last month', ...month(addDays(firstOfMonth(today), -1)) },
];

/** One of those, or a single day, which is its own name. */
export function periodNamed(name: string | undefined, today: string) {
  const day = plainDay.safeParse(name).data;
  return day
    ? { name: day, label: showDay(day), ...days(day, 1) }
    : periodsAround(today).find((period) => period.name === name);
}

export type Period = NonNullable<ReturnType<typeof periodNamed>>;
