import { fileOutput, OWNERS, type ContractTable } from '../api/contract';
import { byId, id, pageOf, paging } from '../schemas/common.schema';
import {
  clientNotice,
  invoice,
  invoiceDetail,
  invoiceDraft,
  invoiceFilter,
  payment,
} from '../schemas/invoice.schema';

// A draft follows its job, the job's client and the company's tax.
const reading = {
  method: 'GET',
  access: OWNERS,
  topics: ['invoice', 'job', 'client', 'company'],
} as const;

const step = {
  method: 'POST',
  access: OWNERS,
  input: byId,
  output: invoice,
  topics: ['invoice'],
} as const;

export const invoiceContracts = {
  listInvoices: {
    ...reading,
    path: '/invoices',
    summary: 'Invoices, newest first',
    input: invoiceFilter.extend(paging),
    output: pageOf(invoice),
  },
  getInvoice: {
    ...reading,
    path: '/invoices/:id',
    summary: 'An invoice with its reminder log and the address of its PDF',
    input: byId,
    output: invoiceDetail,
  },
  getInvoicePdf: {
    method: 'GET',
    path: '/invoices/:id/pdf',
    summary: 'An invoice as a PDF',
    access: 'link',
    input: byId,
    output: fileOutput,
  },
  createInvoice: {
    ...step,
    path: '/jobs/:id/invoices',
    summary: 'Draft a job’s invoice, by default from its services',
    input: invoiceDraft.partial().extend({ id }),
  },
  updateInvoice: {
    ...step,
    method: 'PATCH',
    path: '/invoices/:id',
    summary: 'Change a draft',
    input: invoiceDraft.partial().extend({ id }),
  },
  sendInvoice: {
    ...step,
    path: '/invoices/:id/send',
    summary: 'Number a draft, freeze it and mail it to the client',
  },
  resendInvoice: {
    ...step,
    path: '/invoices/:id/resend',
    summary: 'Mail an invoice again, to the client’s present address',
  },
  markInvoicePaid: {
    ...step,
    path: '/invoices/:id/mark-paid',
    summary:
      'Record a payment. `paidAt` is an instant or a day in the company’s time zone. `tellClient` mails a receipt',
    input: payment.extend({ id }),
    afterTrial: true,
  },
  markInvoiceUnpaid: {
    ...step,
    path: '/invoices/:id/mark-unpaid',
    summary: 'Take back a payment that was recorded by mistake',
    afterTrial: true,
  },
  voidInvoice: {
    ...step,
    path: '/invoices/:id/void',
    summary:
      'Void a draft or an unpaid invoice, so that its job can have another. `tellClient` mails a notice if it was sent',
    input: clientNotice.extend({ id }),
    afterTrial: true,
  },
} as const satisfies ContractTable;
