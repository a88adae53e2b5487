import { sql, type Insertable } from 'kysely';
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

/** Counts a hit in the key's window, starting a new window if the last has ended. */
export function countHit({ db }: Connection, key: string, now: string, expiresAt: string) {
  const isOpen = sql`rate_windows.expires_at > ${now}`;
  return db
    .insertInto('rateWindows')
    .values({ key, hits: 1, expiresAt })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        hits: sql`CASE WHEN ${isOpen} THEN rate_windows.hits + 1 ELSE 1 END`,
        expiresAt: sql`CASE WHEN ${isOpen} THEN rate_windows.expires_at ELSE excluded.expires_at END`,
      }),
    )
    .returning(['hits', 'expiresAt'])
    .executeTakeFirstOrThrow();
}

export const uncountHit = ({ db }: Connection, key: string) =>
  db
    .updateTable('rateWindows')
    .set({ hits: sql`hits - 1` })
    .where('key', '=', key)
    .execute();

export const forgetHits = ({ db }: Connection, key: string) =>
  db.deleteFrom('rateWindows').where('key', '=', key).execute();

export async function removeExpired({ db }: Connection, before: string) {
  const tables = [
    'signInCodes',
    'refreshTokens',
    'idempotencyKeys',
    'rateWindows',
    'invites',
  ] as const;
  for (const table of tables) await db.deleteFrom(table).where('expiresAt', '<', before).execute();
}
