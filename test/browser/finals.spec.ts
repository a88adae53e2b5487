import { randomBytes } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { unzip } from '../../backend/src/__tests__/support/files';
import { render } from '../../dev/demo/pictures/drawing';
import { homeOf } from '../../dev/demo/pictures/homes';
import { exterior } from '../../dev/demo/pictures/outside';
import { expect, inspect, PHONE, test } from './support/fixtures';
import { dropOnWindow } from './support/gestures';
import { button, card, chooseFiles, fill, press, sheet, shown } from './support/steps';

const fileOf = (name: string, buffer: Buffer) => ({
  name,
  buffer,
  mimeType: 'application/octet-stream',
});
const picture = (seed: number) =>
  render(exterior(homeOf(seed)), 900)
    .jpeg()
    .toBuffer();
const tile = (page: Page, name: string) => button(page, new RegExp(`^${name}`));

test('an owner uploads finals, arranges them and publishes', async ({ open, studio, server }) => {
  const { id } = await studio.book();
  const order = async () =>
    (await studio.owner.call('getJob', { id })).files.map(({ name }) => name).join(' ');
  const page = await open(studio.owner, `/app/jobs/${id}/gallery`);

  await chooseFiles(page, button(page, 'Upload finals'), [
    fileOf('tour.mp4', await readFile('test/fixtures/videos/upright.mp4')),
    fileOf('10.jpg', await picture(1)),
    fileOf('2.jpg', await picture(2)),
    fileOf('cut.jpg', (await picture(3)).subarray(0, 5000)),
    fileOf('notes.txt', Buffer.from('Brighten the kitchen')),
  ]);
  await expect(tile(page, 'cut.jpg, Failed')).toBeVisible();
  await expect(shown(page, /^A final must be/)).toBeVisible();
  await dropOnWindow(page, 'pool.jpg', await picture(4));
  await expect(button(page, 'pool.jpg')).toBeVisible();
  expect(await order()).toBe('2.jpg 10.jpg cut.jpg tour.mp4 pool.jpg');
  await inspect(page, 'team-gallery');
  await press(page, 'Cancel notes.txt');

  await tile(page, '2.jpg').click();
  await expect(shown(page, '1 of 5')).toBeVisible();
  await page.keyboard.press('ArrowRight');
  await inspect(page, 'team-viewer');
  await press(page, 'Make cover');
  await press(page, 'Next');
  await expect(shown(page, /This picture is damaged/)).toBeVisible();
  await press(page, 'Next');
  await expect(page.locator('video')).toHaveJSProperty('duration', 2);
  await press(page, 'Previous');
  await press(page, 'Delete file');
  await press(sheet(page), 'Delete');
  await expect(shown(page, '3 of 4')).toBeVisible();
  await press(page, 'Close');
  await expect(tile(page, 'cut.jpg')).toHaveCount(0);
  await expect(tile(page, '10.jpg, Cover')).toBeVisible();

  const first = await tile(page, '2.jpg').boundingBox();
  await tile(page, 'pool.jpg').hover();
  await page.mouse.down();
  await page.mouse.move(first.x + 50, first.y + 50, { steps: 20 });
  await page.mouse.up();
  await expect.poll(order).toBe('pool.jpg 2.jpg 10.jpg tour.mp4');

  await press(page, 'Select');
  await tile(page, '2.jpg').click();
  await press(page, 'Move');
  await tile(page, 'tour.mp4').click();
  await expect.poll(order).toBe('pool.jpg 10.jpg tour.mp4 2.jpg');

  await press(page, 'Add link');
  await fill(page, { 'Web address': 'https://tours.example/12-oak' });
  await press(page, 'Save link');
  await expect(shown(card(page, '3D tour'), 'tours.example')).toBeVisible();

  await press(page, 'Publish 4 files');
  await press(page, 'Publish and e-mail');
  await expect(shown(page, '4 published')).toBeVisible();
  await press(page, 'Select');
  await tile(page, '2.jpg').click();
  await press(page, 'Unpublish');
  await expect(tile(page, '2.jpg, Hidden')).toBeVisible();
  await expect.poll(() => server.mail.to(studio.client.email, /gallery/).length).toBe(1);
});

test('a source upload outlasts a lost network and a reload, and reaches the editor', async ({
  open,
  studio,
}) => {
  const { id } = await studio.book();
  const raw = randomBytes(5 * 2 ** 20);
  const path = test.info().outputPath('DSC_0001.NEF');
  await writeFile(path, raw);

  const phone = await open(studio.photographer, `/app/jobs/${id}`, PHONE);
  const offsets: number[] = [];
  let reach = 1;
  await phone.route('**/files/uploads/*', (route) => {
    const offset = route.request().headers()['upload-offset'];
    if (Number(offset) >= reach) return route.abort();
    if (offset) offsets.push(Number(offset));
    return route.continue();
  });
  await chooseFiles(phone, button(phone, 'Upload source files'), path);
  await expect(shown(phone, '1 upload waiting for a connection')).toBeVisible();

  await expect.poll(() => phone.evaluate(() => JSON.stringify(localStorage))).toContain('.NEF');
  const otherTab = await phone.context().newPage();
  await otherTab.goto(`/app/jobs/${id}`);
  await expect(card(otherTab, 'Source files')).not.toContainText('DSC_0001.NEF');
  await otherTab.close();

  phone.on('dialog', (dialog) => dialog.accept());
  await phone.goto('/app');
  reach = Infinity;
  await press(phone, 'Show uploads');
  await expect(button(phone, 'Choose again')).toBeVisible();
  await inspect(phone, 'uploads');
  await chooseFiles(phone, button(phone, 'Choose again'), path);
  await expect(shown(phone, 'DSC_0001.NEF')).toHaveCount(0);
  expect(offsets.slice(0, 2)).toEqual([0, 2 ** 20]);

  const desk = await open(studio.editor, `/app/jobs/${id}`);
  const [download] = await Promise.all([
    desk.waitForEvent('download'),
    press(card(desk, 'Source files'), 'Download all'),
  ]);
  expect(download.suggestedFilename()).toBe('1 Oak St (sources).zip');
  const [entry] = await unzip(await readFile(await download.path()));
  expect(entry.content.equals(raw)).toBe(true);

  await press(desk, /^1 file/);
  await expect(button(desk, 'Download DSC_0001.NEF')).toBeVisible();
  await inspect(desk, 'sources');
});
