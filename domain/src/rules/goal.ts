import type { Company } from '../schemas/company.schema';
import type { InvoiceTally } from '../schemas/invoice.schema';
import { daysBetween } from './instants';
import { sum } from './money';

export const yearOf = (day: string) => Number(day.slice(0, 4));

export const newYearsDay = (year: number) => `${year}-01-01`;

/** A goal set for one year does not carry into the next. */
export const goalFor = (
  { revenueGoalYear, revenueGoalAmount }: Pick<Company, 'revenueGoalYear' | 'revenueGoalAmount'>,
  year: number,
) => (revenueGoalYear === year ? (revenueGoalAmount ?? null) : null);

/** The month of `today` counts as one of those left. */
export const monthsLeftOn = (today: string) => 13 - Number(today.slice(5, 7));

export const neededPerMonth = (goal: number | null, paid: number, today: string) =>
  goal === null ? null : Math.max(0, Math.ceil((goal - paid) / monthsLeftOn(today)));

/** What an even pace toward the goal has brought in by the end of a day. */
export function evenPace(goal: number, day: string) {
  const start = newYearsDay(yearOf(day));
  const daysInYear = daysBetween(start, newYearsDay(yearOf(day) + 1));
  return Math.round((goal * (daysBetween(start, day) + 1)) / daysInYear);
}

export const addTallies = (tallies: InvoiceTally[]): InvoiceTally => ({
  count: sum(tallies.map(({ count }) => count)),
  total: sum(tallies.map(({ total }) => total)),
});

const AGES = [
  { label: 'Not yet late', from: -Infinity, to: 0 },
  { label: '1 to 30 days late', from: 1, to: 30 },
  { label: '31 to 60 days late', from: 31, to: 60 },
  { label: 'Over 60 days late', from: 61, to: Infinity },
];

export function ageUnpaid(byDueDay: (InvoiceTally & { dueAt: string })[], today: string) {
  const lateBy = (from: number, to: number) =>
    addTallies(
      byDueDay.filter(({ dueAt }) => {
        const days = daysBetween(dueAt, today);
        return days >= from && days <= to;
      }),
    );
  return {
    outstanding: addTallies(byDueDay),
    overdue: lateBy(1, Infinity),
    ages: AGES.map(({ label, from, to }) => ({ label, ...lateBy(from, to) })),
  };
}
