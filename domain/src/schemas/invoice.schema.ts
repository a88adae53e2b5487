import * as z from 'zod';
import { amountOfLine, subtotalOf } from '../rules/invoice';
import {
  day,
  dayOrInstant,
  id,
  MAX_AMOUNT,
  optionalText,
  requiredText,
  text,
  timestamp,
  wholeNumber,
} from './common.schema';

export const MAX_INVOICE_LINES = 100;

export const invoiceState = z.enum(['draft', 'sent', 'overdue', 'paid', 'void']);
export type InvoiceState = z.infer<typeof invoiceState>;

/** A number of invoices and what they add up to. */
export const invoiceTally = z.object({ count: z.int(), total: z.int() });
export type InvoiceTally = z.infer<typeof invoiceTally>;

/** A discount is a line whose `unit` is below zero. */
const invoiceLine = z.object({ label: z.string(), qty: z.int(), unit: z.int() });
export type InvoiceLine = z.infer<typeof invoiceLine>;

const lineDraft = z
  .object({
    label: requiredText(300, 'Say what this line is for'),
    qty: wholeNumber(1, 10_000),
    unit: z.int('Enter an amount'),
  })
  .refine((line) => Math.abs(amountOfLine(line)) <= MAX_AMOUNT, {
    path: ['unit'],
    error: 'That amount is too large',
  });

export const invoiceDraft = z.object({
  /** Null is the usual term, from the day of sending. */
  dueAt: day.nullable(),
  lines: z
    .array(lineDraft)
    .min(1, 'Add at least one line')
    .max(MAX_INVOICE_LINES, `Use at most ${MAX_INVOICE_LINES} lines`)
    .refine((lines) => subtotalOf(lines) >= 0, 'Discounts cannot be more than the charges')
    .refine((lines) => subtotalOf(lines) <= MAX_AMOUNT, 'That total is too large'),
});

export const clientNotice = z.object({ tellClient: z.boolean().optional() });

export const payment = clientNotice.extend({
  paymentRef: optionalText(200),
  /** The default is now. */
  paidAt: dayOrInstant.optional(),
});

export const invoiceFilter = z.object({
  state: invoiceState.optional(),
  clientId: id.optional(),
  q: text(200).optional(),
});
export type InvoiceFilter = z.infer<typeof invoiceFilter>;

/** The client, and the property that was shot. */
const billedTo = z.object({
  name: z.string(),
  brokerage: z.string().nullable(),
  address: z.string(),
});
export type BilledTo = z.infer<typeof billedTo>;

/** What is printed on an invoice, which is all that its client sees of it. */
export const clientInvoice = z.object({
  id,
  jobId: id,
  clientId: id,
  /** Given when it is sent. */
  number: z.string().nullable(),
  state: invoiceState,
  billedTo,
  lines: z.array(invoiceLine),
  subtotal: z.int(),
  taxPercent: z.number(),
  tax: z.int(),
  total: z.int(),
  dueAt: z.iso.date(),
  sentAt: timestamp.nullable(),
  paidAt: timestamp.nullable(),
  /** When the client pressed "I've paid". */
  paymentReportedAt: timestamp.nullable(),
});
export type ClientInvoice = z.infer<typeof clientInvoice>;

export const invoice = clientInvoice.extend({
  clientEmail: z.string(),
  dueAtChosen: z.boolean(),
  mailedAt: timestamp.nullable(),
  refusedEmail: z.string().nullable(),
  remindersSent: z.int(),
  lastReminderAt: timestamp.nullable(),
  nextReminderOn: z.iso.date().nullable(),
  paymentRef: z.string().nullable(),
});
export type Invoice = z.infer<typeof invoice>;

export const invoiceDetail = invoice.extend({
  pdfUrl: z.string(),
  reminders: z.array(z.object({ daysAfterDue: z.int(), email: z.string(), sentAt: timestamp })),
});
export type InvoiceDetail = z.infer<typeof invoiceDetail>;
