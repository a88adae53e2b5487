import * as z from 'zod';
import { fileOutput, noInput, OWNERS, type ContractTable } from '../api/contract';
import { pageOf } from '../schemas/common.schema';

export const EXPORT_KINDS = ['clients', 'jobs', 'invoices'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

const kind = z.enum(EXPORT_KINDS);

export const exportContracts = {
  listExports: {
    method: 'GET',
    path: '/exports',
    summary: 'What can be exported, each with its count of rows and a signed address',
    access: OWNERS,
    input: noInput,
    output: pageOf(z.object({ kind, count: z.int(), url: z.string() })),
    topics: ['client', 'job', 'invoice'],
  },
  downloadExport: {
    method: 'GET',
    path: '/exports/:kind',
    summary: 'All clients, jobs or invoices, as CSV',
    access: 'link',
    input: z.object({ kind }),
    output: fileOutput,
  },
} as const satisfies ContractTable;
