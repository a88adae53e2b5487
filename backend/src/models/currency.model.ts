import { sql } from 'kysely';
import type { Tenant } from './query';

export const hasInvoices = async ({ db, company }: Tenant) =>
  !!(await db
    .selectFrom('invoices')
    .select('id')
    .where('companyId', '=', company.id)
    .limit(1)
    .executeTakeFirst());

/** Multiplies every amount that can exist before the first invoice by 10^shift. */
export async function shiftAmounts({ db, company }: Tenant, shift: number) {
  const factor = sql`power(10::numeric, ${shift}::numeric)`;
  const itemPrice = sql`round((item->>'price')::numeric * ${factor})`;
  const repriced = (list: string) => sql`(
    SELECT coalesce(jsonb_agg(item || jsonb_build_object('price', ${itemPrice})), '[]')
    FROM jsonb_array_elements(${sql.ref(list)}) AS item)`;

  await sql`UPDATE services SET price = round(price * ${factor}), tiers = ${repriced('tiers')}
    WHERE company_id = ${company.id}`.execute(db);
  await sql`UPDATE jobs SET lines = ${repriced('lines')},
      quote_total = (SELECT coalesce(sum(${itemPrice}), 0) FROM jsonb_array_elements(lines) AS item),
      updated_at = updated_at + interval '1 millisecond'
    WHERE company_id = ${company.id}`.execute(db);
  await sql`UPDATE companies SET revenue_goal_amount = round(revenue_goal_amount * ${factor})
    WHERE id = ${company.id}`.execute(db);
}
