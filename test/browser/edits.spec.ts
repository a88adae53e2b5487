import { instantAt } from '@dormer/domain';
import { assignEdit } from '../support/edits';
import { addSource, plainPhoto } from '../support/media';
import { expect, inspect, PHONE, test } from './support/fixtures';
import {
  button,
  card,
  choose,
  chooseFiles,
  fill,
  goToTab,
  inDays,
  pickTime,
  press,
  sheet,
  shown,
} from './support/steps';
import { slideFinger } from './support/gestures';

const fivePmIn = (days: number) => instantAt(inDays(days), '17:00', 'America/New_York');

test('acceptance 5: an editor declines with a reason, and the owner is told and finds the task unassigned', async ({
  open,
  studio,
}) => {
  const job = await studio.book({ startAt: fivePmIn(-1) });
  const owner = await open(studio.owner, `/app/jobs/${job.id}`);
  await press(owner, 'Add task');
  await choose(owner, 'Editor', 'Edie Tran');
  await fill(owner, { 'Notes for the editor': 'Blue skies, please' });
  await press(sheet(owner), 'Assign');
  await expect(card(owner, 'Edit tasks')).toContainText('Edie Tran');
  await goToTab(owner, 'Edits');
  await expect(card(owner, 'Editors')).toContainText('1 open');

  const editor = await open(studio.editor, '/app/my-edits', PHONE);
  await expect(shown(editor, 'Nothing due today')).toBeVisible();
  await press(editor, 'Go to that day');
  await press(editor, 'Decline');
  await fill(editor, { Reason: 'My monitor is being repaired' });
  await editor.keyboard.press('ArrowLeft');
  await press(editor, 'Decline edit');
  await expect(shown(editor, 'Nothing due this day')).toBeVisible();

  await expect(button(owner, 'Unassigned (1)')).toBeVisible();
  await expect(button(owner, /Edie Tran declined: My monitor is being repaired/)).toBeVisible();
  expect((await studio.owner.call('listNotifications')).items).toMatchObject([
    { title: 'Edie Tran declined an edit' },
  ]);
  await inspect(owner, 'edit-queue');

  await press(owner, 'Assign');
  await choose(owner, 'Editor', 'Olive Marsh');
  await press(sheet(owner), 'Assign');
  await expect(button(owner, 'Assigned (1)')).toBeVisible();
  await press(owner, 'Remove edit');
  await press(sheet(owner), 'Remove');
  await expect(shown(owner, 'The queue is clear')).toBeVisible();
  await expect(button(owner, 'Remove edit')).toBeHidden();
});

test('an editor in another zone moves through the days, commits, uploads and completes', async ({
  open,
  studio,
  server,
}) => {
  const task = await assignEdit(studio, server, { deadline: fivePmIn(3), notes: 'Blue skies' });
  await addSource(studio.photographer, task.jobId);
  const page = await open(studio.editor, '/app/my-edits', {
    ...PHONE,
    hasTouch: true,
    timezoneId: 'Asia/Manila',
  });
  await expect(shown(page, 'Nothing due today')).toBeVisible();

  await slideFinger(page, { x: 320, y: 600 }, { x: 60, y: 600 });
  await expect(shown(page, 'Nothing due this day')).toBeVisible();
  await page.keyboard.press('ArrowRight');
  await press(page, 'Next day');
  await expect(page).toHaveURL(`/app/my-edits?day=${inDays(3)}`);
  await expect(shown(page, /5:00 PM E[SD]T\s+.* AM your time/)).toBeVisible();
  await inspect(page, 'editor-day');

  await press(page, 'Commit');
  await pickTime(page, 'Ready time', '6 PM');
  await press(sheet(page), 'Commit');
  await expect(shown(page, /at or before the deadline/)).toBeVisible();
  await pickTime(page, 'Ready time', '2 PM');
  await press(sheet(page), 'Commit');
  await expect(shown(page, /Promised for .* 2:00 PM/)).toBeVisible();

  // The second file hangs, so that the task has a final while another is still going up.
  const stalled = new Promise<() => Promise<void>>((resolve) =>
    page.route('**/files/uploads', (route) =>
      route.request().postData().includes('yard.jpg')
        ? resolve(() => route.continue())
        : route.continue(),
    ),
  );
  await press(page, 'Upload');
  const buffer = await plainPhoto();
  const files = ['front.jpg', 'yard.jpg'].map((name) => ({ name, mimeType: 'image/jpeg', buffer }));
  await chooseFiles(page, button(page, 'Upload finals'), files);
  await expect(button(card(page, 'Finals'), /^front\.jpg/)).toBeVisible();
  await expect(shown(page, 'Not every file has arrived yet.')).toBeVisible();
  await expect(button(page, 'Complete edit')).toBeDisabled();
  await inspect(page, 'edit-task');

  await stalled.then((release) => release());
  await press(page, 'Complete edit');
  await press(sheet(page), 'Complete');
  await expect(shown(page, 'Edit completed')).toBeVisible();
  expect(await studio.owner.call('getTask', { id: task.id })).toMatchObject({
    state: 'done',
    finalCount: 2,
  });
});
