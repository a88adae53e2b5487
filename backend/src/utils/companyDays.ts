import { dayOf, endOfDay, startOfDay } from '@dormer/domain';
import type { CompanyContext } from '../context';

/** Instants. `to` is the first that is left out. */
export interface Period {
  from: string;
  to: string;
}

export const companyToday = (ctx: CompanyContext) => dayOf(ctx.now(), ctx.company.timeZone);

/** One of the company's days, or several with both ends included. */
export const periodOf = ({ company }: CompanyContext, first: string, last = first): Period => ({
  from: startOfDay(first, company.timeZone),
  to: endOfDay(last, company.timeZone),
});
