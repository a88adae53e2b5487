import { sql, type Selectable } from 'kysely';
import { inserterOf } from './inserter';
import type { Connection, Tenant } from './query';
import type { DB } from './tables';

export type UploadRow = Selectable<DB['uploads']>;

interface Chunk {
  name: string;
  bytes: number;
}

const ofCompany = ({ db, company }: Tenant) =>
  db.selectFrom('uploads').selectAll().where('companyId', '=', company.id);

export const find = (tenant: Tenant, id: string) =>
  ofCompany(tenant).where('id', '=', id).executeTakeFirst();

export const findOwn = (tenant: Tenant, memberId: string, id: string) =>
  ofCompany(tenant).where('id', '=', id).where('memberId', '=', memberId).executeTakeFirst();

export const unclaimedOf = (tenant: Tenant, memberId: string) =>
  ofCompany(tenant)
    .clearSelect()
    .select(sql<number>`coalesce(sum(bytes), 0)`.as('bytes'))
    .where('memberId', '=', memberId)
    .where(sql<boolean>`NOT claimed`)
    .executeTakeFirstOrThrow();

export const insert = inserterOf('uploads');

/** Of several tries at the same offset, only the first to get here counts. */
export const appendChunk = (
  { db, company }: Tenant,
  upload: UploadRow,
  chunk: Chunk,
  now: string,
) =>
  db
    .updateTable('uploads')
    .set({
      received: upload.received + chunk.bytes,
      chunkNames: sql`array_append(chunk_names, ${chunk.name})`,
      chunkBytes: sql`array_append(chunk_bytes, ${chunk.bytes})`,
      touchedAt: now,
    })
    .where('companyId', '=', company.id)
    .where('id', '=', upload.id)
    .where('received', '=', upload.received)
    .returning('received')
    // Its bytes are not on the disk yet either, so the commit need not wait for the disk.
    .returning(sql`set_config('synchronous_commit', 'off', true)`.as('flush'))
    .executeTakeFirst();

export const claim = ({ db, company }: Tenant, id: string) =>
  db
    .updateTable('uploads')
    .set({ claimed: true })
    .where('companyId', '=', company.id)
    .where('id', '=', id)
    .where('claimed', '=', false)
    .returningAll()
    .executeTakeFirst();

export const remove = ({ db, company }: Tenant, id: string) =>
  db.deleteFrom('uploads').where('companyId', '=', company.id).where('id', '=', id).execute();

export const removeUnclaimed = ({ db }: Connection, touchedBefore: string) =>
  db
    .deleteFrom('uploads')
    .where('claimed', '=', false)
    .where('touchedAt', '<', touchedBefore)
    .returning(['id', 'companyId'])
    .execute();
