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

const MAX_TABS = 150;
const withoutMouse = new WeakSet<Page>();

/** From here on, these steps reach each of the page's controls with the Tab key. */
export const keyboardOnly = (page: Page) => withoutMouse.add(page) && page;

async function tabTo(control: Locator) {
  await expect(control).toBeEnabled();
  for (let tabs = 0; tabs < MAX_TABS; tabs++) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await control.page().keyboard.press('Tab');
  }
  throw new Error(`The Tab key never reaches ${control}`);
}

export async function activate(control: Locator) {
  if (!withoutMouse.has(control.page())) return control.click();
  await tabTo(control);
  await control
    .page()
    .keyboard.press((await control.getAttribute('role')) === 'checkbox' ? 'Space' : 'Enter');
}

export const press = (scope: Scope, name: string | RegExp) => activate(button(scope, name));
export const goToTab = (page: Page, name: string) => activate(page.getByRole('tab', { name }));

export async function fill(scope: Scope, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) {
    const field = textbox(scope, name);
    if (withoutMouse.has(field.page())) await tabTo(field);
    await field.fill(value);
  }
}

const openPicker = (page: Page, label: string) =>
  activate(button(page, new RegExp(`^${label}(:|$)`)).last());

export async function choose(page: Page, label: string, option: string) {
  await openPicker(page, label);
  await activate(sheet(page).getByRole('button', { name: option }).first());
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
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), activate(opener)]);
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
