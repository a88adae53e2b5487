import sharp from 'sharp';
import { isWatermarked, publishedJob } from '../support/delivery';
import { sentInvoice } from '../support/invoices';
import { addFinal, plainPhoto } from '../support/media';
import { expect, inspect, PHONE, test } from './support/fixtures';
import { button, card, fill, press, sheet, shown } from './support/steps';
import { slideFinger } from './support/gestures';

async function publish(studio) {
  const photo = await plainPhoto({ width: 2400, height: 1600 });
  const allReady = async (id) =>
    (await studio.owner.call('getJob', { id })).files.every(({ status }) => status === 'ready');
  return publishedJob(
    studio,
    (id) => expect.poll(() => allReady(id)).toBe(true),
    ['front.jpg', 'kitchen.jpg', 'yard.jpg'].map((name) => [name, photo]),
    { address: '12 Oak St, Austin, TX' },
  );
}

async function downloadAt(page, size: RegExp) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(sheet(page), size)]);
  return download;
}

test('acceptance 10: a client downloads a photo at 1024 px and a selection, and asks for a change', async ({
  open,
  studio,
}) => {
  const { id } = await publish(studio);
  const page = await open(studio.client, `/p/${studio.company.portalSlug}/jobs`);
  const cover = page.getByRole('link', { name: '12 Oak St' }).locator('img');
  await expect(cover).toHaveJSProperty('naturalWidth', 1024);
  await cover.click();
  await press(page, /^Photo 1,/);
  await page.keyboard.press('ArrowRight');
  await expect(shown(page, '2 of 3')).toBeVisible();
  await inspect(page, 'portal-viewer');

  await press(page, 'Download');
  const photo = await downloadAt(page, /^1024 px/);
  expect(photo.suggestedFilename()).toBe('kitchen-1024.jpg');
  expect(await sharp(await photo.path()).metadata()).toMatchObject({ width: 1024, height: 683 });

  await press(page, 'Ask for a change');
  await fill(page, { 'What should change?': 'Remove the kettle' });
  await page.keyboard.press('Escape');
  await press(page, 'Ask for a change');
  await press(page, 'Send request');
  await expect(shown(sheet(page), 'Change requested')).toBeVisible();
  expect((await studio.owner.call('getJob', { id })).editTasks).toMatchObject([
    { notes: 'Remove the kettle' },
  ]);
  await press(page, 'See your request');
  await expect(sheet(page)).toContainText('Remove the kettle');
  await page.goBack();
  await press(page, 'Close viewer');
  await expect(button(page, /^Photo 1,/)).toBeFocused();

  for (const name of ['Select', /^Photo 1,/, /^Photo 3,/]) await press(page, name);
  await inspect(page, 'portal-gallery');
  await press(page, 'Download selected');
  const archive = await downloadAt(page, /^Original/);
  expect(archive.suggestedFilename()).toBe('12 Oak St, Austin, TX.zip');
  expect(await archive.failure()).toBeNull();
});

test('an owner replaces a revised photo, and the old one waits for nobody', async ({
  open,
  studio,
  server,
}) => {
  const { owner, client } = studio;
  const { id, fileIds } = await publish(studio);
  await client.call('askForRevision', { id, fileId: fileIds[1], notes: 'No kettle' });
  const [task] = (await owner.call('getJob', { id })).editTasks;
  await addFinal(owner, id, 'kitchen-v2.jpg', undefined, task.id);

  const page = await open(owner, `/app/jobs/${id}/gallery`, PHONE);
  await press(page, 'Publish 1 file');
  await expect(sheet(page)).toContainText('kitchen-v2.jpg replaces the old kitchen.jpg');
  await inspect(page, 'replace-question');
  await press(page, 'Replace and e-mail');
  await expect(button(page, 'kitchen.jpg, Replaced')).toBeVisible();
  await expect(button(page, /^Publish/)).toHaveCount(0);
  await inspect(page, 'replaced-photo');
  await expect.poll(() => server.mail.to(client.email, /Your change/).length).toBe(1);

  for (const name of ['Select', 'kitchen.jpg, Replaced']) await press(page, name);
  await expect(button(page, 'Publish')).toBeEnabled();
  await press(page, 'Select all');
  await expect(button(page, 'Publish')).toBeDisabled();
});

