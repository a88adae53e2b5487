import { getOwnInvoice, listOwnInvoices } from '../services/invoice.service';
import { reportPayment } from '../services/payment.service';
import { signedLink } from '../utils/signing';
import type { Controller } from './controller';

export const list: Controller<'listOwnInvoices'> = listOwnInvoices;

export const get: Controller<'getOwnInvoice'> = async (ctx, { id }) => ({
  ...(await getOwnInvoice(ctx, id)),
  paymentUrl: ctx.company.paymentUrl,
  paymentInstructions: ctx.company.paymentInstructions,
  pdfUrl: signedLink(ctx, 'getInvoicePdf', { id }),
});

export const report: Controller<'reportPayment'> = (ctx, { id }) => reportPayment(ctx, id);
