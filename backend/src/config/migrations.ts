import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import type { Logger } from 'winston';
import { paths } from '../paths';
import { openPool } from './database';
import { queueLogger } from './logger';

/** Brings the schema, and the queue's, up to date. Processes that start together take turns. */
export async function migrate(connectionString: string, log: Logger) {
  const pool = openPool({ connectionString }, log);
  try {
    const client = await pool.connect();
    try {
      await client.query("SELECT pg_advisory_lock(hashtext('migrations'))");
      await runMigrations({ pgPool: pool, logger: queueLogger(log) });
      const applied = await runner({
        dbClient: client,
        dir: paths.migrations,
        migrationsTable: 'migrations',
        direction: 'up',
        noLock: true,
        log: (message) => log.debug(message),
      });
      for (const { name } of applied) log.info('Applied a migration', { name });
    } finally {
      client.release();
    }
  } finally {
    await pool.end();
  }
}
