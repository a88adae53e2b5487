import { Readable } from 'node:stream';
import { getInvoice, listInvoices } from '../services/invoice.service';
import { invoiceFile } from '../services/invoiceMail.service';
import { listReminders } from '../services/invoiceReminder.service';
import {
  createInvoice,
  resendInvoice,
  sendInvoice,
  updateInvoice,
  voidInvoice,
} from '../services/invoicing.service';
import { markInvoicePaid, markInvoiceUnpaid } from '../services/payment.service';
import { signedLink } from '../utils/signing';
import type { Controller } from './controller';

export const list: Controller<'listInvoices'> = listInvoices;

export const get: Controller<'getInvoice'> = async (ctx, { id }) => ({
  ...(await getInvoice(ctx, id)),
  reminders: await listReminders(ctx, id),
  pdfUrl: signedLink(ctx, 'getInvoicePdf', { id }),
});

export const pdf: Controller<'getInvoicePdf'> = async (ctx, { id }) => {
  const { filename, contentType, content } = await invoiceFile(ctx, await getInvoice(ctx, id));
  return {
    contentType,
    downloadAs: filename,
    bytes: content.length,
    open: () => Readable.from(content),
  };
};

export const create: Controller<'createInvoice'> = createInvoice;

export const update: Controller<'updateInvoice'> = updateInvoice;

export const send: Controller<'sendInvoice'> = (ctx, { id }) => sendInvoice(ctx, id);

export const resend: Controller<'resendInvoice'> = (ctx, { id }) => resendInvoice(ctx, id);

export const markPaid: Controller<'markInvoicePaid'> = markInvoicePaid;

export const markUnpaid: Controller<'markInvoiceUnpaid'> = (ctx, { id }) =>
  markInvoiceUnpaid(ctx, id);

export const markVoid: Controller<'voidInvoice'> = (ctx, { id, ...notice }) =>
  voidInvoice(ctx, id, notice);
