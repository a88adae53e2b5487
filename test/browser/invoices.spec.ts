import { productionAdapters } from '../../backend/src/adapters/production';
import { openContext, startApi } from '../../backend/src/backend';
import { planCommand } from '../../backend/src/commands/plan.command';
import { readSettings } from '../../backend/src/config/settings';
import { costing, draftInvoice, paidInvoice, sentInvoice } from '../support/invoices';
import { operate } from '../support/operate';
import { createStudio } from '../support/studio';
import { freePort } from '../support/surroundings';
import { expect, inspect, PHONE, test } from './support/fixtures';
import { button, card, fill, goToTab, press, sheet, shown } from './support/steps';

test('a job is invoiced, the client says it is paid, and the owner marks it', async ({
  open,
  studio,
  server,
}) => {
  await studio.owner.call('updateCompany', { taxPercent: 9.975 });
  const page = await open(studio.owner, `/app/jobs/${(await studio.book()).id}`, PHONE);
  await press(page, 'Create invoice');
  await press(page, 'Edit draft');
  await press(page, 'Add discount');
  await fill(card(page, 'Line 2'), { 'Amount off': '250' });
  await press(page, 'Save draft');
  await expect(shown(page, 'Discounts cannot be more than the charges')).toBeVisible();
  await fill(card(page, 'Line 2'), { 'Amount off': '20' });
  await expect(shown(page, 'Total $197.96')).toBeVisible();
  await expect(shown(page, 'Discounts cannot')).toBeHidden();
  await inspect(page, 'invoice-form');
  await press(page, 'Save draft');

  await press(page, 'Send invoice');
  await fill(sheet(page), {
    'Payment link': 'pay.example.com/gable',
    'Payment instructions': 'Checks go to PO Box 41.',
  });
  await press(sheet(page), 'Send');
  await expect(card(page, 'Reminder log')).toContainText('Invoice e-mailed');
  await inspect(page, 'invoice');

  const [payLink] = /http\S+\/invoices\/\S+/.exec(
    server.mail.to(studio.client.email, /Invoice/)[0].text,
  );
  const portal = await open(studio.client, payLink, PHONE);
  await expect(portal.getByRole('link', { name: 'Pay $197.96' })).toHaveAttribute(
    'href',
    'https://pay.example.com/gable',
  );
  await inspect(portal, 'portal-invoice');
  const [pdf] = await Promise.all([
    portal.waitForEvent('download'),
    portal.getByRole('link', { name: 'Download PDF' }).click(),
  ]);
  expect(pdf.suggestedFilename()).toBe('Invoice INV-0001.pdf');
  await portal.clock.install();
  await press(portal, 'I’ve paid');
  await press(portal, 'Yes, I’ve paid');

  await expect(shown(page, /The client said on .* that it is paid/).last()).toBeVisible();
  await press(page, 'Mark paid');
  await fill(sheet(page), { Reference: 'Check 1042' });
  await inspect(page, 'invoice-payment');
  await press(sheet(page), 'Mark paid');
  await expect(button(page, 'Undo payment')).toBeVisible();
  await expect.poll(() => server.mail.to(studio.client.email, /Receipt/).length).toBe(1);
  await portal.clock.fastForward(10_000);
  await expect(shown(portal, 'How to pay')).toHaveCount(0);
  await portal.getByRole('link', { name: 'Invoices' }).click();
  await expect(portal.getByRole('link', { name: /INV-0001.*Paid.*\$197\.96/ })).toBeVisible();
  await inspect(portal, 'portal-invoices');
});

test('voiding a sent invoice tells the client, unless the owner unticks that', async ({
  open,
  studio,
  server,
}) => {
  const [quiet, told] = [await sentInvoice(studio), await sentInvoice(studio)];
  const page = await open(studio.owner, `/app/invoices/${quiet.id}`);
  await press(page, 'Void');
  await sheet(page).getByRole('checkbox', { checked: true }).click();
  await press(page, 'Void invoice');
  await expect(sheet(page)).toBeHidden();

  await page.goto(`/app/invoices/${told.id}`);
  await press(page, 'Void');
  await inspect(page, 'invoice-void');
  await press(page, 'Void invoice');
  await expect
    .poll(() => server.mail.to(studio.client.email, /void/))
    .toMatchObject([{ subject: expect.stringContaining(told.number) }]);
});

