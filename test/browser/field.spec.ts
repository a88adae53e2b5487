import { instantAt } from '@dormer/domain';
import type { Page } from '@playwright/test';
import { expect, inspect, PHONE, test } from './support/fixtures';
import {
  button,
  card,
  column,
  goToTab,
  inDays,
  press,
  sheet,
  shown,
  textbox,
} from './support/steps';

const saved = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

/** Cuts or restores the network. Chromium leaves an open WebSocket alone, so that is cut too. */
async function networkSwitchOf(page: Page) {
  let isOn = true;
  let hangUp = async () => {};
  await page.routeWebSocket(/realtime/, (socket) => {
    hangUp = () => socket.close();
    return isOn ? socket.connectToServer() : hangUp();
  });
  return async (turn: 'on' | 'off') => {
    isOn = turn === 'on';
    await page.context().setOffline(!isOn);
    if (!isOn) await hangUp();
  };
}

test('acceptance 11: a voice note recorded offline uploads on reconnecting, and plays for the editor', async ({
  open,
  studio,
}) => {
  const startAt = instantAt(inDays(1), '10:00', 'America/New_York');
  const job = await studio.book({ address: '12 Oak St', accessNotes: 'Lockbox 4471', startAt });
  const phone = await open(studio.photographer, '/health', PHONE);
  const turnNetwork = await networkSwitchOf(phone);
  await phone.goto('/app');
  await expect.poll(() => saved(phone)).toContain('getJob');

  await turnNetwork('off');
  await shown(column(phone, 'Pending'), '12 Oak St').click();
  await expect(shown(phone, 'Lockbox 4471')).toBeVisible();
  await press(phone, 'Mark as shot');
  await button(phone, 'Record a voice note').hover();
  await phone.mouse.down();
  await expect(shown(phone, /0:0[2-9] of 5:00/)).toBeVisible();
  await phone.mouse.up();
  await expect(card(phone, 'Voice notes')).toContainText('Waiting to be sent');
  await expect(button(phone, '2 changes waiting')).toBeVisible();
  await inspect(phone, 'job-offline');

  const desk = await open(studio.editor, `/app/jobs/${job.id}`);
  await turnNetwork('on');
  await press(desk, /^Play voice note by Pavel Reyes/);
  await expect(card(desk, 'Voice notes')).toContainText(/0:0[1-9] \//);
  await expect(shown(phone, /waiting|No connection/i)).toHaveCount(0);
  await expect(button(phone, /^Play voice note/)).toHaveCount(1);

  const { voiceNotes, stageEvents } = await studio.owner.call('getJob', job);
  expect([voiceNotes.length, stageEvents.length]).toEqual([1, 1]);
  const sound = await fetch(voiceNotes[0].url);
  const samples = new Int16Array(await sound.arrayBuffer(), 44);
  expect(sound.headers.get('Content-Type')).toBe('audio/wav');
  expect(samples.length).toBeGreaterThan(16_000);
  expect(samples.some((level) => level > 500)).toBe(true);
});

test('waiting changes outlast a reload, a stale move is refused, and signing out clears all', async ({
  open,
  studio,
}) => {
  const job = await studio.book({ address: '12 Oak St' });
  const page = await open(studio.photographer, `/app/jobs/${job.id}`);
  await expect.poll(() => saved(page)).toContain('getJob');
  await page.route('**/api/**', (route) => route.abort());
  await press(page, 'Mark as shot');
  await button(page, 'Record a voice note').press('Enter');
  await expect(shown(page, /0:0[1-9] of 5:00/)).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(button(page, '2 changes waiting')).toBeVisible();

  await studio.owner.call('updateJob', { id: job.id, updatedAt: job.updatedAt, sqft: 1800 });
  await page.reload();
  await press(page, '2 changes waiting');
  await page.unroute('**/api/**');
  await expect(sheet(page)).toContainText('Job changed elsewhere; refreshed');
  await expect(sheet(page)).not.toContainText('Voice note');
  await inspect(page, 'waiting-changes');
  expect(await studio.owner.call('getJob', job)).toMatchObject({
    stage: 'pending',
    voiceNotes: [{ memberName: 'Pavel Reyes' }],
  });

  const otherTab = await page.context().newPage();
  await otherTab.goto('/app/settings');
  await press(otherTab, 'Sign out');
  await expect(button(page, 'E-mail me a code')).toBeVisible();
  expect(await saved(page)).toBe('{}');
});

test('a device that was offline shows the move and each message once, in order', async ({
  open,
  studio,
}) => {
  const job = await studio.book({ address: '12 Oak St' });
  const say = (body: string, threadId = 'general') =>
    studio.photographer.call('sendMessage', { threadId, body });
  const phone = await open(studio.editor, '/health', PHONE);
  const turnNetwork = await networkSwitchOf(phone);
  await phone.goto('/app');
  await goToTab(phone, 'Messages');
  await press(phone, /^General/);
  await expect(shown(phone, 'No messages yet')).toBeVisible();

  await turnNetwork('off');
  await studio.photographer.call('moveJob', { ...job, to: 'shot' });
  await say('Oak St is shot');
  await textbox(phone, 'Message').fill('Starting on it now');
  await press(phone, 'Send');
  await expect(button(phone, 'Retry message')).toBeVisible();
  await Promise.all([turnNetwork('on'), say('Cards are uploading')]);
  await expect(shown(phone.getByRole('article'), 'Cards are uploading')).toBeVisible();
  await inspect(phone, 'thread');
  await expect(shown(phone, /^(Not sent|Sending…)$/)).toHaveCount(0);

  const { items } = await studio.owner.call('listMessages', { threadId: 'general' });
  const bodies = items.map(({ body }) => body);
  expect(bodies.toSorted()).toEqual([
    'Cards are uploading',
    'Oak St is shot',
    'Starting on it now',
  ]);
  const newestFirst = bodies.map((body) => new RegExp(body));
  await expect(phone.getByRole('article')).toHaveText(newestFirst);
  await goToTab(phone, 'Pipeline');
  await expect(column(phone, 'Shot')).toContainText('12 Oak St');

  await say('The side gate was locked (see https://example.com/gate).', job.id);
  const desk = await open(studio.owner, '/app');
  await goToTab(desk, 'Messages, 4 unread');
  await expect(desk.getByRole('article')).toHaveText(newestFirst);
  await expect(desk.getByRole('tab', { name: 'Messages, 1 unread' })).toBeVisible();
  await inspect(desk, 'threads');
  await press(desk, /^12 Oak St/);
  await expect(desk).toHaveURL(`/app/messages?open=${job.id}`);
  await expect(desk.getByRole('article')).toHaveText([/The side gate was locked/]);
  await expect(desk.getByRole('link')).toHaveAttribute('href', 'https://example.com/gate');
  await expect(desk.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();
});
