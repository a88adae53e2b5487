import sharp from 'sharp';
import { sentInvoice } from '../../../test/support/invoices';
import { newAccount } from '../../../test/support/studio';
import { refusalOf, testServer } from './support/server';

const server = testServer();
const draft = { name: 'Élan & Co. Photo', timeZone: 'Europe/Paris', currency: 'EUR' };

describe('a new company', () => {
  test('has its founder as owner, a 14-day trial and an empty pipeline', async () => {
    const founder = await newAccount(server, 'Olive');
    const { company, member } = await founder.call('createCompany', draft);
    expect(member.role).toBe('owner');
    expect(company).toMatchObject({
      plan: 'trial',
      trialEndsAt: '2027-06-15T12:00:00.000Z',
      portalSlug: 'elan-co-photo',
    });
    expect((await founder.call('getPipeline')).columns.map(({ count }) => count)).toEqual([
      0, 0, 0, 0, 0,
    ]);
    expect((await refusalOf(founder.call('createCompany', draft))).code).toBe('ALREADY_A_MEMBER');
  });

  test.each([
    ['timeZone', 'Mars/Base'],
    ['currency', 'XXX'],
    ['portalSlug', 'no spaces'],
  ])('refuses the %s %s', async (field, value) => {
    const founder = await newAccount(server, 'Olive');
    const { details } = await refusalOf(
      founder.call('createCompany', { ...draft, [field]: value }),
    );
    expect(Object.keys(details.fields)).toEqual([field]);
  });
});

describe('settings', () => {
  test('a changed slug keeps the old address working, and out of others’ reach', async () => {
    const [studio, rival] = [await server.studio(), await server.studio()];
    await studio.owner.call('updateCompany', { portalSlug: 'gable-new' });
    expect((await studio.visitor.call('getStorefront')).portalSlug).toBe('gable-new');
    const grab = rival.owner.call('updateCompany', { portalSlug: studio.company.portalSlug });
    expect((await refusalOf(grab)).code).toBe('SLUG_TAKEN');
  });

  test('a change leaves the other settings alone', async () => {
    const { owner } = await server.studio();
    const before = await owner.call('updateCompany', {
      contactEmail: 'hi@example.com',
      contactPhone: '555',
      taxPercent: 9.975,
    });
    expect(await owner.call('updateCompany', { name: 'New' })).toEqual({
      ...before,
      name: 'New',
      taxPercent: 9.975,
    });
  });

  test('prices keep their face value in a currency with other decimals', async () => {
    const { owner, book } = await server.studio();
    const { id } = await book();
    await owner.call('updateCompany', { currency: 'JPY' });
    expect((await owner.call('listServices')).items[0].price).toBe(200);
    expect(await owner.call('getJob', { id })).toMatchObject({
      quoteTotal: 200,
      lines: [{ price: 200 }],
    });
  });

  test('a logo is served as a small PNG, and what is no picture is refused', async () => {
    const { owner } = await server.studio();
    const create = { width: 2000, height: 1000, channels: 3, background: 'teal' } as const;
    const logoKey = await owner.upload('logo.jpg', await sharp({ create }).jpeg().toBuffer());
    const { logoUrl } = await owner.call('updateCompany', { logoKey });
    const served = Buffer.from(await (await fetch(logoUrl)).arrayBuffer());
    expect(await sharp(served).metadata()).toMatchObject({
      format: 'png',
      width: 512,
      height: 256,
    });

    const page = await owner.upload('logo.png', Buffer.from('<script>alert(1)</script>'));
    expect((await refusalOf(owner.call('updateCompany', { logoKey: page }))).code).toBe(
      'NOT_A_PICTURE',
    );
  });

  test('crew are not sent the goal, other people’s homes, or hidden prices', async () => {
    const { owner, photographer, editor, book } = await server.studio();
    await owner.call('updateCompany', { revenueGoalAmount: 777_777, hidePrices: true });
    await photographer.call('updateMember', {
      id: photographer.id,
      homeBase: { lat: 40.5, lng: -74 },
    });
    const { id } = await book();
    const replies = await Promise.all(
      ['getMe', 'getCompany', 'listMembers', 'listServices', 'getPipeline', 'getJob'].map((name) =>
        editor.call(name, { id }),
      ),
    );
    expect(JSON.stringify(replies)).not.toMatch(/revenueGoal|"lat":40.5|"price"|quoteTotal/);
  });
});

