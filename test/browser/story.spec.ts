import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { plainPhoto } from '../support/media';
import { freshEmail } from '../support/studio';
import { expect, PHONE, test } from './support/fixtures';
import {
  activate,
  button,
  card,
  choose,
  chooseFiles,
  column,
  fill,
  goToTab,
  inDays,
  keyboardOnly,
  pickDay,
  press,
  sheet,
  shown,
  signInByMail,
} from './support/steps';

test('one shoot goes from booking to delivery, through four people who use only the keyboard', async ({
  open,
  server,
}) => {
  test.slow();
  const emails = Object.fromEntries(
    ['Olive', 'Pavel', 'Edie', 'Mara'].map((name) => [name, freshEmail(name)]),
  );

  async function followMailedLink(name: string, subject: RegExp, device?) {
    const mail = () => server.mail.to(emails[name]).find((each) => subject.test(each.subject));
    await expect.poll(mail).toBeDefined();
    return keyboardOnly(await open(null, /http\S+/.exec(mail().text)[0], device));
  }

  async function signUp(page: Page, name: string) {
    await fill(page, { 'Your name': name });
    await signInByMail(page, server, emails[name]);
  }

  async function join(name: string, device?) {
    const page = await followMailedLink(name, /^Join/, device);
    await signUp(page, name);
    await press(page, 'Join the team');
    await expect(shown(page, 'No jobs yet')).toBeVisible();
    return page;
  }

  const owner = keyboardOnly(await open(null, '/app'));

  await test.step('the owner creates a company, a service and two invites', async () => {
    await press(owner, 'Create an account');
    await signUp(owner, 'Olive');
    await fill(owner, { 'Company name': 'Gable Media' });
    await press(owner, 'Create company');

    await press(owner, /^Add your services/);
    await press(owner, 'Add a service');
    await fill(owner, { Name: 'Photos', Price: '195' });
    await press(owner, 'Add service');
    await expect(shown(owner, '$195.00')).toBeVisible();
    await press(owner, 'Back');

    await press(owner, /^Invite your crew/);
    for (const [name, role] of Object.entries({ Pavel: 'Photographer', Edie: 'Editor' })) {
      await press(owner, 'Invite someone');
      await choose(owner, 'Role', role);
      await fill(owner, { 'E-mail': emails[name] });
      await press(owner, 'Create invite');
      await expect(card(owner, 'Open invites')).toContainText(emails[name]);
    }
  });

  const photographer = await join('Pavel', PHONE);
  const editor = await join('Edie');

  await test.step('the owner books the shoot and its edit', async () => {
    await goToTab(owner, 'Pipeline');
    await press(owner, 'Create a job');
    await press(owner, 'New client');
    await fill(owner, { Name: 'Mara', 'E-mail': emails.Mara });
    await press(owner, 'Add client');
    await expect(button(owner, 'Client: Mara')).toBeVisible();
    await fill(owner, { Address: '12 Oak St', 'Access notes': 'Lockbox 4417' });
    await activate(owner.getByRole('checkbox', { name: 'Photos' }));
    await pickDay(owner, 'Start date', inDays(1));
    await choose(owner, 'Photographer', 'Pavel');
    await press(owner, 'Create job');

    await press(owner, 'Add task');
    await choose(owner, 'Editor', 'Edie');
    await press(sheet(owner), 'Assign');
  });

  await test.step('the photographer shoots it', async () => {
    await press(photographer, /^12 Oak St/);
    await expect(shown(photographer, 'Lockbox 4417')).toBeVisible();
    await press(photographer, 'Mark as shot');
  });

  await test.step('it cannot move to edited until the editor has finished', async () => {
    await press(owner, 'Mark as edited');
    await expect(shown(owner, 'edits not done')).toBeVisible();

    await goToTab(editor, 'My edits');
    await press(editor, 'Go to that day');
    await press(editor, /^12 Oak St/);
    const buffer = await plainPhoto({ width: 3000, height: 2000 });
    await chooseFiles(editor, button(editor, 'Upload finals'), {
      name: 'front.jpg',
      mimeType: 'image/jpeg',
      buffer,
    });
    await expect(button(card(editor, 'Finals'), /^front\.jpg/).locator('img')).toBeVisible();
    await press(editor, 'Complete edit');
    await press(sheet(editor), 'Complete');
    await expect(card(owner, 'Edit tasks')).toContainText('Done');
    await press(owner, 'Mark as edited');
  });

  await test.step('the owner invoices and publishes', async () => {
    await press(owner, 'Create invoice');
    await press(owner, 'Send invoice');
    await fill(sheet(owner), { 'Payment link': 'https://pay.example.com/gable' });
    await press(sheet(owner), 'Send');
    await expect(card(owner, 'Reminder log')).toContainText('Invoice e-mailed');
    await press(owner, 'Back');
    await press(owner, 'Mark as invoiced');

    await press(owner, /^Publish/);
    await press(sheet(owner), /^Publish/);
    await expect(shown(owner, /Published/).first()).toBeVisible();
    await press(owner, 'Mark as delivered');
    await goToTab(photographer, 'Pipeline');
    await expect(column(photographer, 'Delivered')).toContainText('12 Oak St');
  });

  await test.step('the client signs in, downloads at 1024 px and sees the invoice', async () => {
    const client = await followMailedLink('Mara', /ready/, PHONE);
    await signInByMail(client, server, emails.Mara);
    await press(client, /^Photo 1,/);
    await press(client, 'Download');
    const [download] = await Promise.all([
      client.waitForEvent('download'),
      press(sheet(client), /^1024 px/),
    ]);
    expect(await sharp(await download.path()).metadata()).toMatchObject({
      width: 1024,
      height: 683,
    });

    await press(client, 'Close viewer');
    await activate(client.getByRole('link', { name: 'Open invoice' }));
    await expect(client.getByRole('link', { name: 'Pay $195.00' })).toBeVisible();
    await activate(client.getByRole('link', { name: 'Invoices' }));
    await expect(client.getByRole('link', { name: /INV-0001.*\$195\.00/ })).toBeVisible();
    await expect(client).toHaveTitle('Invoices · Gable Media');
  });
});
