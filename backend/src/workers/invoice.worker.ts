import { mailClosing, mailClosingWork } from '../services/invoiceClosing.service';
import { mailInvoice, mailInvoiceWork } from '../services/invoiceMail.service';
import { sendInvoiceReminders } from '../services/invoiceReminder.service';
import { onCompanyWork, onSchedule } from './worker';

export const invoiceWorkers = [
  onCompanyWork(mailInvoiceWork, (ctx, { id }) => mailInvoice(ctx, id)),
  onCompanyWork(mailClosingWork, (ctx, { id, state }) => mailClosing(ctx, id, state)),
  onSchedule('send_invoice_reminders', '*/15 * * * *', sendInvoiceReminders),
];
