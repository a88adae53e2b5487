import * as z from 'zod';
import {
  dayOrInstant,
  id,
  instant,
  latitude,
  longitude,
  optionalText,
  queryFlag,
  requiredText,
  text,
  timestamp,
  wholeNumber,
} from './common.schema';
import { MAX_JOB_MINUTES, serviceIds, sqft } from './service.schema';

export const PIPELINE_STAGES = ['pending', 'shot', 'edited', 'invoiced', 'delivered'] as const;

export const stage = z.enum([...PIPELINE_STAGES, 'cancelled']);
export type Stage = z.infer<typeof stage>;

const jobSource = z.enum(['team', 'portal', 'assistant', 'import']);

/** A service as it was sold. An imported order's line has no `serviceId`. */
export const jobLine = z.object({
  serviceId: id.nullable(),
  name: z.string(),
  price: z.int(),
  durationMin: z.int(),
});
export type JobLine = z.infer<typeof jobLine>;

export const jobDraft = z.object({
  clientId: z.guid('Choose a client'),
  address: requiredText(300, 'Enter the property’s address'),
  accessNotes: optionalText(2000),
  sqft: sqft.nullish(),
  serviceIds,
  startAt: instant,
  durationMin: wholeNumber(5, MAX_JOB_MINUTES).optional(),
  photographerId: id.nullish(),
  lat: latitude.nullish(),
  lng: longitude.nullish(),
  holdDownloads: z.boolean().nullish(),
});
export type JobDraft = z.infer<typeof jobDraft>;

/** Access notes and prices are left out for a member who may not see them. */
export const job = z.object({
  id,
  companyId: id,
  clientId: id,
  clientName: z.string(),
  address: z.string(),
  accessNotes: z.string().nullish(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  sqft: z.int().nullable(),
  serviceIds: z.array(id),
  lines: z.array(jobLine.partial({ price: true })),
  quoteTotal: z.int().optional(),
  startAt: timestamp,
  durationMin: z.int(),
  photographerId: id.nullable(),
  photographerName: z.string().nullable(),
  stage,
  source: jobSource,
  historical: z.boolean(),
  holdDownloads: z.boolean().nullable(),
  updatedAt: timestamp,
});
export type Job = z.infer<typeof job>;

export const stageEvent = z.object({
  id,
  jobId: id,
  from: stage,
  to: stage,
  byMemberId: id.nullable(),
  byName: z.string().nullable(),
  at: timestamp,
});

export const jobFilter = z.object({
  q: text(200).optional(),
  from: dayOrInstant.optional(),
  /** A day is included, and an instant is not. */
  to: dayOrInstant.optional(),
  clientId: id.optional(),
  /** The job's photographer, or the editor of one of its tasks. */
  memberId: id.optional(),
  /** Whether imported past orders are included. */
  history: queryFlag.optional(),
});
export type JobFilter = z.infer<typeof jobFilter>;
