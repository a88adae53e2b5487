import { freshEmail } from '../support/studio';
import { expect, inspect, PHONE, test } from './support/fixtures';
import { button, fill, goToTab, press, shown, signInByMail } from './support/steps';

test('acceptance 1: creating a company makes its owner, a 14-day trial and an empty pipeline with the import card', async ({
  open,
  server,
}) => {
  const page = await open(null, '/app', PHONE);
  await press(page, 'Create an account');
  await fill(page, { 'Your name': 'Olive Marsh' });
  await inspect(page, 'sign-up');
  await signInByMail(page, server, freshEmail('Olive'));

  await fill(page, { 'Company name': 'Gable Media' });
  await expect(button(page, 'Time zone: New York (Eastern Time)')).toBeVisible();
  await inspect(page, 'new-company');
  const [reply] = await Promise.all([
    page.waitForResponse('**/companies'),
    press(page, 'Create company'),
  ]);
  const { company, member } = (await reply.json()).data;
  expect(member.role).toBe('owner');
  expect((Date.parse(company.trialEndsAt) - Date.now()) / 86_400_000).toBeCloseTo(14);

  await expect(shown(page, 'Create your first job or import')).toBeInViewport();
  await inspect(page, 'pipeline-empty');

  await press(page, 'Show');
  await press(page, /^Copy your portal’s link/);
  await expect(shown(page, 'Getting set up: 1 of 4 done')).toBeVisible();
  await press(page, 'Show');
  await press(page, 'Hide for good');
  await expect(shown(page, /Get(ting)? set up/)).toHaveCount(0);
});

test('a wrong code shows the reason, a link survives signing in, and signing out sticks', async ({
  open,
  server,
  studio,
}) => {
  const job = await studio.book();
  const page = await open(null, `/app/jobs/${job.id}`);
  await fill(page, { 'E-mail': studio.editor.email });
  await press(page, 'E-mail me a code');
  await expect(shown(page, 'Check your e-mail')).toBeVisible();
  const code = server.mail.codeFor(studio.editor.email);
  await fill(page, { '6-digit code': code === '111111' ? '222222' : '111111' });
  await press(page, 'Sign in');
  await expect(page.getByRole('alert')).toHaveText(/That code is not right/);
  await inspect(page, 'sign-in-code');

  await fill(page, { '6-digit code': code });
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: job.address })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: job.address })).toBeVisible();

  await goToTab(page, 'Settings');
  await press(page, 'Sign out');
  await expect(shown(page, 'Sign in to Dormer')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'Sign in to Dormer')).toBeVisible();
});
