import { plural } from '@dormer/domain';
import { sendInvoiceReminders } from '../services/invoiceReminder.service';
import type { Command } from './command';

export const remindersCommand: Command = {
  usage: 'reminders',
  async run(ctx) {
    const { sent, failed } = await sendInvoiceReminders(ctx, { atAnyHour: true });
    const report = `Sent ${plural(sent, 'reminder')}.`;
    if (failed === 0) return report;
    throw new Error(`${report} ${failed} failed. Whatever is still due waits for the next run.`);
  },
};
