import type { InferResult } from 'kysely';
import { inserterOf } from './inserter';
import type { Tenant } from './query';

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

export const insert = inserterOf('voiceNotes');
