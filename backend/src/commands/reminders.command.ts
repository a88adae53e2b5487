import { plural } from '@dormer/domain';
import { sendInvoiceReminders } from '../services/invoiceReminder.service';
import type { Command } from './command';

export const remindersCommand: Command = {
  usage: 'reminders',
  async run(ctx) {
    const { sent, refused, failed } = await sendInvoiceReminders(ctx, { byOperator: true });
    const refusals = refused > 0 ? ` The mail server refused the address of ${refused} more.` : '';
    const report = `Sent ${plural(sent, 'reminder')}.${refusals}`;
    if (failed === 0) return report;
    throw new Error(`${report} ${failed} failed. Whatever is still due waits for the next run.`);
  },
};
