import type { Page } from '@playwright/test';
import { instantAt } from '@dormer/domain';
import { expect, inspect, PHONE, test } from './support/fixtures';
import {
  button,
  card,
  choose,
  column,
  fill,
  inDays,
  pickDay,
  pickTime,
  press,
  sheet,
  shown,
  textbox,
} from './support/steps';

async function drag(page: Page, address: string, toX: number, hold = false) {
  const { x, y } = await shown(page, address).boundingBox();
  await page.mouse.move(x + 20, y + 10);
  await page.mouse.down();
  if (hold) await expect(shown(page, 'Drag left or right')).toBeVisible();
  await page.mouse.move(toX, y + 40, { steps: 20 });
  await page.mouse.up();
}

test('acceptance 2: a job dragged to shot on one device shows in shot on another, without a reload', async ({
  open,
  studio,
}) => {
  await studio.book({ address: '12 Oak St, Brooklyn, NY 11222' });
  await studio.book({ address: '340 Linden Blvd', photographerId: null });
  const [desk, phone] = [
    await open(studio.owner, '/app'),
    await open(studio.photographer, '/app', PHONE),
  ];
  await expect(column(phone, 'Pending')).toContainText('12 Oak St');
  await inspect(phone, 'pipeline');

  await drag(desk, '12 Oak St', (await column(desk, 'Shot').boundingBox()).x + 50);
  await expect(column(phone, 'Shot')).toContainText('12 Oak St');
  await expect(column(desk, 'Shot')).toContainText('12 Oak St');
  await inspect(desk, 'pipeline');

  await drag(phone, '340 Linden Blvd', 250, true);
  await expect(column(desk, 'Shot')).toContainText('340 Linden Blvd');
});

test('a move shows at once, and springs back with the reason when it is refused', async ({
  open,
  studio,
}) => {
  let job = await studio.book({ address: '12 Oak St' });
  for (const to of ['shot', 'edited'] as const)
    job = await studio.owner.call('moveJob', { ...job, to });
  const page = await open(studio.owner, '/app');
  let answer = () => {};
  const held = new Promise<void>((resolve) => (answer = resolve));
  await page.route('**/stage', (route) => held.then(() => route.continue()));

  await press(page, 'Move 12 Oak St');
  await inspect(page, 'stage-menu');
  await press(sheet(page), 'Invoiced');
  await expect(column(page, 'Invoiced')).toContainText('12 Oak St');
  answer();
  await expect(shown(page, 'no invoice has been sent')).toBeVisible();
  await expect(column(page, 'Edited')).toContainText('12 Oak St');
});

test('a double tap moves a job one stage, and its page says what the next stage needs', async ({
  open,
  studio,
}) => {
  const { id } = await studio.book();
  const page = await open(studio.owner, `/app/jobs/${id}`, PHONE);
  await button(page, 'Mark as shot').dblclick({ delay: 40 });
  await expect(button(page, 'Mark as edited')).toBeEnabled();
  await expect(card(page, 'Stage history')).toContainText('Pending to shot');
  expect((await studio.owner.call('getJob', { id })).stage).toBe('shot');

  await press(page, 'Mark as edited');
  await expect(shown(page, 'It can move on once its invoice is sent.')).toBeVisible();
});

test('a new address drops the old pin, unless it is the same property', async ({
  open,
  studio,
}) => {
  const { id } = await studio.book({ lat: 40.73, lng: -73.95 });
  const page = await open(studio.owner, `/app/jobs/${id}`);
  for (const [Address, answer, lat] of [
    ['1 Oak Street', 'Keep the pin', 40.73],
    ['9 Elm Street', 'Remove the pin', null],
  ] as const) {
    await press(page, 'Edit job');
    await fill(page, { Address });
    await press(page, 'Save job');
    await press(sheet(page), answer);
    await expect(page.getByRole('heading', { name: Address })).toBeVisible();
    expect((await studio.owner.call('getJob', { id })).lat).toBe(lat);
  }
});

test('a device that was cut off catches up by itself', async ({ open, studio }) => {
  const job = await studio.book({ address: '12 Oak St' });
  const page = await open(studio.editor, '/health');
  let isCut = false;
  let hangUp = async () => {};
  await page.routeWebSocket(/realtime/, (socket) => {
    hangUp = () => socket.close();
    return isCut ? hangUp() : socket.connectToServer();
  });
  await page.goto('/app');
  await expect(column(page, 'Pending')).toContainText('12 Oak St');

  isCut = true;
  await hangUp();
  await studio.owner.call('moveJob', { ...job, to: 'shot' });
  isCut = false;
  await expect(column(page, 'Shot')).toContainText('12 Oak St');
});

