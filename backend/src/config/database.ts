import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'winston';
import type { DB } from '../models/tables';

export type Database = Kysely<DB>;

const { builtins, getTypeParser } = pg.types;
const parseTimestamp = getTypeParser(builtins.TIMESTAMPTZ) as (text: string) => Date;

// Rows come out in the API's own terms: instants and days as ISO strings, amounts as numbers.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.NUMERIC, Number);
types.setTypeParser(builtins.DATE, String);
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());

export function openPool(config: pg.PoolConfig, log: Logger) {
  const pool = new pg.Pool({ connectionTimeoutMillis: 10_000, ...config });
  // Without listeners, a dropped connection would end the process.
  const report = (error: Error) => log.warn('Lost a database connection', { cause: error.message });
  return pool.on('error', report).on('connect', (client) => client.on('error', report));
}

export function openDatabase(connectionString: string, log: Logger): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool: openPool({ connectionString, types }, log) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
