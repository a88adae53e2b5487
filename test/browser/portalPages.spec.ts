import type { Page, Route } from '@playwright/test';
import { publishedJob } from '../support/delivery';
import { sentInvoice } from '../support/invoices';
import type { Studio } from '../support/studio';
import { expect, inspect, PHONE, test } from './support/fixtures';
import { button, inDays, press, sheet, shown, signInByMail } from './support/steps';

const ADDRESS = '14820 Northwest Llanfairpwllgwyngyllgogerychwyrndrobwll Parkway, Austin, TX 78701';
const link = (page: Page, name: string) => page.getByRole('link', { name });
const homeOf = ({ company }: Studio) => `/p/${company.portalSlug}`;

function publish(studio: Studio) {
  const statusOf = async (id) => (await studio.owner.call('getJob', { id })).files[0].status;
  const settle = (id) => expect.poll(() => statusOf(id)).toBe('ready');
  return publishedJob(studio, settle, [['front.jpg']], { address: ADDRESS, holdDownloads: true });
}

test('every page loads, fails and recovers, on a phone with long words at twice the size', async ({
  open,
  studio,
}) => {
  await studio.owner.call('updateCompany', { paymentInstructions: 'By cheque' });
  const { id } = await publish(studio);
  const invoice = await sentInvoice(studio, { id });
  const coming = await studio.book({ address: ADDRESS });
  const share = await studio.owner.call('createShareLink', { id, branded: true });
  const home = homeOf(studio);
  const page = await open(studio.client, home, PHONE);
  await page.clock.install();
  const settings = await page.context().newCDPSession(page);
  await settings.send('Page.setFontSizes', { fontSizes: { standard: 32 } });

  for (const [name, path, read, words] of [
    ['booking', home, studio.company.portalSlug, 'What do you need?'],
    ['jobs', `${home}/jobs`, 'jobs', 'Photos ready'],
    ['job', `${home}/jobs/${coming.id}`, coming.id, 'What happens next'],
    ['gallery', `${home}/jobs/${id}`, id, 'Pay invoice'],
    ['invoices', `${home}/invoices`, 'invoices', 'To pay'],
    ['invoice', `${home}/invoices/${invoice.id}`, invoice.id, 'By cheque'],
    ['shared', share.url, share.url.split('/').pop(), 'Downloads are not open yet'],
  ]) {
    let fail: () => void;
    const failing = new Promise<void>((resolve) => (fail = resolve));
    await page.route(`**/api/**/${read}*`, (route) => failing.then(() => route.abort()));
    await page.goto(path);
    await expect(page.getByRole('progressbar')).toBeVisible();
    fail();
    await expect(async () => {
      // Past the pause before the one automatic retry.
      await page.clock.fastForward(1000);
      expect(await shown(page, 'No connection').count()).toBe(1);
    }).toPass({ intervals: [50] });
    await page.unrouteAll();
    await press(page, 'Retry');
    await expect(shown(page, words)).toBeVisible();
    await inspect(page, `portal-large-${name}`);
  }
});

test('a page outlasts being offline, but not a refusal', async ({ open, studio }) => {
  const { id } = await publish(studio);
  const share = await studio.owner.call('createShareLink', { id, branded: true });
  const page = await open(null, share.url);
  await expect(button(page, /^Photo 1,/)).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByRole('alert')).toContainText('Offline');
  await inspect(page, 'portal-offline');
  await expect(button(page, /^Photo 1,/)).toBeVisible();

  await studio.owner.call('revokeShareLink', { id, linkId: share.id });
  await page.context().setOffline(false);
  await expect(shown(page, 'This gallery is not available')).toBeVisible();
});

test('a gallery offers nothing that would be refused', async ({ open, studio, server }) => {
  const { id } = await publish(studio);
  const { updatedAt } = await studio.owner.call('getJob', { id });
  await studio.owner.call('moveJob', { id, updatedAt, to: 'cancelled' });
  const page = await open(studio.client, `${homeOf(studio)}/jobs/${id}`);
  await expect(shown(page, 'We will e-mail your invoice')).toBeVisible();
  await press(page, /^Photo 1,/);
  await expect(sheet(page)).not.toContainText('Ask for a change');
  await page.goBack();

  await server.ctx.db
    .updateTable('companies')
    .set({ trialEndsAt: server.ctx.now() })
    .where('id', '=', studio.company.id)
    .execute();
  await page.reload();
  await press(page, 'Share');
  await expect(sheet(page)).not.toContainText('Create link');
});

test('the next client at a computer sees nothing of the last one’s, in any tab', async ({
  open,
  studio,
  server,
}) => {
  const { id } = await studio.book();
  const next = await studio.addClient('Tobin Vale');
  const page = await open(studio.client, `${homeOf(studio)}/jobs/${id}`);
  await expect(shown(page, '1 Oak St')).toBeVisible();

  const otherTab = await page.context().newPage();
  await otherTab.goto(`${homeOf(studio)}/invoices/cut-sho`);
  await expect(shown(otherTab, 'We cannot find that invoice')).toBeVisible();
  await press(otherTab, /^Sign out/);
  await expect(button(page, 'E-mail me a code')).toBeVisible();
  await inspect(page, 'portal-sign-in');
  await signInByMail(otherTab, server, next.email);
  await expect(shown(page, `You are signed in as ${next.email}`)).toBeVisible();
  await inspect(page, 'portal-not-found');

  await link(page, 'See my jobs').click();
  await expect(shown(page, 'No shoots yet')).toBeVisible();
  await inspect(page, 'portal-empty');
  await link(page, 'Invoices').click();
  await expect(shown(page, 'No invoices')).toBeVisible();
});

test('a sheet gives the focus back however it closes, and a failed save is always shown', async ({
  open,
  studio,
}) => {
  const { id } = await studio.book({ startAt: `${inDays(5)}T15:00:00Z` });
  const page = await open(studio.client, `${homeOf(studio)}/jobs/${id}`, PHONE);
  for (const close of [
    () => page.goBack(),
    () => page.mouse.click(180, 10),
    () => page.keyboard.press('Escape'),
    () => press(page, 'Close'),
  ]) {
    await press(page, 'Cancel shoot');
    await expect(sheet(page)).toContainText(/[AP]M E[DS]T/);
    await close();
    await expect(sheet(page)).toBeHidden();
    await expect(button(page, 'Cancel shoot')).toBeFocused();
  }

  await page.route('**/cancel', (route) => route.abort());
  await press(page, 'Cancel shoot');
  await press(sheet(page), 'Cancel shoot');
  await expect(sheet(page).getByRole('alert')).toContainText('cannot be reached');
  await inspect(page, 'portal-sheet-failure');

  const saving = new Promise<Route>((resolve) => page.route('**/access-notes', resolve));
  for (const name of ['Keep it', 'Add access notes', 'Save notes', 'Close'])
    await press(page, name);
  await expect(sheet(page)).toBeHidden();
  await (await saving).abort();
  await expect(page.getByRole('alert')).toContainText('cannot be reached');
});
