import { sql } from 'kysely';
import type { Connection } from './query';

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
