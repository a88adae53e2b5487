import { instantAt } from '@dormer/domain';
import type { Page, Route } from '@playwright/test';
import moment from 'moment';
import { freshEmail } from '../support/studio';
import { expect, inspect, PHONE, test } from './support/fixtures';
import {
  button,
  column,
  fill,
  inDays,
  press,
  sheet,
  shown,
  signInByMail,
  textbox,
} from './support/steps';

const at = (days: number, time: string) => instantAt(inDays(days), time, 'America/New_York');
const service = (page: Page, name: string) => page.getByRole('checkbox', { name });

async function pickSlot(page: Page, days: number, time: string) {
  await press(page, moment(inDays(days)).format('dddd, MMMM D, YYYY'));
  await button(page, new RegExp(`^${time}`))
    .last()
    .click();
}

test.beforeEach(({ studio: { owner } }) =>
  owner.call('createService', {
    name: 'Drone',
    price: 10_000,
    durationMin: 30,
    addOn: true,
    tiers: [{ minSqft: 2000, price: 12_500, durationMin: 30 }],
  }),
);

test('a new client books by form on a phone, through a reload, then moves and cancels', async ({
  open,
  studio,
  server,
}) => {
  const page = await open(null, `/p/${studio.company.portalSlug}`, {
    ...PHONE,
    timezoneId: 'Asia/Tokyo',
  });
  await service(page, 'Drone').check();
  await press(page, 'Review booking');
  await expect(shown(page, /^Choose a main service$/)).toBeInViewport();
  await expect(shown(page, 'Choose a date and time')).toHaveCount(0);
  await service(page, 'Photos').check();
  await fill(page, { Address: '12 Oak St', 'Access notes': 'Lockbox 4471' });
  await pickSlot(page, 5, '10:00');
  await press(page, 'Review booking');
  await expect(textbox(page, 'Size in square feet')).toBeFocused();
  const asking = new Promise<Route>((resolve) =>
    page.route('**/days?*2400*', resolve, { times: 1 }),
  );
  await fill(page, { 'Size in square feet': '2,400' });
  const asked = await asking;
  await expect(button(page, '10:00 AM')).toBeVisible();
  await asked.continue();
  await expect(shown(page, '$325.00')).toBeVisible();
  await inspect(page, 'booking-form');

  await press(page, 'Review booking');
  const email = freshEmail('Tobin');
  await fill(page, { 'Your name': 'tobin', 'E-mail': email });
  await press(page, 'E-mail me a code');
  await expect(textbox(page, '6-digit code')).toBeVisible();
  await page.reload();
  await fill(page, { '6-digit code': server.mail.codeFor(email) });
  await press(page, 'Sign in');
  await expect(button(page, 'Confirm')).toBeVisible();
  await expect(sheet(page)).toContainText(/Lockbox 4471.*online until .* 10:00 AM E[DS]T/);
  await fill(page, { Phone: '512 555 0142' });
  await inspect(page, 'booking-review');
  await press(page, 'Change details');
  await fill(page.getByRole('dialog', { name: 'Your account' }), {
    'Your name': 'Tobin Vale',
    Brokerage: 'Vale Realty',
  });
  await inspect(page, 'portal-account');
  await press(page, 'Save details');
  await press(page, 'Confirm');
  await expect(shown(page, 'Your shoot is booked')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'Your shoot is booked')).toBeVisible();
  await inspect(page, 'booking-done');
  expect((await studio.owner.call('listJobs')).items).toMatchObject([
    {
      clientName: 'Tobin Vale',
      accessNotes: 'Lockbox 4471',
      startAt: at(5, '10:00'),
      quoteTotal: 32_500,
    },
  ]);
  expect((await studio.owner.call('listClients', { q: email })).items).toMatchObject([
    { phone: '512 555 0142', brokerage: 'Vale Realty' },
  ]);
  await page.getByRole('link', { name: 'Book a shoot' }).click();
  await expect(textbox(page, 'Access notes')).toBeEmpty();

  await page.getByRole('link', { name: 'My jobs' }).click();
  await expect(column(page, 'Upcoming')).toContainText('Booked');
  await inspect(page, 'my-jobs');
  await page.getByRole('link', { name: '12 Oak St' }).click();
  await expect(page.locator('[aria-current=step]')).toContainText('The shoot');
  await press(page, 'Change access notes');
  await expect(textbox(page, 'Access notes')).toHaveValue('Lockbox 4471');
  await fill(page, { 'Access notes': 'Lockbox 9' });
  await press(page, 'Save notes');
  await press(page, 'Reschedule');
  await pickSlot(page, 6, '2:30');
  await inspect(page, 'reschedule');
  await press(page, /^Move to/);
  await press(page, 'Cancel shoot');
  await press(sheet(page), 'Cancel shoot');
  await expect(shown(page, /^Cancelled$/)).toBeVisible();
  expect((await studio.owner.call('listJobs')).items).toMatchObject([
    { stage: 'cancelled', startAt: at(6, '14:30'), accessNotes: 'Lockbox 9' },
  ]);
  await page.getByRole('link', { name: 'My jobs' }).click();
  await expect(column(page, 'Past and cancelled')).toContainText('12 Oak St');
});

