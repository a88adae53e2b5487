import * as z from 'zod';
import { OWNERS, SHOOTERS, TEAM, type ContractTable } from '../api/contract';
import { client } from '../schemas/client.schema';
import { byId, id, instant, pageOf, paging, point } from '../schemas/common.schema';
import { invoice } from '../schemas/invoice.schema';
import {
  job,
  jobDraft,
  jobFilter,
  PIPELINE_STAGES,
  stage,
  stageEvent,
} from '../schemas/job.schema';
import { mediaFile } from '../schemas/media.schema';
import { reelScript } from '../schemas/reelScript.schema';
import { editTask } from '../schemas/task.schema';
import { voiceNote } from '../schemas/voiceNote.schema';

const jobDetail = job.extend({
  client,
  stageEvents: z.array(stageEvent),
  /** On a cancelled job: the furthest stage that it can be restored to, if its time is free. */
  restoreTo: stage.optional(),
  voiceNotes: z.array(voiceNote),
  reelScripts: z.array(reelScript),
  editTasks: z.array(editTask),
  files: z.array(mediaFile),
  /** For owners only. */
  invoice: invoice.nullish(),
});
export type JobDetail = z.infer<typeof jobDetail>;

export const jobContracts = {
  getPipeline: {
    method: 'GET',
    path: '/pipeline',
    summary: 'Each stage’s count and first page. `GET /jobs` continues a column',
    access: TEAM,
    input: jobFilter.extend({ limit: paging.limit }),
    output: z.object({
      columns: z.array(pageOf(job).extend({ stage: z.enum(PIPELINE_STAGES), count: z.int() })),
    }),
    topics: ['job', 'client', 'member', 'company'],
  },
  listJobs: {
    method: 'GET',
    path: '/jobs',
    summary: 'Jobs, with imported history unless `history` is false',
    access: TEAM,
    input: jobFilter.extend({ stage: stage.optional(), ...paging }),
    output: pageOf(job),
    topics: ['job', 'client', 'member', 'company'],
  },
  createJob: {
    method: 'POST',
    path: '/jobs',
    summary: 'Book a job, as pending',
    access: OWNERS,
    input: jobDraft,
    output: job,
    topics: ['job'],
  },
  getJob: {
    method: 'GET',
    path: '/jobs/:id',
    summary: 'A job with everything on it',
    access: TEAM,
    input: byId,
    output: jobDetail,
    topics: [
      'job',
      'client',
      'member',
      'task',
      'file',
      'voice_note',
      'reel_script',
      'invoice',
      'company',
    ],
  },
  updateJob: {
    method: 'PATCH',
    path: '/jobs/:id',
    summary:
      'Change a job, if it has not changed since `updatedAt`. A new address without `lat` and `lng` clears the pin',
    access: OWNERS,
    input: jobDraft.partial().extend({ id, updatedAt: instant }),
    output: job,
    topics: ['job'],
  },
  setJobPin: {
    method: 'PUT',
    path: '/jobs/:id/pin',
    summary: 'Set or clear a job’s coordinates, as an owner or its photographer',
    access: SHOOTERS,
    input: byId.extend({ pin: point.nullable() }),
    output: job,
    topics: ['job'],
  },
  moveJob: {
    method: 'POST',
    path: '/jobs/:id/stage',
    summary: 'Move, cancel or restore a job, if it has not changed since `updatedAt`',
    access: TEAM,
    input: byId.extend({ to: stage, updatedAt: instant }),
    output: job,
    topics: ['job'],
  },
} as const satisfies ContractTable;
