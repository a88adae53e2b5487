import type { WeeklyHours } from '@dormer/domain';
import { inserterOf } from './inserter';
import { json, type Tenant } from './query';

export const listHours = ({ db, company }: Tenant) =>
  db.selectFrom('workingHours').selectAll().where('companyId', '=', company.id).execute();

export function saveHours(
  { db, company }: Tenant,
  memberId: string,
  { takesBookings, weeklyHours }: { takesBookings?: boolean; weeklyHours?: WeeklyHours },
) {
  const changes = { memberId, takesBookings, weeklyHours: weeklyHours && json(weeklyHours) };
  return db
    .insertInto('workingHours')
    .values({ ...changes, companyId: company.id })
    .onConflict((conflict) => conflict.columns(['companyId', 'memberId']).doUpdateSet(changes))
    .execute();
}

/** Time off that touches a span of days. Without `toDay`, the span has no end. */
export function listTimeOff({ db, company }: Tenant, fromDay: string, toDay?: string) {
  const query = db
    .selectFrom('timeOff')
    .selectAll()
    .where('companyId', '=', company.id)
    .where('lastDay', '>=', fromDay)
    .orderBy('firstDay');
  return (toDay ? query.where('firstDay', '<=', toDay) : query).execute();
}

export const insertTimeOff = inserterOf('timeOff');

export const findTimeOff = ({ db, company }: Tenant, id: string) =>
  db
    .selectFrom('timeOff')
    .selectAll()
    .where('companyId', '=', company.id)
    .where('id', '=', id)
    .executeTakeFirst();

export const removeTimeOff = ({ db, company }: Tenant, id: string) =>
  db.deleteFrom('timeOff').where('companyId', '=', company.id).where('id', '=', id).execute();
