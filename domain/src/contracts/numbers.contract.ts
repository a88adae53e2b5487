import * as z from 'zod';
import { noInput, OWNERS, type ContractTable } from '../api/contract';
import { id } from '../schemas/common.schema';
import { invoiceTally } from '../schemas/invoice.schema';

const report = { method: 'GET', access: OWNERS, input: noInput } as const;

export const numbersContracts = {
  getGoal: {
    ...report,
    path: '/goal',
    summary: 'This year’s goal and the pace toward it',
    output: z.object({
      /** Null, like `neededPerMonth`, until a goal is set for this year. */
      goal: z.int().nullable(),
      paid: z.int(),
      monthsLeft: z.int(),
      neededPerMonth: z.int().nullable(),
      today: z.iso.date(),
      paidByDay: z.array(invoiceTally.extend({ day: z.iso.date() })),
    }),
    topics: ['invoice', 'company'],
  },
  getUnpaid: {
    ...report,
    path: '/numbers/unpaid',
    summary: 'What clients owe, in all and by age',
    output: z.object({
      outstanding: invoiceTally,
      overdue: invoiceTally,
      ages: z.array(invoiceTally.extend({ label: z.string() })),
    }),
    topics: ['invoice', 'company'],
  },
  getYearNumbers: {
    ...report,
    path: '/numbers/year',
    summary: 'This year’s best services and clients, and the time from shoot to delivery',
    output: z.object({
      services: z.array(invoiceTally.extend({ label: z.string() })),
      clients: z.array(invoiceTally.extend({ id, name: z.string() })),
      turnaround: z.object({
        jobs: z.int(),
        withinOneDay: z.int(),
        medianMinutes: z.int().nullable(),
      }),
    }),
    topics: ['invoice', 'job', 'client', 'company'],
  },
} as const satisfies ContractTable;
