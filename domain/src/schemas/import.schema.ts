import * as z from 'zod';
import { timestamp } from './common.schema';
import { stage } from './job.schema';

export const MAX_IMPORT_ROWS = 5000;
export const MAX_IMPORT_COLUMNS = 300;
export const MAX_IMPORT_BYTES = 10 * 2 ** 20;

/** Only a workbook has numbers. They need no guess at a decimal mark. */
export type SheetCell = string | number;

export interface SheetRow {
  /** Its number as a spreadsheet shows it. */
  row: number;
  cells: SheetCell[];
}

/** A sheet without its titles, totals and empty rows. */
export interface SheetTable {
  headings: string[];
  rows: SheetRow[];
}

export const IMPORT_CLIENT_FIELDS = [
  'name',
  'firstName',
  'lastName',
  'email',
  'phone',
  'brokerage',
] as const;
export const IMPORT_ORDER_FIELDS = [
  'address',
  'addressPart',
  'date',
  'time',
  'service',
  'amount',
  'status',
  'cancelled',
] as const;
export const importField = z.enum([...IMPORT_CLIENT_FIELDS, ...IMPORT_ORDER_FIELDS, 'currency']);
export type ImportField = z.infer<typeof importField>;

/** What each column holds, in order. Null leaves a column out. */
const importMapping = z.array(importField.nullable()).max(MAX_IMPORT_COLUMNS);
export type ImportMapping = z.infer<typeof importMapping>;

/** An answer counts only where the file's own values leave its question open. */
export const importChoices = z.object({
  mapping: importMapping.optional(),
  dateOrder: z.enum(['dmy', 'mdy']).optional(),
  decimalMark: z.enum(['.', ',']).optional(),
});
export type ImportChoices = z.infer<typeof importChoices>;
export type DateOrder = NonNullable<ImportChoices['dateOrder']>;
export type DecimalMark = NonNullable<ImportChoices['decimalMark']>;

const importQuestion = z.object({
  /** The input that answers it. */
  name: z.enum(['dateOrder', 'decimalMark']),
  text: z.string(),
  options: z.array(z.object({ value: z.string(), label: z.string() })),
});
export type ImportQuestion = z.infer<typeof importQuestion>;

const importedClient = z.object({
  name: z.string(),
  email: z.string(),
  phone: z.string().nullish(),
  brokerage: z.string().nullish(),
});
export type ImportedClient = z.infer<typeof importedClient>;

const importedOrder = z.object({
  address: z.string(),
  startAt: timestamp,
  service: z.string(),
  amount: z.int(),
  stage,
  historical: z.boolean(),
});
export type ImportedOrder = z.infer<typeof importedOrder>;

const acceptedRow = z.object({
  row: z.int(),
  client: importedClient,
  order: importedOrder.optional(),
});
export type AcceptedRow = z.infer<typeof acceptedRow>;

const rejectedRow = z.object({ row: z.int(), reason: z.string() });
export type RejectedRow = z.infer<typeof rejectedRow>;

export const importPreview = z.object({
  mapping: importMapping,
  questions: z.array(importQuestion),
  /** The first rows that will be imported, as they will be stored. */
  preview: z.array(acceptedRow),
  acceptedCount: z.int(),
  clientCount: z.int(),
  orderCount: z.int(),
  rejected: z.array(rejectedRow),
});
export type ImportPreview = z.infer<typeof importPreview>;

export const importResult = z.object({
  clientsCreated: z.int(),
  /** Rows whose e-mail was already a client's, or an earlier row's. */
  clientsMerged: z.int(),
  ordersCreated: z.int(),
  /** Orders that were already here. */
  ordersSkipped: z.int(),
  rejected: z.array(rejectedRow),
  /** The rejected rows as a file to fix. */
  rejectedUrl: z.string().nullable(),
});
export type ImportResult = z.infer<typeof importResult>;
