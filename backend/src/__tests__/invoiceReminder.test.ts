import { draftInvoice, paidInvoice, sentInvoice } from '../../../test/support/invoices';
import type { Studio } from '../../../test/support/studio';
import { remindersCommand } from '../commands/reminders.command';
import { asCompany } from '../services/caller.service';
import { mailInvoice } from '../services/invoiceMail.service';
import { sendInvoiceReminders } from '../services/invoiceReminder.service';
import { testServer } from './support/server';

const server = testServer();
let studio: Studio;
beforeEach(async () => {
  // A run covers every company, so earlier tests' invoices are put out of its way.
  await server.ctx.db.updateTable('invoices').set({ nextReminderOn: null }).execute();
  studio = await server.studio();
});

const dueOn = (dueAt: string) => sentInvoice(studio, { dueAt });
const dueYesterday = (count: number) =>
  Promise.all(Array.from({ length: count }, () => dueOn('2027-05-31')));
const read = ({ id }) => studio.owner.call('getInvoice', { id });
const subjects = () => server.mail.to(studio.client.email, /Invoice/).map(({ subject }) => subject);
const runCommand = () => remindersCommand.run(server.ctx, []);

async function runAt(at: string) {
  server.setTime(at);
  return (await server.runScheduled('send_invoice_reminders')).sent;
}

test('acceptance 7: an invoice due yesterday is overdue, reminded once, and logged', async () => {
  const [invoice] = await dueYesterday(1);
  expect(await runCommand()).toBe('Sent 1 reminder.');
  expect(await read(invoice)).toMatchObject({
    state: 'overdue',
    remindersSent: 1,
    lastReminderAt: server.ctx.now(),
    reminders: [{ email: studio.client.email, sentAt: server.ctx.now() }],
  });
  expect(subjects()).toEqual(['Reminder: Invoice INV-0001 is overdue']);
});

test('96 runs on the due day send one e-mail', async () => {
  const invoice = await dueOn('2027-06-15');
  server.setTime('2027-06-14T23:45:00-04:00');
  for (let run = 0; run < 96; run++) {
    server.passMinutes(15);
    await runCommand();
  }
  expect(await read(invoice)).toMatchObject({ state: 'sent', remindersSent: 1 });
  expect(subjects()).toEqual(['Reminder: Invoice INV-0001 is due today']);
});

test('a first run a day late reminds then, at 3 and at 7 days, and never again', async () => {
  const invoice = await dueOn('2027-06-15');
  const days = [];
  for (let day = 16; day <= 30; day++) if (await runAt(`2027-06-${day}T14:00:00Z`)) days.push(day);
  expect(days).toEqual([16, 18, 22]);
  expect(await read(invoice)).toMatchObject({ state: 'overdue', remindersSent: 3 });
});

test('after days off, only the latest reminder goes', async () => {
  const invoice = await dueOn('2027-06-15');
  expect([await runAt('2027-06-25T14:00:00Z'), await runAt('2027-06-26T14:00:00Z')]).toEqual([
    1, 0,
  ]);
  expect((await read(invoice)).reminders).toMatchObject([{ daysAfterDue: 7 }]);
});

test('the scheduler keeps to the company’s day and hours', async () => {
  await studio.owner.call('updateCompany', { timeZone: 'Pacific/Kiritimati' });
  await dueOn('2027-06-15');
  const sent = [];
  for (const at of ['14T17:00', '15T07:59', '15T08:00', '18T18:00', '19T17:59']) {
    sent.push(await runAt(`2027-06-${at}:00+14:00`));
  }
  expect(sent).toEqual([0, 0, 1, 0, 1]);
});

test('runs at once share the work, and send nothing twice', async () => {
  await dueYesterday(6);
  await Promise.all([runCommand(), runCommand()]);
  expect(subjects()).toHaveLength(6);
  expect(new Set(subjects()).size).toBe(6);
});

test('while the mail server is down a run gives up early, and counts nothing', async () => {
  server.ctx.log.silent = true;
  const [invoice] = await dueYesterday(14);
  server.mail.setDown(true);
  expect((await sendInvoiceReminders(server.ctx)).failed).toBeLessThan(14);
  await expect(runCommand()).rejects.toThrow('Sent 0 reminders.');
  expect(await read(invoice)).toMatchObject({ state: 'overdue', remindersSent: 0, reminders: [] });

  server.mail.setDown(false);
  expect(await runCommand()).toBe('Sent 14 reminders.');
});

test('a bad address stops no other reminder, is reported once, and can be corrected', async () => {
  const [stuck] = await dueYesterday(10);
  server.mail.refuse(studio.client.email);
  const other = await server.studio();
  await sentInvoice(other, { dueAt: '2027-06-01' });

  expect(await sendInvoiceReminders(server.ctx)).toEqual({ sent: 1, refused: 10, failed: 0 });
  expect((await sendInvoiceReminders(server.ctx)).refused).toBe(0);
  expect(await runCommand()).toContain('refused the address of 10');
  expect(await read(stuck)).toMatchObject({ remindersSent: 0, refusedEmail: studio.client.email });
  expect((await studio.owner.call('listNotifications')).items).toHaveLength(10);

  await studio.owner.call('updateClient', { id: studio.client.id, email: 'mara@example.com' });
  expect((await sendInvoiceReminders(server.ctx)).sent).toBe(10);
});

test('a refusal is held against the address that was tried, not one corrected meanwhile', async () => {
  const [invoice] = await dueYesterday(1);
  server.mail.refuse(studio.client.email);
  async function send(mail) {
    await studio.owner.call('updateClient', { id: studio.client.id, email: 'right@example.com' });
    await server.ctx.mailer.send(mail);
  }
  await mailInvoice(
    await asCompany({ ...server.ctx, mailer: { send } }, studio.company.id),
    invoice.id,
  );

  expect((await read(invoice)).refusedEmail).toBe(studio.client.email);
  expect((await sendInvoiceReminders(server.ctx)).sent).toBe(1);
});

test('drafts, void and paid invoices get none, even if paid after the run has listed them', async () => {
  const draft = { dueAt: '2027-05-31' };
  await draftInvoice(studio, draft);
  await paidInvoice(studio, draft);
  await studio.owner.call('voidInvoice', await dueOn(draft.dueAt));
  await dueYesterday(4);
  const { id, number } = await dueOn('2027-06-01');

  let payment: Promise<unknown>;
  async function send(mail) {
    await (payment ??= studio.owner.call('markInvoicePaid', { id }));
    await server.ctx.mailer.send(mail);
  }
  expect(await sendInvoiceReminders({ ...server.ctx, mailer: { send } })).toEqual({
    sent: 4,
    refused: 0,
    failed: 0,
  });
  expect(subjects().join()).not.toContain(number);
});
