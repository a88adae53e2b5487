import * as z from 'zod';
import { noOutput, type ContractTable } from '../api/contract';
import { bookingDraft, openDays } from '../schemas/booking.schema';
import { day, id, instant, pageOf, paging } from '../schemas/common.schema';
import { onPortal } from '../schemas/company.schema';
import { portalJob, portalJobCard } from '../schemas/portalJob.schema';

export const portalJobContracts = {
  listOwnJobs: {
    method: 'GET',
    path: '/portal/:slug/jobs',
    summary: 'The client’s own jobs',
    access: 'client',
    input: onPortal.extend({ when: z.enum(['upcoming', 'past']).optional(), ...paging }),
    output: pageOf(portalJobCard),
  },
  listDaysToMoveTo: {
    method: 'GET',
    path: '/portal/:slug/jobs/:id/days',
    summary: 'The days and slots that a job could move to, in the four weeks from `from`',
    access: 'client',
    input: onPortal.extend({ id, from: day }),
    output: openDays,
  },
  rescheduleOwnJob: {
    method: 'POST',
    path: '/portal/:slug/jobs/:id/reschedule',
    summary: 'Move a shoot to another slot, up to the company’s cut-off',
    access: 'client',
    input: onPortal.extend({ id, startAt: instant }),
    output: portalJob,
  },
  cancelOwnJob: {
    method: 'POST',
    path: '/portal/:slug/jobs/:id/cancel',
    summary: 'Cancel a shoot, up to the company’s cut-off',
    access: 'client',
    input: onPortal.extend({ id }),
    output: portalJob,
  },
  setOwnAccessNotes: {
    method: 'PUT',
    path: '/portal/:slug/jobs/:id/access-notes',
    summary: 'Replace what the client wrote in a pending job’s access notes. The team’s words stay',
    access: 'client',
    input: onPortal.extend({ id, accessNotes: bookingDraft.shape.accessNotes.unwrap() }),
    output: noOutput,
  },
} as const satisfies ContractTable;
