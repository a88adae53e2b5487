import { Refusal, type Page, type Paging } from '@dormer/domain';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import pg from 'pg';
import type { Database } from '../config/database';

export interface Connection {
  db: Database;
}

/** A model takes this first, and filters every query on a company table by it. */
export interface Tenant extends Connection {
  company: { id: string };
}

/** pg would send a bare array as a PostgreSQL array. */
export const json = <T>(value: T) => sql<T>`${JSON.stringify(value)}`;

/** An ILIKE pattern in which the user's own % and _ match only themselves. */
export const containing = (text: string) => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

/** Makes transactions that name the same thing take turns. */
export async function takeTurn({ db }: Connection, name: string) {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db);
}

export const violates = (error: unknown, constraint: string) =>
  error instanceof pg.DatabaseError && error.constraint === constraint;

/** One page of a query, in the order of `keys`, which together must be unique. */
export async function pageBy<DB, TB extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, TB, Row>,
  order: { keys: (string | Expression<unknown>)[]; direction: 'asc' | 'desc' },
  { cursor, limit }: Paging,
): Promise<Page<Row>> {
  const keys = order.keys.map((key) => (typeof key === 'string' ? sql.ref(key) : key));
  let paged = query;
  for (const key of keys) paged = paged.orderBy(key, order.direction);
  try {
    if (cursor) {
      const last = [JSON.parse(Buffer.from(cursor, 'base64url').toString())].flat();
      const values = keys.map((_, index) => String(last[index]));
      const beyond = sql.raw(order.direction === 'asc' ? '>' : '<');
      paged = paged.where(sql<boolean>`(${sql.join(keys)}) ${beyond} (${sql.join(values)})`);
    }
    const rows = (await paged
      .select(sql`json_build_array(${sql.join(keys)})::text`.as('pageKey'))
      .limit(limit + 1)
      .execute()) as (Row & { pageKey: string })[];
    const lastKey = rows.length > limit ? rows[limit - 1]?.pageKey : undefined;
    return {
      items: rows.slice(0, limit),
      nextCursor: lastKey ? Buffer.from(lastKey).toString('base64url') : null,
    };
  } catch (error) {
    const isDataException = error instanceof pg.DatabaseError && error.code?.startsWith('22');
    if (!cursor || !(isDataException || error instanceof SyntaxError)) throw error;
    throw Refusal.ofField('INVALID_INPUT', 'cursor', 'That cursor is not from this list.');
  }
}
