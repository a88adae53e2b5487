import * as invoice from '../controllers/invoice.controller';
import { route } from './route';

export const invoiceRoutes = [
  route('listInvoices', invoice.list),
  route('getInvoice', invoice.get),
  route('getInvoicePdf', invoice.pdf, { name: 'invoice pdf', max: 30, minutes: 1 }),
  route('createInvoice', invoice.create),
  route('updateInvoice', invoice.update),
  route('sendInvoice', invoice.send),
  route('resendInvoice', invoice.resend, { name: 'resend invoice', max: 120, minutes: 60 }),
  route('markInvoicePaid', invoice.markPaid),
  route('markInvoiceUnpaid', invoice.markUnpaid),
  route('voidInvoice', invoice.markVoid),
];
