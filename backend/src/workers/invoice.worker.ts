import { mailInvoice, mailInvoiceWork } from '../services/invoiceMail.service';
import { sendInvoiceReminders } from '../services/invoiceReminder.service';
import { onSchedule, onWork } from './worker';

export const invoiceWorkers = [
  onWork(mailInvoiceWork, mailInvoice),
  onSchedule('send_invoice_reminders', '*/15 * * * *', sendInvoiceReminders),
];
