import { sentInvoice } from '../../../test/support/invoices';
import { createStudio, newAccount } from '../../../test/support/studio';
import { planCommand } from '../commands/plan.command';
import { remindersCommand } from '../commands/reminders.command';
import { slotsOf } from './support/booking';
import { refusalOf, testServer } from './support/server';

const server = testServer();

test('writes stop 14 × 24 hours in, collecting goes on, and a plan lifts it at once', async () => {
  const studio = await createStudio(server);
  const { owner, client, visitor, book, company } = studio;
  const [{ id }, mistaken] = [await sentInvoice(studio), await sentInvoice(studio)];
  const standing = async () => [
    (await owner.call('getCompany')).plan,
    (await refusalOf(book())).code,
    (await visitor.call('getStorefront')).takingBookings,
  ];

  await owner.send('updateCompany', { plan: 'active', trialEndsAt: '2099-01-01T00:00:00Z' });
  server.setTime('2027-06-15T11:59:59.999Z');
  expect(await standing()).toEqual(['trial', 'ACCEPTED', true]);
  const invite = await owner.call('createInvite', { role: 'editor' });
  server.setTime('2027-06-15T12:00:00.000Z');
  expect(await standing()).toEqual(['expired', 'TRIAL_EXPIRED', false]);
  expect(await slotsOf(studio)).toEqual([]);
  const joining = (await newAccount(server, 'Lee')).call('acceptInvite', invite);
  expect((await refusalOf(joining)).code).toBe('TRIAL_EXPIRED');

  expect(await remindersCommand.run(server.ctx, [])).toBe('Sent 2 reminders.');
  await client.call('reportPayment', { id });
  expect((await owner.call('markInvoicePaid', { id })).state).toBe('paid');
  expect((await owner.call('voidInvoice', mistaken)).state).toBe('void');

  await planCommand.run(server.ctx, [company.portalSlug, 'active']);
  expect(await standing()).toEqual(['active', 'ACCEPTED', true]);
  await planCommand.run(server.ctx, [company.portalSlug, 'expired']);
  expect(await standing()).toEqual(['expired', 'TRIAL_EXPIRED', false]);
});

test('the plan command explains a wrong plan or company', async () => {
  await expect(planCommand.run(server.ctx, ['gable-media', 'trial'])).rejects.toThrow('Usage');
  await expect(planCommand.run(server.ctx, ['nobody', 'active'])).rejects.toThrow('No company');
});
