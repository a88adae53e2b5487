import {
  addDays,
  addTallies,
  ageUnpaid,
  daysBetween,
  goalFor,
  monthsLeftOn,
  neededPerMonth,
  newYearsDay,
  startOfDay,
  yearOf,
} from '@dormer/domain';
import type { CompanyContext } from '../context';
import * as numbersModel from '../models/numbers.model';
import { companyToday, periodOf } from '../utils/companyDays';

const BEST_SERVICES = 10;
const BEST_CLIENTS = 5;

const yearUpTo = (ctx: CompanyContext, day: string) => periodOf(ctx, newYearsDay(yearOf(day)), day);

// The days are cut here, because PostgreSQL's list of time zones need not be ours.
async function paidEachDay(ctx: CompanyContext, today: string) {
  const first = newYearsDay(yearOf(today));
  const dayStarts = Array.from({ length: daysBetween(first, today) + 1 }, (_, index) =>
    startOfDay(addDays(first, index), ctx.company.timeZone),
  );
  const rows = await numbersModel.paidByDay(ctx, yearUpTo(ctx, today), dayStarts);
  return rows.map(({ dayIndex, ...tally }) => ({ day: addDays(first, dayIndex), ...tally }));
}

export async function getGoal(ctx: CompanyContext) {
  const today = companyToday(ctx);
  const goal = goalFor(ctx.company, yearOf(today));
  const paidByDay = await paidEachDay(ctx, today);
  const paid = addTallies(paidByDay).total;
  return {
    goal,
    paid,
    monthsLeft: monthsLeftOn(today),
    neededPerMonth: neededPerMonth(goal, paid, today),
    today,
    paidByDay,
  };
}

export const getUnpaid = async (ctx: CompanyContext, today = companyToday(ctx)) =>
  ageUnpaid(await numbersModel.unpaidByDueDay(ctx), today);

export async function getYearNumbers(ctx: CompanyContext) {
  const year = yearUpTo(ctx, companyToday(ctx));
  const [services, clients, turnaround] = await Promise.all([
    numbersModel.bestLines(ctx, year, BEST_SERVICES),
    numbersModel.bestClients(ctx, year, BEST_CLIENTS),
    numbersModel.turnaround(ctx, year),
  ]);
  return { services, clients, turnaround };
}

/** The money in an owner's briefing for a day. */
export async function ownerMoney(ctx: CompanyContext, day: string) {
  const dayBefore = addDays(day, -1);
  const goal = goalFor(ctx.company, yearOf(day));
  const [paidYesterday, { total: paidThisYear }, { overdue }] = await Promise.all([
    numbersModel.paidTotal(ctx, periodOf(ctx, dayBefore)),
    numbersModel.paidTotal(ctx, yearUpTo(ctx, day)),
    getUnpaid(ctx, day),
  ]);
  return {
    paidYesterday,
    overdue,
    goal,
    paidThisYear,
    neededPerMonth: neededPerMonth(goal, paidThisYear, day),
  };
}
