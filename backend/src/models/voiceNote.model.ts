import type { InferResult, Insertable } from 'kysely';
import type { Tenant } from './query';
import type { DB } from './tables';

const ofCompany = ({ db, company }: Tenant) =>
  db
    .selectFrom('voiceNotes')
    .innerJoin('members', 'members.id', 'voiceNotes.memberId')
    .selectAll('voiceNotes')
    .select('members.name as memberName')
    .where('voiceNotes.companyId', '=', company.id);

export type VoiceNoteRow = InferResult<ReturnType<typeof ofCompany>>[number];

export const find = (tenant: Tenant, id: string) =>
  ofCompany(tenant).where('voiceNotes.id', '=', id).executeTakeFirst();

export const listForJob = (tenant: Tenant, jobId: string) =>
  ofCompany(tenant)
    .where('jobId', '=', jobId)
    .orderBy('voiceNotes.createdAt')
    .orderBy('voiceNotes.position')
    .execute();

export const insert = (
  { db, company }: Tenant,
  values: Omit<Insertable<DB['voiceNotes']>, 'companyId'>,
) =>
  db
    .insertInto('voiceNotes')
    .values({ ...values, companyId: company.id })
    .returningAll()
    .executeTakeFirstOrThrow();
