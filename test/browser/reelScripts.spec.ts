import { cannedAssistant } from '../assistant/cannedAssistant';
import { expect, inspect, PHONE, test } from './support/fixtures';
import { card, fill, press, shown, textbox } from './support/steps';

test('acceptance 6: four answers give a hook and numbered shots, saved to the job, even after a failure', async ({
  open,
  studio,
  server,
}) => {
  await studio.owner.call('updateCompany', { brandVoice: 'Warm and unhurried' });
  const { id } = await studio.book();
  const page = await open(studio.photographer, `/app/jobs/${id}`, PHONE);
  await press(page, 'New script');
  await fill(page, {
    'Property highlights': 'Roof deck, walk-in closet',
    'Target buyer': 'Works from home',
    'Tone adjustment': 'Playful',
  });
  await press(page, '15 s');

  server.model.assistant = { answer: async () => 'Not a script' };
  await press(page, 'Write script');
  await expect(shown(page, 'The assistant is not available')).toBeVisible();
  await inspect(page, 'reel-questions');
  server.model.assistant = cannedAssistant;
  await press(page, 'Retry');
  await expect(textbox(page, 'Hook')).toHaveValue(/^Roof deck/);

  await press(page, 'Move shot 3 up');
  await press(page, 'Remove shot 4');
  await press(page, 'Fit the shots to 15 seconds');
  await inspect(page, 'reel-script');
  await press(page, 'Save to job');

  await expect(card(page, 'Reel scripts').getByRole('listitem')).toHaveText([
    /^1The front/,
    /^2Walk-in closet/,
    /^3Roof deck/,
  ]);
  expect((await studio.owner.call('getJob', { id })).reelScripts).toMatchObject([
    { answers: { targetBuyer: 'Works from home', tone: 'Playful', seconds: 15 } },
  ]);
});

test('a script written by hand is flagged for fair housing, mended and copied', async ({
  open,
  studio,
}) => {
  const page = await open(studio.owner, `/app/jobs/${(await studio.book()).id}/reel`);
  await fill(page, { 'Property highlights': 'Tall windows' });
  await press(page, 'Write by hand');
  await fill(page, { Hook: 'A loft perfect for couples' });
  await expect(shown(page, 'Reword “perfect for couples”')).toBeVisible();
  for (const [index, Subject] of ['Wheelchair ramp', 'Hall', 'Range'].entries()) {
    await fill(card(page, `Shot ${index + 1}`), { Subject });
  }
  await press(page, 'Save to job');
  await expect(card(page, 'Reel scripts')).toContainText('Reword “perfect for couples”.');

  await press(page, 'Edit script');
  await fill(page, { Hook: 'A loft full of light' });
  await press(page, 'Add shot');
  await fill(card(page, 'Shot 4'), { Subject: 'Skyline' });
  await press(page, 'Save to job');
  await expect(shown(page, 'The shots add up to 33 seconds')).toBeVisible();
  await fill(card(page, 'Shot 1'), { Seconds: '7' });
  await press(page, 'Save to job');

  await expect(card(page, 'Reel scripts')).toContainText('A loft full of light');
  await press(page, 'Copy script');
  await expect(shown(page, 'Script copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^Hook: A loft full of light\n\n1\. Wide \(7 s\): Wheelchair ramp\n.*4\. Wide \(3 s\): Skyline$/s,
  );
});

test('on a server with no model, the writer opens ready for writing by hand', async ({
  open,
  studio,
}) => {
  const page = await open(studio.owner, '/health');
  const data = { ...(await studio.owner.call('getMe')), hasAssistant: false };
  await page.route('**/v1/me', (route) => route.fulfill({ json: { success: true, data } }));
  await page.goto(`/app/jobs/${(await studio.book()).id}/reel`);
  await expect(textbox(page, 'Hook')).toBeVisible();
  await expect(shown(page, /Four questions|Write again/)).toHaveCount(0);
});