test('a search with no connection leaves the whole board in reach', async ({ open, studio }) => {
  await studio.book({ address: '12 Oak St' });
  const page = await open(studio.photographer, '/app', PHONE);
  await expect(column(page, 'Pending')).toContainText('12 Oak St');
  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill('oak');
  await expect(shown(page, 'Search and filters need a connection')).toBeVisible();
  await expect(column(page, 'Pending')).toContainText('12 Oak St');
});

test('search and filters narrow the pipeline, and a cancelled job can be restored', async ({
  open,
  studio,
}) => {
  await studio.book({
    address: '12 Oak St',
    startAt: instantAt(inDays(1), '10:00', 'America/New_York'),
  });
  await studio.book({ address: '340 Linden Blvd', photographerId: null });
  const page = await open(studio.owner, '/app');
  const cards = button(page, /^Move /);

  await page.getByRole('searchbox').fill('linden');
  await expect(cards).toHaveCount(1);
  await press(page, 'Everyone');
  await press(sheet(page), 'Pavel Reyes');
  await press(page, 'Clear filters');
  await expect(cards).toHaveCount(2);
  await press(page, 'Any date');
  await press(sheet(page), 'Tomorrow');
  await expect(page).toHaveURL(/dates=tomorrow/);
  await page.reload();
  await expect(cards).toHaveCount(1);

  await shown(page, '12 Oak St').click();
  await press(page, 'Cancel job');
  await press(sheet(page), 'Cancel job');
  await expect(card(page, 'Stage history')).toContainText('Pending to cancelled');
  await page.goBack();
  await press(page, 'Cancelled');
  await shown(page, '12 Oak St').click();
  await press(page, 'Restore job');
  await expect(card(page, 'Stage history')).toContainText('Cancelled to pending');
});

test('acceptance 3: the job form names a clash, keeps what was typed, and asks before discarding it', async ({
  open,
  studio,
}) => {
  await studio.book({
    address: '12 Oak St',
    startAt: instantAt(inDays(3), '10:00', 'America/New_York'),
  });
  const page = await open(studio.owner, '/app/jobs/new', PHONE);
  await press(page, 'Create job');
  await expect(shown(page, 'Choose a client')).toBeVisible();
  await inspect(page, 'job-form');

  await choose(page, 'Client', 'Mara Quinn');
  await fill(page, { Address: '7 Birch Ct', 'Access notes': 'Lockbox 4417' });
  await page.getByRole('checkbox', { name: 'Photos' }).click();
  await pickDay(page, 'Start date', inDays(3));
  await pickTime(page, 'Start time', '10 AM', ':30');
  await choose(page, 'Photographer', 'Pavel Reyes');
  const clashes = shown(page, 'Time clash: Pavel Reyes is at 12 Oak St');
  await expect(clashes).toHaveCount(1);
  await page.route('**/v1/jobs', (route) => press(page, 'Back').then(() => route.continue()), {
    times: 1,
  });
  await press(page, 'Create job');
  await expect(clashes).toHaveCount(2);
  expect((await studio.owner.call('listJobs')).items).toHaveLength(1);
  await inspect(page, 'job-form-clash');

  await press(page, 'Back');
  await press(sheet(page), 'Keep editing');
  await expect(textbox(page, 'Address')).toHaveValue('7 Birch Ct');
  await pickTime(page, 'Start time', '1 PM');
  await press(page, 'Create job');
  await expect(shown(page, 'Lockbox 4417')).toBeVisible();
  await inspect(page, 'job');
  await press(page, 'Copy address');
  await press(page, 'Assign crew');
  await expect(shown(sheet(page), 'Address copied')).toBeVisible();
  await press(sheet(page), 'Close');

  await press(page, 'Edit job');
  await fill(page, { Address: '9 Birch Ct', Duration: '90' });
  await page.evaluate(() => history.back());
  await press(sheet(page), 'Keep editing');
  await expect(page).toHaveURL(/\/edit$/);
  await press(page, 'Save job');
  await expect(page.getByRole('heading', { name: '9 Birch Ct' })).toBeVisible();
  await expect(shown(page, '1:00 PM · 1 h 30 min')).toBeVisible();

  await page.goto(page.url().slice(0, -4));
  await expect(shown(page, 'This link leads nowhere')).toBeVisible();
});

test('the app works over plain HTTP, where a browser has no locks and no UUIDs', async ({
  open,
  studio,
}) => {
  const { id } = await studio.book();
  const page = await open(studio.owner, '/health');
  await page.addInitScript('delete Navigator.prototype.locks; delete Crypto.prototype.randomUUID');
  await page.goto(`/app/jobs/${id}`);
  await press(page, 'Mark as shot');
  await expect(card(page, 'Stage history')).toContainText('Pending to shot');
});
