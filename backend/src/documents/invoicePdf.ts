import {
  amountOfLine,
  dayOf,
  INVOICE_STATE_LABELS,
  invoiceTitle,
  readableOn,
  showDay,
  showMoney,
  showTotals,
  type Invoice,
} from '@dormer/domain';
import type { CompanyContext } from '../context';
import { portalUrl } from '../utils/addresses';
import { openPaper, type Cell, type Paper } from './paper';

const LEFT = { x: 0, width: 290 };
const RIGHT = { x: 310, width: 194, align: 'right' } as const;
const TOTAL_LABEL = { x: 230, width: 110, align: 'right' } as const;
const TOTAL_VALUE = { x: 344, width: 160, align: 'right' } as const;

const caption = (text: string) => ({ text, size: 9, muted: true });

const tableRow = (label: string, qty: string, unit: string, amount: string): Cell[] => [
  { text: label, x: 0, width: 240 },
  { text: qty, x: 244, width: 40, align: 'right' },
  { text: unit, x: 288, width: 106, align: 'right' },
  { text: amount, x: 398, width: 106, align: 'right' },
];

const isSettled = ({ state }: Invoice) => state === 'paid' || state === 'void';
const stacked = (...lines: (string | null | false)[]) => lines.filter(Boolean).join('\n');

function drawHeading(paper: Paper, { company }: CompanyContext, invoice: Invoice) {
  const { billedTo, sentAt, paidAt } = invoice;
  const date = (at: string) => showDay(dayOf(at, company.timeZone));
  const color = readableOn('#ffffff', company.brandColor);
  const stamp = isSettled(invoice) && INVOICE_STATE_LABELS[invoice.state].toUpperCase();
  const dates = stacked(
    sentAt && `Issued ${date(sentAt)}`,
    `Due ${showDay(invoice.dueAt)}`,
    paidAt && `Paid ${date(paidAt)}`,
  );
  paper.row([
    { ...LEFT, text: company.name, size: 16, bold: true, color },
    { ...RIGHT, text: stacked(invoiceTitle(invoice), stamp), size: 16, bold: true },
  ]);
  paper.row([
    { ...LEFT, text: stacked(company.contactEmail, company.contactPhone), muted: true },
    { ...RIGHT, text: dates },
  ]);
  paper.skip(16);
  paper.row([
    { ...LEFT, ...caption('Billed to') },
    { ...RIGHT, ...caption('Property') },
  ]);
  paper.row([
    { ...LEFT, text: stacked(billedTo.name, billedTo.brokerage) },
    { ...RIGHT, text: billedTo.address },
  ]);
  paper.skip(20);
}

function drawTable(paper: Paper, { company: { currency } }: CompanyContext, invoice: Invoice) {
  const money = (amount: number) => showMoney(amount, currency);
  paper.table(
    tableRow('Description', 'Qty', 'Price', 'Amount').map((cell) => ({ ...cell, bold: true })),
    invoice.lines.map((line) =>
      tableRow(line.label, String(line.qty), money(line.unit), money(amountOfLine(line))),
    ),
  );
  paper.together(
    showTotals(invoice, currency).map(({ label, value, strong }) => {
      const look = strong ? { bold: true, size: 12 } : {};
      return [
        { ...TOTAL_LABEL, ...look, text: label },
        { ...TOTAL_VALUE, ...look, text: value },
      ];
    }),
  );
}

function drawHowToPay(paper: Paper, ctx: CompanyContext, invoice: Invoice) {
  const { paymentUrl, paymentInstructions } = ctx.company;
  const online = `${portalUrl(ctx)}/invoices/${invoice.id}`;
  const cells: Cell[] = [
    { text: 'How to pay', bold: true },
    ...(paymentInstructions ? [{ text: paymentInstructions }] : []),
    ...(paymentUrl ? [{ text: `Pay at ${paymentUrl}`, link: paymentUrl }] : []),
    { ...caption(`View and pay online: ${online}`), link: online },
  ];
  paper.skip(20);
  paper.together(cells.map((cell) => [cell]));
}

export async function drawInvoice(ctx: CompanyContext, invoice: Invoice, logo?: Buffer) {
  const paper = await openPaper(invoiceTitle(invoice), ctx.company.name);
  if (logo) paper.logo(logo);
  drawHeading(paper, ctx, invoice);
  drawTable(paper, ctx, invoice);
  if (!isSettled(invoice)) drawHowToPay(paper, ctx, invoice);
  return paper.finish();
}
