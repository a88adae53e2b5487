import sharp from 'sharp';
import { expect, inspect, PHONE, test } from './support/fixtures';
import {
  button,
  card,
  choose,
  chooseFiles,
  fill,
  goToTab,
  press,
  sheet,
  shown,
} from './support/steps';

test('an owner sets the brand and tiered prices, and the portal follows', async ({
  open,
  studio,
}) => {
  const page = await open(studio.owner, '/app', PHONE);
  await goToTab(page, 'More');
  await inspect(page, 'settings');
  await press(page, /^Company and brand/);
  const buffer = await sharp({ create: { width: 90, height: 90, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  await chooseFiles(page, button(page, 'Add a logo'), {
    name: 'logo.png',
    mimeType: 'image/png',
    buffer,
  });
  await expect(button(page, 'Change logo')).toBeVisible();
  await inspect(page, 'company');
  const slug = `eave-${studio.company.id.slice(0, 8)}`;
  await fill(page, { 'Company name': 'Eave & Co', 'Portal address': slug, Tax: '8,25' });
  await choose(page, 'Time zone', 'Chicago');
  await studio.owner.call('updateCompany', { brandVoice: 'Set by another owner meanwhile' });
  await press(page, 'Save');

  await press(page, /^Services and prices/);
  await press(page, 'New service');
  await fill(page, { Name: 'Video', Price: '1,250.5' });
  await press(page, 'Add tier');
  await fill(card(page, 'Tier 1'), { Price: '1500' });
  await inspect(page, 'service');
  await press(page, 'Add service');
  await expect(shown(page, 'From $1,250.50')).toBeVisible();
  await inspect(page, 'price-list');

  expect(await studio.owner.call('getCompany')).toMatchObject({
    brandVoice: 'Set by another owner meanwhile',
    taxPercent: 8.25,
    timeZone: 'America/Chicago',
  });
  const portal = await open(null, `/p/${slug}/jobs`, PHONE);
  await expect(portal).toHaveTitle('Sign in · Eave & Co');
  await inspect(portal, 'portal-sign-in');
});

test('a change of role and a removal reach the member’s open app, and the last owner can delete it all', async ({
  open,
  studio,
}) => {
  const [owner, crew] = [
    await open(studio.owner, '/app/settings/team'),
    await open(studio.photographer, '/app'),
  ];
  await expect(crew.getByRole('tab', { name: 'Schedule' })).toBeVisible();
  await press(owner, 'Invite someone');
  await owner.route('**/invites', (route) => route.fulfill({ status: 500 }), { times: 1 });
  await press(sheet(owner), 'Create invite');
  await expect(sheet(owner).getByRole('alert')).toBeInViewport();
  await button(sheet(owner), 'Create invite').dblclick();
  await expect(card(owner, 'Open invites')).toContainText('expires in 7 days');
  await inspect(owner, 'team');
  await expect(button(owner, /^Revoke invite/)).toHaveCount(1);

  await press(owner, /^Pavel Reyes/);
  await choose(owner, 'Role', 'Editor');
  await press(sheet(owner), 'Save');
  await expect(shown(sheet(owner), 'Their coming shoots become unassigned.')).toBeVisible();
  await press(sheet(owner), 'Change role');
  await expect(crew.getByRole('tab', { name: 'My edits' })).toBeVisible();

  await press(owner, 'Remove Pavel Reyes');
  await press(sheet(owner), 'Remove');
  await expect(shown(crew, 'Set up your company')).toBeVisible();
  await expect(shown(crew, 'You are no longer a member of Gable Media')).toBeVisible();
  expect(await crew.evaluate(() => JSON.stringify(localStorage))).not.toContain('Gable Media');
  await press(crew, 'I have an invite code');
  await inspect(crew, 'join');

  await press(owner, 'Back');
  await press(owner, /^Delete the company/);
  await fill(owner, { 'Company name': studio.company.name });
  await press(owner, 'Delete everything');
  await expect(shown(owner, 'Set up your company')).toBeVisible();
  await press(owner, 'Delete my account');
  await press(sheet(owner), 'Delete account');
  await expect(shown(owner, 'Sign in to Dormer')).toBeVisible();
  await expect(studio.owner.call('getMe')).rejects.toThrow();
});

test('a screen that crashes or does not load says so, and the app carries on', async ({
  open,
  studio,
}) => {
  const job = await studio.book();
  const page = await open(studio.owner, '/health');
  const garbled = { success: true, data: { ...job, lines: null } };
  await page.route(`**/api/v1/jobs/${job.id}`, (route) => route.fulfill({ json: garbled }));
  const firstPage = await (await page.request.get('/app/')).text();
  const isLaterScript = ({ pathname }: URL) =>
    pathname.endsWith('.js') && !firstPage.includes(pathname);
  await page.route(isLaterScript, (route) => route.abort());
  await page.goto(`/app/jobs/${job.id}`);
  await expect(shown(page, 'This screen did not load')).toBeVisible();
  await page.unroute(isLaterScript);
  await press(page, 'Reload');

  await expect(shown(page, 'Something went wrong')).toBeVisible();
  await inspect(page, 'crash');
  await page.unroute(`**/api/v1/jobs/${job.id}`);
  await press(page, 'Try again');
  await expect(page.getByRole('heading', { name: job.address })).toBeVisible();
});
