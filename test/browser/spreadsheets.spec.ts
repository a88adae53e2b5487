import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { dropOnWindow } from './support/gestures';
import { expect, inspect, PHONE, test } from './support/fixtures';
import { button, card, choose, chooseFiles, fill, press, sheet, shown } from './support/steps';

// The type is what Android reports for a CSV file.
const pick = (page: Page, name: string, lines: string[]) =>
  chooseFiles(page, button(page, /^Choose a spreadsheet/), {
    name,
    mimeType: 'text/comma-separated-values',
    buffer: Buffer.from(lines.join('\n')),
  });

async function confirmImport(page: Page) {
  await press(page, 'Import');
  await press(sheet(page), 'Import');
}

async function download(page: Page, name: string) {
  const [file] = await Promise.all([page.waitForEvent('download'), press(page, name)]);
  return readFile(await file.path(), 'utf8');
}

test('acceptance 9: of ten rows, two without e-mail, eight become clients and two are rejected', async ({
  open,
  studio,
}) => {
  const page = await open(studio.owner, '/app/import', PHONE);
  await pick(page, 'flyer.pdf', ['%PDF-1.7']);
  await expect(shown(page, 'This file is not a spreadsheet')).toBeVisible();
  await inspect(page, 'import-pick');

  const rows = Array.from(
    { length: 10 },
    (_, n) => `Agent ${n},${n < 8 ? `agent${n}@example.com` : ''}`,
  );
  await pick(page, 'agents.csv', ['Name,Email', ...rows]);
  await expect(shown(page, '8 rows ready, 2 to be rejected')).toBeVisible();
  await confirmImport(page);

  await expect(card(page, 'Clients created')).toContainText('8');
  await expect(card(page, 'Rejected')).toContainText('2');
  await expect(card(page, 'Rejected rows')).toContainText(
    'Row 10Missing e-mailRow 11Missing e-mail',
  );
  await inspect(page, 'import-result');
  expect(await download(page, 'Download rejected rows')).toContain('11,Missing e-mail,Agent 9');
  expect((await studio.owner.call('listClients', { q: 'Agent' })).items).toHaveLength(8);

  for (const name of ['See clients', /^Agent 0/]) await press(page, name);
  await expect(shown(page, 'Imported from agents.csv')).toBeVisible();
  await inspect(page, 'client');
});

test('an owner brings in order history, looks up the client, and takes it all out again', async ({
  open,
  studio,
}) => {
  const page = await open(studio.owner, '/app/import');
  await expect(button(page, /^Choose a spreadsheet/)).toBeEnabled();
  const orders = [
    'Agent;Email;Property;Date;Charged',
    'Ida Brackwater;ida@example.com;12 Sample Lane;03/04/2020;$1,250.00',
    'Ida Brackwater;ida@example.com;7 Specimen Court;05/06/2020;$289.90',
  ];
  await dropOnWindow(page, 'orders.csv', Buffer.from(orders.join('\n')));
  await expect(button(page, 'Import')).toBeDisabled();
  await press(page, 'Day first: Apr 3, 2020');
  await choose(page, 'Charged', 'Amount');
  await expect(card(page, 'Preview')).toContainText(/Jun 5, 2020.*\$289\.90/);
  await inspect(page, 'import-preview');
  await confirmImport(page);

  await press(page, 'See clients');
  await page.getByRole('searchbox', { name: 'Search clients' }).fill('brack');
  await expect(button(page, /^Mara Quinn/)).toBeHidden();
  await press(page, /^Ida Brackwater/);
  await expect(card(page, 'Lifetime revenue')).toContainText('$1,539.90');
  await expect(button(page, /^12 Sample Lane/)).toContainText('Apr 3, 2020');
  await press(page, 'Edit client');
  await fill(sheet(page), { Brokerage: 'Oxmere Homes' });
  await press(sheet(page), 'Save');
  await expect(shown(page, 'Oxmere Homes')).toHaveCount(2);
  await inspect(page, 'clients');
  await press(page, 'New job');
  await expect(button(page, 'Client: Ida Brackwater')).toBeVisible();

  await page.goto('/app/export');
  expect(await download(page, 'Download jobs')).toContain('Oxmere Homes,12 Sample Lane,2020-04-03');
  await inspect(page, 'export');
});
