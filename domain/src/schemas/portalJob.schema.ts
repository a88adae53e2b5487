import * as z from 'zod';
import { timestamp } from './common.schema';
import { job, jobLine } from './job.schema';

const portalJobStatus = z.enum(['booked', 'editing', 'ready', 'completed', 'cancelled']);
export type PortalJobStatus = z.infer<typeof portalJobStatus>;

/** A job as its client sees it. */
export const portalJob = job
  .pick({
    id: true,
    companyId: true,
    clientId: true,
    clientName: true,
    address: true,
    lat: true,
    lng: true,
    sqft: true,
    serviceIds: true,
    startAt: true,
    durationMin: true,
    photographerId: true,
    photographerName: true,
    stage: true,
    source: true,
    updatedAt: true,
  })
  .extend({
    lines: z.array(jobLine),
    quoteTotal: z.int(),
    status: portalJobStatus,
    /** The last moment to reschedule or cancel online. Null when it is too late. */
    changeUntil: timestamp.nullable(),
  });
export type PortalJob = z.infer<typeof portalJob>;

export const portalJobCard = portalJob.extend({
  /** The gallery's cover at 1024 px, while any photo is published. */
  coverUrl: z.string().nullable(),
});
export type PortalJobCard = z.infer<typeof portalJobCard>;
