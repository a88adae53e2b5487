import * as z from 'zod';
import type { ContractTable } from '../api/contract';
import { id, pageOf, paging } from '../schemas/common.schema';
import { company, onPortal } from '../schemas/company.schema';
import { clientInvoice } from '../schemas/invoice.schema';

export const portalInvoiceContracts = {
  listOwnInvoices: {
    method: 'GET',
    path: '/portal/:slug/invoices',
    summary: 'The invoices that the client has been sent, newest first',
    access: 'client',
    input: onPortal.extend(paging),
    output: pageOf(clientInvoice),
  },
  getOwnInvoice: {
    method: 'GET',
    path: '/portal/:slug/invoices/:id',
    summary: 'One of the client’s invoices, with its PDF and how to pay it',
    access: 'client',
    input: onPortal.extend({ id }),
    output: clientInvoice.extend({
      ...company.pick({ paymentUrl: true, paymentInstructions: true }).shape,
      pdfUrl: z.string(),
    }),
  },
  reportPayment: {
    method: 'POST',
    path: '/portal/:slug/invoices/:id/report-payment',
    summary: 'Tell the owners of a payment. The invoice stays unpaid until one of them marks it',
    access: 'client',
    input: onPortal.extend({ id }),
    output: clientInvoice,
    afterTrial: true,
  },
} as const satisfies ContractTable;
