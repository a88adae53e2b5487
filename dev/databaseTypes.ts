// Rewrites backend/src/models/tables.ts from the migrations.
import { Cli } from 'kysely-codegen';
import pg from 'pg';
import { openLog } from '../backend/src/config/logger';
import { migrate } from '../backend/src/config/migrations';
import { createScratchDatabase } from './postgres';

/** A JSON column's comment names its type in the domain package: `@type JobLine[]`. */
async function declaredTypes(url: string) {
  const pool = new pg.Pool({ connectionString: url });
  const { rows } = await pool.query<{ name: string; type: string }>(`
    SELECT attrelid::regclass || '.' || attname AS name, substr(description, 7) AS type
    FROM pg_description JOIN pg_attribute ON attrelid = objoid AND attnum = objsubid
    WHERE description LIKE '@type %' ORDER BY type`);
  await pool.end();
  return rows;
}

const database = await createScratchDatabase();
try {
  await migrate(database.url, openLog('warn'));
  const declared = await declaredTypes(database.url);
  await new Cli().generate({
    url: database.url,
    dialect: 'postgres',
    outFile: 'backend/src/models/tables.ts',
    includePattern: 'public.!(migrations)',
    camelCase: true,
    typeMapping: { timestamptz: 'string', date: 'string', int8: 'number', numeric: 'number' },
    overrides: { columns: Object.fromEntries(declared.map(({ name, type }) => [name, type])) },
    customImports: Object.fromEntries(
      declared.map(({ type }) => [type.replace(/\W.*/, ''), '@dormer/domain']),
    ),
  });
} finally {
  await database.drop();
}