describe('the team', () => {
  test('an invite is mailed, works once however it is typed, and lasts 7 days', async () => {
    const { owner, company } = await server.studio();
    const { code } = await owner.call('createInvite', { role: 'editor', email: 'lee@example.com' });
    const unused = await owner.call('createInvite', { role: 'editor' });
    await server.work();
    expect(server.mail.to('lee@example.com')[0].text).toContain(code);

    const [first, second] = [await newAccount(server, 'Lee'), await newAccount(server, 'Kim')];
    const typed = ` ${code.slice(0, 5)}-${code.slice(5)}`.toLowerCase();
    expect(await first.call('acceptInvite', { code: typed })).toMatchObject({
      company: { id: company.id },
      member: { role: 'editor' },
    });
    expect((await refusalOf(second.call('acceptInvite', { code }))).code).toBe('NOT_FOUND');
    server.passMinutes(7 * 24 * 60);
    expect((await refusalOf(second.call('acceptInvite', unused))).code).toBe('NOT_FOUND');
  });

  test('a revoked invite lets nobody in', async () => {
    const { owner } = await server.studio();
    const { id, code } = await owner.call('createInvite', { role: 'editor' });
    await owner.call('revokeInvite', { id });
    const joining = (await newAccount(server, 'Lee')).call('acceptInvite', { code });
    expect((await refusalOf(joining)).code).toBe('NOT_FOUND');
  });

  test('two owners who step down at once leave one', async () => {
    const { owner, editor, hire } = await server.studio();
    const partner = await hire('owner', 'Pat');
    await Promise.allSettled(
      [owner, partner].map(({ call, id }) => call('updateMember', { id, role: 'editor' })),
    );
    expect(
      (await editor.call('listMembers')).items.filter(({ role }) => role === 'owner'),
    ).toHaveLength(1);
  });

  test('crew cannot change a role or another member', async () => {
    const { editor, owner } = await server.studio();
    for (const change of [
      { id: editor.id, role: 'owner' },
      { id: owner.id, pushEnabled: false },
    ]) {
      expect((await refusalOf(editor.call('updateMember', change))).code).toBe('NOT_ALLOWED');
    }
  });

  test('removal ends calls and sockets, keeps history and frees coming shoots', async () => {
    const { owner, photographer, book } = await server.studio();
    const [done, coming] = [await book(), await book()];
    await photographer.call('moveJob', { id: done.id, to: 'shot', updatedAt: done.updatedAt });
    const { closed } = await server.listen(photographer);

    await owner.call('removeMember', { id: photographer.id });
    await closed;
    expect(await (await server.listen(photographer)).closed).toBe(4401);
    expect((await refusalOf(photographer.call('getPipeline'))).code).toBe('NOT_ALLOWED');
    expect(await owner.call('getJob', { id: done.id })).toMatchObject({
      photographerName: 'Pavel Reyes',
      stageEvents: [{ byName: 'Pavel Reyes' }],
    });
    expect((await owner.call('getJob', { id: coming.id })).photographerId).toBeNull();
  });

  test('the owner hears of the shoots that someone who leaves was to do', async () => {
    const { owner, photographer, book } = await server.studio();
    await book();
    await photographer.call('deleteAccount');
    expect((await owner.call('listNotifications')).items).toMatchObject([
      { title: '1 shoot to give out again' },
    ]);
  });

  test('a former owner keeps no figures in their inbox, no export and no code to come back with', async () => {
    const studio = await server.studio();
    const partner = await studio.hire('owner', 'Pat');
    const spare = await partner.call('createInvite', { role: 'owner' });
    await studio.client.call('reportPayment', await sentInvoice(studio));
    const { url } = (await partner.call('listExports')).items[0];
    const inbox = async () => (await partner.call('listNotifications')).items;
    expect(await inbox()).toHaveLength(1);

    await studio.owner.call('updateMember', { id: partner.id, role: 'editor' });
    expect([await inbox(), (await fetch(url)).status]).toEqual([[], 403]);
    await studio.owner.call('removeMember', partner);
    expect((await fetch(url)).status).toBe(403);
    expect((await refusalOf(partner.call('acceptInvite', spare))).code).toBe('NOT_FOUND');
  });
});