test('a new client books by chat on a phone, and the owner reads the conversation', async ({
  open,
  studio,
  server,
}) => {
  const page = await open(null, `/p/${studio.company.portalSlug}`, PHONE);
  const message = 'photos and drone for 12 Oak St, 2,400 sq ft, Thursday morning';
  await fill(page, { Message: message });
  await press(page, 'Send');
  await press(column(page, 'Book by chat'), /^9:30/);
  await expect(page.getByRole('form', { name: 'Proposal' })).toContainText(/Thu.*9:30.*\$325\.00/);
  await expect(textbox(page, 'Address')).toHaveValue('12 Oak St');
  await inspect(page, 'booking-chat');

  await press(page, 'Review and confirm');
  await fill(page, { 'Your name': 'June Takeda' });
  await signInByMail(page, server, freshEmail('June'));
  await press(page, 'Confirm');
  await expect(shown(page, 'Your shoot is booked')).toBeVisible();

  const [job] = (await studio.owner.call('listJobs')).items;
  const desk = await open(studio.owner, `/app/jobs/${job.id}`);
  await press(desk, 'Read the conversation');
  await expect(sheet(desk)).toContainText(message);
  await inspect(desk, 'booking-conversation');
});

test('the form carries on when the model fails, and Confirm shows what changed', async ({
  open,
  studio,
  server,
}) => {
  const page = await open(studio.client, `/p/${studio.company.portalSlug}`);
  await fill(page, { Message: 'Photos for 9 Elm St' });
  const [sent] = await Promise.all([page.waitForRequest('**/assistant'), press(page, 'Send')]);
  expect(Object.keys(sent.headers())).toEqual(
    expect.arrayContaining(['authorization', 'idempotency-key']),
  );
  await expect(service(page, 'Photos')).toBeChecked();
  server.model.assistant = { answer: async () => 'Sure!' };
  await fill(page, { Message: 'Next week' });
  await press(page, 'Send');
  await expect(shown(page, 'You can carry on with the form')).toBeVisible();
  await expect(textbox(page, 'Message')).toHaveValue('Next week');
  await pickSlot(page, 7, '10:00');
  await inspect(page, 'booking-fallback');

  await press(page, 'Review booking');
  await studio.owner.call('updateService', { id: studio.service.id, price: 22_000 });
  await press(page, 'Confirm');
  await expect(shown(page, 'The price has changed from $200.00 to $220.00.')).toBeVisible();
  await expect(service(page, '$220.00')).toBeChecked();

  await press(page, 'Review booking');
  for (const { id } of [studio.owner, studio.photographer]) {
    await studio.book({ startAt: at(7, '10:00'), photographerId: id });
  }
  await press(page, 'Confirm');
  await expect(shown(page, '10:00 AM is taken')).toBeVisible();
  await pickSlot(page, 7, '1:00');
  await press(page, 'Review booking');
  await press(page, 'Confirm');
  await expect(shown(page, 'Your shoot is booked')).toBeVisible();
  await expect(shown(page, '9 Elm St')).toBeVisible();
});

async function reviewPhotos(page: Page) {
  await service(page, 'Photos').check();
  await fill(page, { Address: '12 Oak St' });
  await pickSlot(page, 5, '10:00');
  await press(page, 'Review booking');
}

test('after a lost reply to Confirm, neither a reload nor another time books twice', async ({
  open,
  studio,
}) => {
  await studio.owner.call('updateAvailability', { id: studio.owner.id, takesBookings: false });
  await studio.owner.call('updateCompany', { changeCutoffHours: 7 * 24 });
  const page = await open(studio.client, `/p/${studio.company.portalSlug}`);
  await page.route('**/bookings', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await reviewPhotos(page);
  await expect(sheet(page)).toContainText('cannot be rescheduled or cancelled online');
  await expect(sheet(page)).not.toContainText('contact');
  await press(page, 'Confirm');
  await expect(sheet(page)).toContainText('cannot be reached');

  await page.reload();
  await expect(button(page, '2:00 PM')).toBeVisible();
  await expect(sheet(page)).toContainText('10:00 AM');
  await press(page, 'Close');
  await pickSlot(page, 5, '2:00');
  await press(page, 'Review booking');
  await press(page, 'Confirm');
  await expect(shown(page, 'Your first try had already gone through')).toBeVisible();
  expect((await studio.owner.call('listJobs')).items).toMatchObject([{ startAt: at(5, '10:00') }]);
});

test('a browser with no site data and no popovers books, and outlasts a toast', async ({
  open,
  studio,
}) => {
  const page = await open(studio.client, `/p/${studio.company.portalSlug}`);
  await page.addInitScript(() => {
    delete HTMLElement.prototype.showPopover;
    Object.defineProperty(window, 'sessionStorage', {
      get() {
        throw new DOMException('Blocked', 'SecurityError');
      },
    });
  });
  await page.reload();
  await reviewPhotos(page);
  for (const name of ['Confirm', 'Your account', 'Save details']) await press(page, name);
  await expect(page.getByText('Your details are saved')).toBeAttached();
  await expect(shown(page, 'Your shoot is booked')).toBeVisible();
});

test('an owner sets who flies the drone, the notice and the colour', async ({ open, studio }) => {
  const page = await open(studio.owner, '/app/settings/booking', PHONE);
  await press(page, /^Pavel Reyes/);
  await service(page, 'Drone').click();
  await press(sheet(page), 'Save');
  await expect(shown(page, 'Everything but Drone')).toBeVisible();
  await fill(page, { Notice: '12' });
  await page.getByRole('radio', { name: 'Teal' }).click();
  await inspect(page, 'booking-settings');
  await press(page, 'Save');
  await expect(shown(page, 'Settings saved')).toBeVisible();
  expect(await studio.owner.call('getCompany')).toMatchObject({
    bookingNoticeHours: 12,
    brandColor: '#0F766E',
  });
});
