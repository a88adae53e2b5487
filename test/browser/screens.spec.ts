import { gzipSync } from 'node:zlib';
import type { Page } from '@playwright/test';
import { createWordyStudio } from '../support/wordyStudio';
import { DESK, expect, inspect, PHONE, test } from './support/fixtures';
import { screensOf } from './support/screens';
import { button, fill, press, shown, textbox } from './support/steps';

// These show only what came with the session, until something is sent.
const READ_NOTHING = ['Settings', 'HomeBase', 'Company', 'Payments', 'Import'];

const skeletons = (page: Page) => page.getByRole('progressbar', { name: 'Loading' });
const title = (page: Page) => page.getByRole('heading', { level: 1 });

/** Words that run past the window's edge, outside anything that scrolls sideways. */
const cutOffText = (page: Page) =>
  page.evaluate(() => {
    const scrolls = (element: Element | null) =>
      !!element &&
      (getComputedStyle(element).overflowX === 'auto' || scrolls(element.parentElement));
    return [...document.querySelectorAll('[dir=auto]')]
      .filter((text) => text.getBoundingClientRect().right > innerWidth && !scrolls(text))
      .map((text) => text.textContent);
  });

test.describe.configure({ mode: 'parallel', timeout: 300_000 });

for (const device of [PHONE, DESK]) {
  test(`at ${device.viewport.width} px, every screen opens by its address, fits long names and passes axe`, async ({
    open,
    server,
  }) => {
    const studio = await createWordyStudio(server);
    const page = await open(studio.owner, '/health', device);
    for (const { name, address } of screensOf(studio)) {
      await page.goto(address);
      await expect(title(page), name).toBeVisible();
      await inspect(page, `screen-${name}`);
      await expect(
        shown(page, /leads nowhere|^Not found|did not load|went wrong/),
        name,
      ).toHaveCount(0);
      expect(new URL(page.url()).pathname.replace(/\/$/, '')).toBe(address.replace(/\/$/, ''));
      expect(await cutOffText(page), name).toEqual([]);
    }
  });
}

test('every screen shows a skeleton while it loads, then a failure with a Retry that works', async ({
  open,
  server,
}) => {
  const studio = await createWordyStudio(server);
  const page = await open(studio.owner, '/health', PHONE);
  const reads = /\/api\/v1\/(?!auth\/|me$)/;
  for (const { name, address } of screensOf(studio)) {
    if (READ_NOTHING.includes(name)) continue;
    let fail = () => {};
    const failing = new Promise<void>((resolve) => (fail = resolve));
    await page.route(reads, (route) => failing.then(() => route.fulfill({ status: 500 })));
    await page.goto(address);
    await expect(skeletons(page).first(), name).toBeVisible();

    fail();
    const failures = page.getByRole('heading', { name: /^(That did not load|No connection)$/ });
    await expect(failures.first(), name).toBeVisible();
    await page.unroute(reads);
    await expect(async () => {
      if (await failures.count()) await button(page, 'Retry').last().click({ timeout: 1000 });
      expect(await failures.or(skeletons(page)).count(), name).toBe(0);
    }).toPass({ intervals: [100] });
  }
});

test('each first page keeps within its budget of gzipped script', async ({ open, studio }) => {
  const { request } = await open(null, '/health');
  const budgets = { '/app/': 625_000, [`/p/${studio.company.portalSlug}`]: 150_000 };
  for (const [path, budget] of Object.entries(budgets)) {
    const scripts = (await (await request.get(path)).text()).match(/\/[^"]+\.js(?=")/g);
    let bytes = 0;
    for (const script of scripts)
      bytes += gzipSync(await (await request.get(script)).body()).length;
    expect(bytes, path).toBeLessThanOrEqual(budget);
  }
});

test('after a reload, a list keeps its search and filter, and Back leads where it would have', async ({
  open,
  server,
}) => {
  const { owner, editor, jobId, taskId } = await createWordyStudio(server);
  const page = await open(owner, '/app/invoices', PHONE);
  await page.getByRole('searchbox').fill('riverwalk');
  await press(page, 'Overdue');
  await expect(page).toHaveURL(/q=riverwalk/);
  await page.reload();
  await expect(page.getByRole('searchbox')).toHaveValue('riverwalk');
  await expect(button(page, /INV-/)).toHaveCount(1);

  await page.goto(`/app/jobs/${jobId}/gallery`);
  await press(page, 'Back');
  await expect(title(page)).toHaveText('Job');

  const editors = await open(editor, `/app/edits/${taskId}`, PHONE);
  await press(editors, 'Back');
  await expect(title(editors)).toHaveText('My edits');
});

test('the browser’s Back button asks before it throws away a sheet’s form', async ({
  open,
  studio,
}) => {
  const page = await open(studio.owner, '/app/settings', PHONE);
  await press(page, /^Team/);
  await press(page, 'Invite someone');
  await fill(page, { 'E-mail': 'zoe@example.com' });
  await page.evaluate(() => history.back());
  await press(page, 'Keep editing');
  await expect(textbox(page, 'E-mail')).toHaveValue('zoe@example.com');
});
