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

/** What every mail about an invoice carries: its lines, its totals and how to pay. */
function statement({ company }: CompanyContext, invoice: Invoice) {
  const { currency, paymentInstructions } = company;
  const lines = invoice.lines.map((line) => ({
    label: [line.label, showQuantity(line, currency)].filter(Boolean).join(', '),
    value: showMoney(amountOfLine(line), currency),
  }));
  return {
    to: invoice.clientEmail,
    rows: [...lines, ...showTotals(invoice, currency)],
    button: { label: 'View and pay', path: `/invoices/${invoice.id}` },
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
  const letter = statement(ctx, invoice);
  return {
    ...letter,
    ...(isPaid && { button: { ...letter.button, label: 'View invoice' }, footnote: undefined }),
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
