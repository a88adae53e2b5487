import {
  amountOfLine,
  invoiceTitle,
  showDay,
  showMoney,
  showQuantity,
  showTotals,
  type Invoice,
} from '@dormer/domain';
import type { CompanyContext } from '../context';
import type { Letter } from './letter';

const viewButton = ({ id }: Invoice, label = 'View invoice') => ({
  label,
  path: `/invoices/${id}`,
});

/** An invoice in a mail: its lines, its totals and how to pay. */
function statement({ company }: CompanyContext, invoice: Invoice) {
  const { currency, paymentInstructions } = company;
  const lines = invoice.lines.map((line) => ({
    label: [line.label, showQuantity(line, currency)].filter(Boolean).join(', '),
    value: showMoney(amountOfLine(line), currency),
  }));
  return {
    to: invoice.clientEmail,
    rows: [...lines, ...showTotals(invoice, currency)],
    button: viewButton(invoice, 'View and pay'),
    footnote: paymentInstructions ?? undefined,
  };
}

export function invoiceLetter(ctx: CompanyContext, invoice: Invoice): Letter {
  const { name, address } = invoice.billedTo;
  const total = showMoney(invoice.total, ctx.company.currency);
  const isPaid = invoice.state === 'paid';
  const standing = isPaid
    ? 'It is paid in full. Thank you.'
    : `${total} ${invoice.state === 'overdue' ? 'was' : 'is'} due on ${showDay(invoice.dueAt)}.`;
  return {
    ...statement(ctx, invoice),
    ...(isPaid && { button: viewButton(invoice), footnote: undefined }),
    subject: `${invoiceTitle(invoice)} from ${ctx.company.name}`,
    heading: invoiceTitle(invoice),
    paragraphs: [`Hello ${name},`, `Your invoice for ${address} is attached. ${standing}`],
  };
}

export function reminderLetter(ctx: CompanyContext, invoice: Invoice): Letter {
  const { name, address } = invoice.billedTo;
  const total = showMoney(invoice.total, ctx.company.currency);
  const isLate = invoice.state === 'overdue';
  const heading = `${invoiceTitle(invoice)} is ${isLate ? 'overdue' : 'due today'}`;
  return {
    ...statement(ctx, invoice),
    subject: `Reminder: ${heading}`,
    heading,
    paragraphs: [
      `Hello ${name},`,
      `This is a reminder that ${total} for ${address} ${isLate ? 'was due on' : 'is due today,'} ${showDay(invoice.dueAt)}.`,
      invoice.paymentReportedAt
        ? 'Thank you for telling us that you have paid. We have not confirmed the payment yet.'
        : 'If you have already paid, thank you. Open the invoice and press “I’ve paid” to let us know.',
    ],
  };
}

export function receiptLetter(
  ctx: CompanyContext,
  invoice: Invoice,
  { opensDownloads }: { opensDownloads: boolean },
): Letter {
  const { name, address } = invoice.billedTo;
  const total = showMoney(invoice.total, ctx.company.currency);
  const { to, rows } = statement(ctx, invoice);
  return {
    to,
    rows,
    subject: `Receipt for ${invoice.number} from ${ctx.company.name}`,
    heading: 'Thank you for your payment',
    paragraphs: [
      `Hello ${name},`,
      `We have received ${total} for ${address}. The paid invoice is attached.`,
      ...(opensDownloads ? ['Your downloads are now open.'] : []),
    ],
    button: opensDownloads
      ? { label: 'Open the gallery', path: `/jobs/${invoice.jobId}` }
      : viewButton(invoice),
  };
}

export function voidLetter(ctx: CompanyContext, invoice: Invoice): Letter {
  const { name, address } = invoice.billedTo;
  const total = showMoney(invoice.total, ctx.company.currency);
  return {
    to: invoice.clientEmail,
    subject: `${invoiceTitle(invoice)} from ${ctx.company.name} is void`,
    heading: `${invoiceTitle(invoice)} is void`,
    paragraphs: [
      `Hello ${name},`,
      `We have cancelled this invoice of ${total} for ${address}. You do not need to pay it.`,
    ],
    button: viewButton(invoice),
  };
}
