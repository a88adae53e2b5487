import { sql, type Insertable } from 'kysely';
import type { Connection } from './query';
import type { DB } from './tables';

interface Addressee {
  realm: string;
  email: string;
}

/** Replaces the address's code. A name given with an earlier one is kept unless there is a new one. */
export const saveCode = ({ db }: Connection, values: Insertable<DB['signInCodes']>) =>
  db
    .insertInto('signInCodes')
    .values(values)
    .onConflict((conflict) =>
      conflict.columns(['realm', 'email']).doUpdateSet({ ...values, tries: 0 }),
    )
    .returning('name')
    .executeTakeFirstOrThrow();

export const countTry = ({ db }: Connection, { realm, email }: Addressee) =>
  db
    .updateTable('signInCodes')
    .set({ tries: sql`tries + 1` })
    .where('realm', '=', realm)
    .where('email', '=', email)
    .returningAll()
    .executeTakeFirst();

export const takeCode = ({ db }: Connection, { realm, email }: Addressee, codeHash: string) =>
  db
    .deleteFrom('signInCodes')
    .where('realm', '=', realm)
    .where('email', '=', email)
    .where('codeHash', '=', codeHash)
    .returning('name')
    .executeTakeFirst();

export const insertToken = ({ db }: Connection, values: Insertable<DB['refreshTokens']>) =>
  db.insertInto('refreshTokens').values(values).execute();

export const findLiveToken = (
  { db }: Connection,
  token: { realm: string; tokenHash: string },
  now: string,
) =>
  db
    .selectFrom('refreshTokens')
    .selectAll()
    .where('tokenHash', '=', token.tokenHash)
    .where('realm', '=', token.realm)
    .where('expiresAt', '>', now)
    .executeTakeFirst();

export const retireToken = ({ db }: Connection, tokenHash: string, expiresAt: string) =>
  db
    .updateTable('refreshTokens')
    .set({ expiresAt })
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', expiresAt)
    .execute();

export const removeSessionOf = ({ db }: Connection, tokenHash: string) =>
  db
    .deleteFrom('refreshTokens')
    .where(
      'sessionId',
      'in',
      db.selectFrom('refreshTokens').select('sessionId').where('tokenHash', '=', tokenHash),
    )
    .execute();

export const removeAll = ({ db }: Connection, by: 'subject' | 'realm', id: string) =>
  db.deleteFrom('refreshTokens').where(by, '=', id).execute();