test('a held gallery shows that its pictures are loading, and opens by itself once paid', async ({
  open,
  studio,
}) => {
  const wordmark = await plainPhoto({ width: 500, height: 100, background: 'navy' });
  const logoKey = await studio.owner.upload('logo.jpg', wordmark);
  await studio.owner.call('updateCompany', { holdDownloads: true, logoKey });
  const { id } = await publish(studio);
  const invoice = await sentInvoice(studio, { id });
  const page = await open(studio.client, `/p/${studio.company.portalSlug}/invoices`, PHONE);
  await expect(page.getByRole('img', { name: 'Gable Media' })).toBeVisible();
  await expect(page.getByRole('banner')).not.toContainText('Gable Media');
  await inspect(page, 'portal-wordmark');

  let arrive: () => void;
  const arriving = new Promise<void>((resolve) => (arrive = resolve));
  await page.route('**/deliveries/files/**', (route) => arriving.then(() => route.continue()));
  await page.clock.install();
  await page.goto(`/p/${studio.company.portalSlug}/jobs/${id}`, { waitUntil: 'commit' });
  await expect(page.getByRole('progressbar', { name: 'Loading the photo' })).toBeVisible();
  await press(page, /^Photo 1,/);
  await expect(sheet(page).getByRole('progressbar')).toBeVisible();
  arrive();
  await press(page, 'Close viewer');
  await inspect(page, 'portal-held');

  await studio.owner.call('markInvoicePaid', { id: invoice.id });
  await page.clock.fastForward(10_000);
  await expect(button(page, 'Download all')).toBeVisible();
});

test('an unbranded link names nobody, is watermarked until paid, and ends when revoked', async ({
  open,
  studio,
}) => {
  await studio.owner.call('updateCompany', { holdDownloads: true, paymentInstructions: 'Cheque' });
  const { id } = await publish(studio);
  const invoice = await sentInvoice(studio, { id });
  const client = await open(studio.client, `/p/${studio.company.portalSlug}/jobs/${id}`, PHONE);
  await expect(client.getByRole('link', { name: 'Pay invoice' })).toHaveAttribute(
    'href',
    new RegExp(`/invoices/${invoice.id}$`),
  );
  await press(client, 'Share');
  for (const name of ['Create link', 'Copy']) await press(card(client, 'Unbranded link'), name);
  await expect(shown(client, 'Link copied')).toBeVisible();

  const visitor = await open(null, await client.evaluate(() => navigator.clipboard.readText()), {
    ...PHONE,
    hasTouch: true,
  });
  await press(visitor, /^Photo 1,/);
  await slideFinger(visitor, { x: 280, y: 280 }, { x: 120, y: 280 });
  await expect(shown(visitor, '2 of 3')).toBeVisible();
  const address = await sheet(visitor).getByRole('img').getAttribute('src');
  expect(await isWatermarked(await (await visitor.request.get(address)).body())).toBe(true);
  const screen = await visitor.context().newCDPSession(visitor);
  await screen.send('Emulation.setPageScaleFactor', { pageScaleFactor: 2 });
  await expect(sheet(visitor).getByRole('img').locator('..')).toHaveCSS('touch-action', 'auto');
  await screen.send('Emulation.setPageScaleFactor', { pageScaleFactor: 1 });
  await visitor.goBack();
  await expect(visitor.getByRole('dialog')).toHaveCount(0);
  await expect(button(visitor, 'Download all')).toHaveCount(0);
  expect(await visitor.content()).not.toMatch(/gable|mara/i);

  await studio.owner.call('markInvoicePaid', { id: invoice.id });
  expect(await (await visitor.reload()).text()).toContain('<title>12 Oak St, Austin, TX</title>');
  await expect(button(visitor, 'Download all')).toBeVisible();
  await inspect(visitor, 'shared-gallery');

  await press(client, 'Revoke');
  await press(client, 'Revoke link');
  await expect(button(client, 'Create link')).toHaveCount(2);
  await visitor.reload();
  await expect(shown(visitor, /This gallery is not available/)).toBeVisible();
});

test('on a phone, an owner drags a photo, then makes a branded link and revokes it', async ({
  open,
  studio,
}) => {
  const { id } = await publish(studio);
  const page = await open(studio.owner, `/app/jobs/${id}/gallery`, { ...PHONE, hasTouch: true });
  await button(page, 'yard.jpg').tap({ trial: true });
  const { x, y } = await button(page, 'yard.jpg').boundingBox();
  // More up than across, which a browser would take for scrolling.
  await slideFinger(page, { x: x + 10, y: y + 95 }, { x: x - 25, y: y + 10 }, { holdMs: 600 });
  await expect
    .poll(async () => (await studio.owner.call('getJob', { id })).files[1].name)
    .toBe('yard.jpg');

  await press(page, 'Delivery and links');
  for (const verb of ['Create', 'Copy']) await press(page, `${verb} branded link`);
  await expect(shown(page, 'Branded link copied')).toBeVisible();
  await inspect(page, 'share-links');

  const visitor = await open(null, await page.evaluate(() => navigator.clipboard.readText()));
  await expect(shown(visitor, 'Presented by Mara Quinn')).toBeVisible();
  await expect(visitor.getByRole('link', { name: 'Gable Media' })).toBeVisible();

  await press(page, 'Revoke branded link');
  await press(sheet(page), 'Revoke');
  await expect(button(page, 'Create branded link')).toBeVisible();
  expect((await visitor.reload()).status()).toBe(404);
});
