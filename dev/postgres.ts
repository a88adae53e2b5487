import { randomBytes } from 'node:crypto';
import { config } from 'dotenv';
import pg from 'pg';

const fromEnvFile = config({ quiet: true, processEnv: {} }).parsed;

/** By default, the compose file's PostgreSQL. */
export const DATABASE_URL =
  process.env.DATABASE_URL ||
  fromEnvFile?.DATABASE_URL ||
  'postgres://dormer:dormer@localhost:5432/dormer';

const urlOf = (name: string) => Object.assign(new URL(DATABASE_URL), { pathname: name }).href;

async function administer(statement: string, values?: string[]) {
  const client = new pg.Client({
    connectionString: urlOf('postgres'),
    connectionTimeoutMillis: 20_000,
  });
  await client.connect().catch((error: Error & { code?: string }) => {
    throw new Error(
      `PostgreSQL cannot be reached at ${new URL(DATABASE_URL).host} (${error.message || error.code}): ` +
        'set DATABASE_URL to postgres://user:password@host:5432/dormer, or run `docker compose up -d postgres`.',
    );
  });
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function createDevDatabase() {
  const name = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));
  const { rowCount } = await administer('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (!rowCount) await administer(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
}

/** An empty database on the same server, for one run. */
export async function createScratchDatabase() {
  const name = `dormer_scratch_${randomBytes(6).toString('hex')}`;
  await administer(`CREATE DATABASE ${name}`);
  return {
    url: urlOf(name),
    // Not WITH (FORCE), which fails for an ordinary user if autovacuum happens to be at work.
    async drop() {
      await administer(
        'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = user',
        [name],
      );
      await administer(`DROP DATABASE ${name}`);
    },
  };
}
