import {
  IMPORTED_ORDER_MINUTES,
  type ImportedClient,
  type ImportedOrder,
  type RejectedRow,
  type SheetTable,
} from '@dormer/domain';
import { sql } from 'kysely';
import { json, type Connection, type Tenant } from './query';

export const insert = (
  { db, company }: Tenant,
  values: { fileName: string; sheet: SheetTable; expiresAt: string },
) =>
  db
    .insertInto('imports')
    .values({ ...values, sheet: json(values.sheet), rejected: json([]), companyId: company.id })
    .returning('id')
    .executeTakeFirstOrThrow();

export const find = ({ db, company }: Tenant, id: string) =>
  db
    .selectFrom('imports')
    .selectAll()
    .where('companyId', '=', company.id)
    .where('id', '=', id)
    .executeTakeFirst();

export const saveOutcome = (
  { db, company }: Tenant,
  id: string,
  rejected: RejectedRow[],
  expiresAt: string,
) =>
  db
    .updateTable('imports')
    .set({ rejected: json(rejected), expiresAt })
    .where('companyId', '=', company.id)
    .where('id', '=', id)
    .execute();

export const removeExpired = ({ db }: Connection, now: string) =>
  db.deleteFrom('imports').where('expiresAt', '<=', now).execute();

/** Adds the clients that are new, and fills the blanks of those that are not. */
export async function mergeClients(
  { db, company }: Tenant,
  clients: ImportedClient[],
  fileName: string,
) {
  const { rows } = await sql<{ id: string; email: string; isNew: boolean }>`
    INSERT INTO clients (company_id, name, email, phone, brokerage, imported_from)
    SELECT ${company.id}, name, email, phone, brokerage, ${fileName}
    FROM json_to_recordset(${json(clients)}) AS given (name text, email text, phone text, brokerage text)
    ON CONFLICT (company_id, email) DO UPDATE SET
      phone = coalesce(clients.phone, excluded.phone),
      brokerage = coalesce(clients.brokerage, excluded.brokerage)
    RETURNING id, email, xmax = 0 AS is_new`.execute(db);
  return rows;
}

const orderKey = sql`md5(concat_ws(' ', client_id, extract(epoch FROM start_at), quote_total, lower(address)))::uuid`;

/**
 * Adds the orders that the company lacks, and counts them. A job stands for one order, either as it
 * is now or as it was imported, so two like rows are two jobs however often they are imported.
 */
export async function addOrders(
  { db, company }: Tenant,
  orders: (ImportedOrder & { clientId?: string })[],
  now: string,
) {
  const minutes = sql.lit(IMPORTED_ORDER_MINUTES);
  const { numAffectedRows } = await sql`
    WITH given AS (
      SELECT *, "clientId" AS client_id, "startAt" AS start_at, amount AS quote_total
      FROM json_to_recordset(${json(orders)}) AS given (
        "clientId" uuid, address text, "startAt" timestamptz, service text, amount bigint,
        stage stage, historical boolean)
    ), keyed AS (
      SELECT *, ${orderKey} AS key, row_number() OVER (PARTITION BY ${orderKey}) AS nth FROM given
    ), held AS (
      SELECT key, count(DISTINCT id) AS copies
      FROM jobs, LATERAL (VALUES (import_key), (${orderKey})) AS keys (key)
      WHERE company_id = ${company.id}
      GROUP BY key
    )
    INSERT INTO jobs (company_id, client_id, address, lines, quote_total, start_at, end_at, stage,
      source, historical, import_key, created_at, updated_at)
    SELECT ${company.id}, client_id, address,
      jsonb_build_array(jsonb_build_object(
        'serviceId', NULL, 'name', service, 'price', amount, 'durationMin', ${minutes})),
      quote_total, start_at, start_at + make_interval(mins => ${minutes}), stage,
      'import', historical, key, ${now}, ${now}
    FROM keyed
    WHERE nth > coalesce(((SELECT jsonb_object_agg(key, copies) FROM held WHERE key IS NOT NULL) -> key::text)::int, 0)`.execute(
    db,
  );
  return Number(numAffectedRows);
}
