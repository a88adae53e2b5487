import type { Insertable } from 'kysely';
import type { Connection, Tenant } from './query';
import type { DB } from './tables';

export const findReply = ({ db }: Connection, subject: string, key: string) =>
  db
    .selectFrom('idempotencyKeys')
    .select(['call', 'reply'])
    .where('subject', '=', subject)
    .where('key', '=', key)
    .executeTakeFirst();

export const saveReply = (
  { db }: Connection,
  values: Omit<Insertable<DB['idempotencyKeys']>, 'reply'>,
  reply: unknown,
) =>
  db
    .insertInto('idempotencyKeys')
    .values({ ...values, reply: JSON.stringify(reply) })
    .execute();

export const forgetReplies = ({ db }: Connection, subject: string) =>
  db.deleteFrom('idempotencyKeys').where('subject', '=', subject).execute();

export const forgetClientsReplies = ({ db, company }: Tenant) =>
  db
    .deleteFrom('idempotencyKeys')
    .where(
      'subject',
      'in',
      db.selectFrom('clients').select('id').where('companyId', '=', company.id),
    )
    .execute();