test('a due date survives three saves on a device in Los Angeles', async ({ open, studio }) => {
  const late = await sentInvoice(studio, { dueAt: '2020-01-10' });
  const { id } = await draftInvoice(studio, { dueAt: '2027-06-15' });
  const page = await open(studio.owner, '/app/invoices', { timezoneId: 'America/Los_Angeles' });
  for (let saves = 0; saves < 3; saves++) {
    await press(page, 'Edit draft');
    await expect(button(page, 'Due date: Jun 15, 2027')).toBeVisible();
    await press(page, 'Save draft');
    await expect(button(page, /Not sent.*Due Jun 15, 2027/)).toBeVisible();
    expect((await studio.owner.call('getInvoice', { id })).dueAt).toBe('2027-06-15');
  }

  await press(page, /INV-0001/);
  await expect(page).toHaveURL(`/app/invoices?open=${late.id}`);
  await page.reload();
  const [pdf] = await Promise.all([page.waitForEvent('download'), press(page, 'PDF')]);
  expect(pdf.suggestedFilename()).toBe('Invoice INV-0001.pdf');
  await expect(card(page, 'Outstanding')).toContainText('$200.00');
  await inspect(page, 'invoices');
  await press(page, 'Overdue');
  await expect(button(page, /Not sent/)).toBeHidden();
});

test('acceptance 8: with 30,000 of 120,000 paid in April, 10,000 a month is needed', async ({
  open,
  server,
}) => {
  const port = String(await freePort());
  const origin = `http://127.0.0.1:${port}`;
  const settings = readSettings({ ...server.env, PORT: port, PUBLIC_URL: origin });
  const clock = () => Date.parse('2025-04-15T16:00:00Z');
  const ctx = openContext(settings, { ...productionAdapters(settings), clock });
  const inApril = await startApi(ctx);

  const studio = await createStudio({ origin, ctx });
  // By the browser's own clock, the trial is long over.
  await planCommand.run(ctx, [studio.company.portalSlug, 'active']);
  for (const day of ['2025-01-20', '2025-02-25', '2025-04-02']) {
    await paidInvoice(studio, costing(1_000_000), day);
  }
  const page = await open(studio.owner, `${origin}/app/numbers`);
  await press(page, 'Set a goal');
  await fill(sheet(page), { 'Revenue goal': '120,000' });
  await press(sheet(page), 'Save goal');
  await expect(card(page, 'Needed per month')).toContainText('$10,000.00');
  await expect(card(page, 'Pace')).toContainText('clients have paid $30,000.00 this year');
  await expect(card(page, 'Top clients')).toContainText('Mara Quinn');
  await inspect(page, 'numbers');

  await page.close();
  await inApril.stop();
  await ctx.db.destroy();
});

test('acceptance 12: after the trial a new job is blocked under the read-only banner, until a plan is set', async ({
  open,
  studio,
  server,
}) => {
  const { id, portalSlug } = studio.company;
  await studio.book();
  await server.ctx.db
    .updateTable('companies')
    .set({ trialEndsAt: server.ctx.now() })
    .where('id', '=', id)
    .execute();
  const page = await open(studio.owner, '/app', PHONE);
  const banner = page.getByRole('alert').filter({ hasText: 'read-only' });
  await expect(banner).toBeVisible();
  await expect(button(page, 'New job')).toBeDisabled();

  await press(page, 'See plan');
  await expect(card(page, 'To subscribe')).toContainText(server.env.MAIL_FROM);
  await expect(button(page, 'Subscribe')).toBeHidden();
  await inspect(page, 'plan');
  await press(page, 'Back');
  const portal = await open(null, `/p/${portalSlug}`, PHONE);
  await expect(shown(portal, 'Online booking is closed')).toBeVisible();
  await inspect(portal, 'booking-closed');

  expect(await operate(server.env, 'plan', portalSlug, 'active')).toContain('now active');
  await expect(banner).toBeHidden();
  await expect(button(page, 'New job')).toBeEnabled();

  await goToTab(page, 'More');
  await press(page, /^Getting paid/);
  await page.getByRole('switch', { name: 'Hold downloads until paid' }).click();
  await inspect(page, 'getting-paid');
  await press(page, 'Save');
  await expect(button(page, /^Plan Subscribed/)).toBeVisible();
  expect((await studio.owner.call('getCompany')).holdDownloads).toBe(true);
});
