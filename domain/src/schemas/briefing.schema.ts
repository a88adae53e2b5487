import * as z from 'zod';
import { day } from './common.schema';
import { invoiceTally } from './invoice.schema';
import { routeStop } from './schedule.schema';
import { editTask } from './task.schema';

const ownerNumbers = z.object({
  shoots: z.int(),
  unassignedShoots: z.int(),
  edits: z.object({ due: z.int(), overdue: z.int(), unassigned: z.int() }),
  paidYesterday: invoiceTally,
  overdue: invoiceTally,
  goal: z.int().nullable(),
  paidThisYear: z.int(),
  neededPerMonth: z.int().nullable(),
});
export type OwnerNumbers = z.infer<typeof ownerNumbers>;

export const briefing = z.object({
  day,
  /** The member's own shoots, in start order. */
  route: z.array(routeStop),
  /** The member's own open edits, soonest first. Today's include what is overdue. */
  edits: z.array(
    editTask.pick({ id: true, jobId: true, address: true, deadline: true, committedAt: true }),
  ),
  /** For owners only. */
  numbers: ownerNumbers.optional(),
});
export type Briefing = z.infer<typeof briefing>;
