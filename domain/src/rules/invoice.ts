import type { Problem } from '../api/refusal';
import type { Invoice, InvoiceLine, InvoiceState } from '../schemas/invoice.schema';
import type { JobLine } from '../schemas/job.schema';
import { addDays } from './instants';
import { showMoney, sum } from './money';

export const PAYMENT_TERM_DAYS = 14;

export const INVOICE_STATE_LABELS: Record<InvoiceState, string> = {
  draft: 'Draft',
  sent: 'Sent',
  overdue: 'Overdue',
  paid: 'Paid',
  void: 'Void',
};

export type InvoiceTotals = Pick<Invoice, 'subtotal' | 'taxPercent' | 'tax' | 'total'>;

export const amountOfLine = ({ qty, unit }: InvoiceLine): number => qty * unit;

export const subtotalOf = (lines: InvoiceLine[]): number => sum(lines.map(amountOfLine));

/** Tax is applied once, to the subtotal, and rounded half up. */
export function invoiceTotals(lines: InvoiceLine[], taxPercent: number): InvoiceTotals {
  const subtotal = subtotalOf(lines);
  const thousandthsOfPercent = BigInt(Math.round(taxPercent * 1000));
  const tax = Number((BigInt(subtotal) * thousandthsOfPercent + 50_000n) / 100_000n);
  return { subtotal, taxPercent, tax, total: subtotal + tax };
}

/** The foot of an invoice, in the same words on every screen, e-mail and PDF. */
export function showTotals({ subtotal, taxPercent, tax, total }: InvoiceTotals, currency: string) {
  const row = (label: string, amount: number, strong = false) => ({
    label,
    value: showMoney(amount, currency),
    strong,
  });
  return [
    ...(taxPercent > 0 ? [row('Subtotal', subtotal), row(`Tax (${taxPercent}%)`, tax)] : []),
    row('Total', total, true),
  ];
}

/** "3 × $149.00", for a line of more than one. */
export const showQuantity = ({ qty, unit }: InvoiceLine, currency: string) =>
  qty > 1 ? `${qty} × ${showMoney(unit, currency)}` : undefined;

export const invoiceLinesFor = (job: { lines: JobLine[] }): InvoiceLine[] =>
  job.lines.map(({ name, price }) => ({ label: name, qty: 1, unit: price }));

export const invoiceNumber = (serial: number) => `INV-${String(serial).padStart(4, '0')}`;

export const invoiceTitle = ({ number }: Pick<Invoice, 'number'>) =>
  number ? `Invoice ${number}` : 'Draft invoice';

export const usualDueDay = (today: string) => addDays(today, PAYMENT_TERM_DAYS);

export const isUnpaid = ({ state }: Pick<Invoice, 'state'>) =>
  state === 'sent' || state === 'overdue';

/** An invoice becomes overdue by the clock, with nothing having to run. */
export const invoiceStateOn = (
  { state, dueAt }: Pick<Invoice, 'state' | 'dueAt'>,
  today: string,
): InvoiceState => (state === 'sent' && dueAt < today ? 'overdue' : state);

const ALLOWED_FROM = {
  changed: ['draft'],
  sent: ['draft'],
  'sent again': ['sent', 'overdue', 'paid'],
  'marked paid': ['sent', 'overdue'],
  'marked unpaid': ['paid'],
  voided: ['draft', 'sent', 'overdue'],
} satisfies Record<string, InvoiceState[]>;
export type InvoiceStep = keyof typeof ALLOWED_FROM;

const OBSTACLES: Record<InvoiceState, { code: string; reason: string }> = {
  draft: { code: 'INVOICE_NOT_SENT', reason: 'is still a draft' },
  sent: { code: 'INVOICE_SENT', reason: 'is already with the client' },
  overdue: { code: 'INVOICE_SENT', reason: 'is already with the client' },
  paid: { code: 'INVOICE_PAID', reason: 'is already paid' },
  void: { code: 'INVOICE_VOID', reason: 'is void' },
};

export const invoiceCanBe = (step: InvoiceStep, { state }: Pick<Invoice, 'state'>) =>
  ALLOWED_FROM[step].some((allowed) => allowed === state);

export function invoiceProblem(
  step: InvoiceStep,
  invoice: Pick<Invoice, 'state'>,
): Problem | undefined {
  if (invoiceCanBe(step, invoice)) return undefined;
  const { code, reason } = OBSTACLES[invoice.state];
  return { code, message: `This invoice ${reason}, so it cannot be ${step}.` };
}
