import { addDays, dayOf } from '@dormer/domain';
import { expect, type Locator, type Page } from '@playwright/test';
import moment from 'moment';
import type { Server } from './fixtures';

type Scope = Page | Locator;

// Screens lower in a stack stay in the page, so these find only what is showing.
export const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });
export const textbox = (scope: Scope, name: string) =>
  scope.getByRole('textbox', { name, exact: true });
export const shown = (scope: Scope, text: string | RegExp) =>
  scope.getByText(text).filter({ visible: true });
export const card = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
export const column = (page: Page, name: string) => page.getByRole('region', { name });
export const sheet = (page: Page) => page.getByRole('dialog').last();

export const press = (scope: Scope, name: string | RegExp) => button(scope, name).click();
export const goToTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export async function fill(scope: Scope, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) await textbox(scope, name).fill(value);
}

const openPicker = (page: Page, label: string) =>
  button(page, new RegExp(`^${label}(:|$)`))
    .last()
    .click();

export async function choose(page: Page, label: string, option: string) {
  await openPicker(page, label);
  await sheet(page).getByRole('button', { name: option }).first().click();
}

/** A day in the test company's time zone. */
export const inDays = (days: number) =>
  addDays(dayOf(new Date().toISOString(), 'America/New_York'), days);

/** The day must not be before the month that the picker opens on. */
export async function pickDay(page: Page, label: string, day: string) {
  await openPicker(page, label);
  await expect(button(sheet(page), 'Next month')).toBeVisible();
  while (!(await sheet(page).getByText(moment(day).format('MMMM YYYY')).isVisible()))
    await press(sheet(page), 'Next month');
  await press(sheet(page), moment(day).format('dddd, MMMM D, YYYY'));
}

export async function pickTime(page: Page, label: string, hour: string, minute = ':00') {
  await openPicker(page, label);
  for (const name of [hour, minute, 'Set time']) await press(sheet(page), name);
}

export async function chooseFiles(
  page: Page,
  opener: Locator,
  files: Parameters<Locator['setInputFiles']>[0],
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), opener.click()]);
  await chooser.setFiles(files);
}

/** Asks for a code and types it in, in the app or the portal. */
export async function signInByMail(page: Page, { mail }: Server, email: string) {
  await fill(page, { 'E-mail': email });
  await press(page, 'E-mail me a code');
  await expect(textbox(page, '6-digit code')).toBeVisible();
  await fill(page, { '6-digit code': mail.codeFor(email) });
  await press(page, 'Sign in');
}
