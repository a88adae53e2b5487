import { sql, type Insertable, type Selectable } from 'kysely';
import { json, type Connection, type Tenant } from './query';
import type { DB } from './tables';

type ConversationRow = Selectable<DB['bookingConversations']>;

const ofCompany = ({ db, company }: Tenant) =>
  db.selectFrom('bookingConversations').selectAll().where('companyId', '=', company.id);

export const find = (tenant: Tenant, id: string) =>
  ofCompany(tenant).where('id', '=', id).executeTakeFirst();

export const findByJob = (tenant: Tenant, jobId: string) =>
  ofCompany(tenant).where('proposedJobId', '=', jobId).executeTakeFirst();

/** Starts a conversation or adds turns to it. Gives nothing back if it was confirmed meanwhile. */
export function addTurns(
  { db, company }: Tenant,
  { id, turns, ...values }: Omit<Insertable<DB['bookingConversations']>, 'companyId'>,
) {
  return db
    .insertInto('bookingConversations')
    .values({ ...values, id, turns: json(turns), companyId: company.id })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({ ...values, turns: sql`booking_conversations.turns || excluded.turns` })
        .where('bookingConversations.companyId', '=', company.id)
        .where('bookingConversations.state', '<>', 'confirmed'),
    )
    .returning('id')
    .executeTakeFirst();
}

export const confirm = (
  { db, company }: Tenant,
  id: string,
  values: Pick<ConversationRow, 'clientEmail' | 'proposedJobId' | 'updatedAt'>,
) =>
  db
    .updateTable('bookingConversations')
    .set({ ...values, state: 'confirmed' })
    .where('companyId', '=', company.id)
    .where('id', '=', id)
    .execute();

export const abandonQuiet = ({ db }: Connection, since: string) =>
  db
    .updateTable('bookingConversations')
    .set({ state: 'abandoned' })
    .where('state', 'in', ['open', 'quoted'])
    .where('updatedAt', '<', since)
    .execute();

export const removeAbandoned = ({ db }: Connection, since: string) =>
  db
    .deleteFrom('bookingConversations')
    .where('state', '=', 'abandoned')
    .where('updatedAt', '<', since)
    .execute();
