import * as z from 'zod';
import { fileOutput, OWNERS, type ContractTable } from '../api/contract';
import { byId, id } from '../schemas/common.schema';
import { importChoices, importPreview, importResult } from '../schemas/import.schema';

export const importContracts = {
  startImport: {
    method: 'POST',
    path: '/imports',
    summary: 'Read an uploaded CSV, TSV or .xlsx file, and guess what its columns hold',
    access: OWNERS,
    input: z.object({ fileKey: id }),
    output: importPreview.extend({
      importId: id,
      fileName: z.string(),
      /** Which sheet was read, if the workbook has several. */
      sheetName: z.string().optional(),
      columns: z.array(z.string()),
      /** A few of each column's values. */
      samples: z.array(z.array(z.string())),
    }),
    notAtomic: true,
    replyKeptDays: 1,
  },
  previewImport: {
    method: 'POST',
    path: '/imports/:id/preview',
    summary: 'What an import would do with another mapping, or with its questions answered',
    access: OWNERS,
    input: importChoices.extend({ id }),
    output: importPreview,
    notAtomic: true,
    replyKeptDays: 1,
  },
  commitImport: {
    method: 'POST',
    path: '/imports/:id/commit',
    summary: 'Import the valid rows, all or none. Refused while a question is open',
    access: OWNERS,
    input: importChoices.extend({ id }),
    output: importResult,
    topics: ['client', 'job'],
    replyKeptDays: 1,
  },
  downloadRejectedRows: {
    method: 'GET',
    path: '/imports/:id/rejected',
    summary: 'The rows that an import rejected, with their reasons, as CSV',
    access: 'link',
    input: byId,
    output: fileOutput,
  },
} as const satisfies ContractTable;
