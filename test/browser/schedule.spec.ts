import { instantAt, showDay } from '@dormer/domain';
import moment from 'moment';
import { assignEdit } from '../support/edits';
import { expect, inspect, PHONE, test } from './support/fixtures';
import {
  button,
  card,
  fill,
  goToTab,
  inDays,
  pickDay,
  pickTime,
  press,
  sheet,
  shown,
} from './support/steps';

const at = (days: number, time: string) => instantAt(inDays(days), time, 'America/New_York');

test('a photographer opens the app at 07:30, sets a home base, and finds the route and the inbox', async ({
  open,
  studio,
}) => {
  await studio.book({ startAt: at(0, '09:00'), lat: 40.7, lng: -74, accessNotes: 'Lockbox 4471' });
  await studio.book({ startAt: at(0, '10:15'), lat: 40.9, lng: -74 });
  const page = await open(studio.photographer, 'about:blank', PHONE);
  await page.clock.setSystemTime(at(0, '07:30'));
  await page.goto('/app');

  await press(page, /^Briefing. 9:00 AM: 1 Oak St. Drive time unknown/);
  await press(page, 'Set it');
  await fill(page, { Coordinates: '40.6, -74' });
  await inspect(page, 'home-base');
  await press(page, 'Save');
  await expect(card(page, 'Your route')).toContainText(
    /Leave by 8:42 AM, about 18 min.*Lockbox 4471.*14 min before the previous shoot ends.*2 Oak St/,
  );
  await inspect(page, 'briefing');

  await press(page, 'Back');
  const job = await studio.book({ address: '7 Birch Ln' });
  await press(page, /^Inbox, \d unread/);
  await inspect(page, 'inbox');
  await press(page, /^New shoot for you 7 Birch Ln/);
  await expect(page).toHaveURL(`/app/jobs/${job.id}`);
  await press(page, 'Back');
  await expect(button(page, /^New shoot for you 7 Birch Ln.*[AP]M$/)).toBeVisible();
});

test('an owner reads the day by photographer, and is warned of a drive that is too tight', async ({
  open,
  studio,
  server,
}) => {
  const { id } = await studio.book({
    address: '1 Oak St, Newark, NJ 07102',
    startAt: at(1, '08:00'),
  });
  await studio.book({ startAt: at(1, '11:00'), photographerId: null });
  await studio.book({ startAt: at(0, '11:00') });
  const task = await assignEdit(studio, server, { id });
  await studio.editor.call('declineTask', { id: task.id, reason: 'Away' });

  const page = await open(studio.owner, '/app');
  await press(page, /^Briefing. 1 shoot today/);
  await expect(card(page, 'Edits unassigned')).toContainText('1');
  await goToTab(page, 'Schedule');
  await press(page, 'Next day');
  await expect(
    button(page, `${moment(inDays(1)).format('dddd, MMMM D, YYYY')}, 2 shoots`),
  ).toBeVisible();
  await expect(card(page, 'Pavel Reyes')).toContainText('1 Oak St');
  await expect(card(page, 'No photographer')).toContainText('2 Oak St');
  await inspect(page, 'schedule');

  await press(page, 'Pavel Reyes');
  await expect(card(page, 'No photographer')).toBeHidden();
  await press(page, 'New job');
  await fill(page, { Address: '9 Elm St, Stamford, CT 06901' });
  await expect(shown(page, /^The drive from 1 Oak St.* takes about 1 h.*no time/)).toBeVisible();
  await pickTime(page, 'Start time', '11 AM');
  await expect(shown(page, /^The drive from/)).toBeHidden();
});

test('a photographer sets hours and time off, and makes and revokes a calendar feed', async ({
  open,
  studio,
}) => {
  await studio.book({ startAt: at(1, '10:00') });
  const page = await open(studio.photographer, `/app/schedule?day=${inDays(1)}`, PHONE);
  await press(page, 'Your hours and time off');
  await press(card(page, 'Time off'), 'Add');
  await pickDay(page, 'First day', inDays(1));
  await press(sheet(page), 'Add time off');
  await expect(shown(page, 'Time off added, with 1 shoot still booked')).toBeVisible();
  await expect(card(page, 'Time off')).toContainText(showDay(inDays(1)));

  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await pickTime(page, 'Until', '7 AM');
  await press(page, 'Save');
  await expect(card(page, 'Saturday')).toContainText('End after the start');
  await pickTime(page, 'Until', '1 PM');
  await inspect(page, 'hours');
  await press(page, 'Save');
  await expect(shown(page, 'Time off, but booked')).toBeVisible();
  await inspect(page, 'schedule');
  const { weeklyHours } = (await studio.owner.call('listAvailability')).items.at(-1);
  expect([weeklyHours[0], weeklyHours[6]]).toEqual([null, { from: '08:00', to: '13:00' }]);

  await press(page, /^Calendar feed/);
  await press(page, 'Create link');
  await press(page, 'Copy link');
  const url = await page.evaluate(() => navigator.clipboard.readText());
  expect(await (await fetch(url)).text()).toContain('1 Oak St');
  await inspect(page, 'calendar-feed');
  await press(page, 'Revoke link');
  await press(sheet(page), 'Revoke');
  await expect(button(page, 'Create link')).toBeVisible();
  expect((await fetch(url)).status).toBe(404);
});
