import { actor } from '../../../test/support/actor';
import { freshEmail, sessionCookieFor } from '../../../test/support/studio';
import { refusalOf, testServer } from './support/server';

const server = testServer();

async function askForCode(email = freshEmail('Mara')) {
  await server.anyone.call('signUp', { email, name: 'Mara Quinn' });
  return { email, code: server.mail.codeFor(email.trim().toLowerCase()) };
}
const signIn = (input) => server.anyone.call('signIn', input);
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');
const whoIs = (token: string) => actor(server.origin, () => token).call('getMe');

describe('a mailed code', () => {
  test('signs in once, and its mail has no link that could use it up', async () => {
    const { email, code } = await askForCode();
    const [mail] = server.mail.to(email);
    expect(mail.html + mail.text).not.toMatch(/https?:|href/);

    const { accessToken } = await signIn({ email, code });
    expect(await whoIs(accessToken)).toMatchObject({
      account: { email, name: 'Mara Quinn' },
      member: null,
      hasAssistant: false,
    });
    expect(await refusalOf(signIn({ email, code }))).toMatchObject({ code: 'NOT_SIGNED_IN' });
  });

  test('goes to the trimmed, lower-cased address and is stored hashed', async () => {
    const { code } = await askForCode('  Padded@Example.com ');
    expect(
      JSON.stringify(await server.ctx.db.selectFrom('signInCodes').select('codeHash').execute()),
    ).not.toContain(code);
    expect(await signIn({ email: 'padded@example.com', code })).toHaveProperty('refreshToken');
  });

  test('expires after ten minutes', async () => {
    const asked = await askForCode();
    server.passMinutes(10);
    expect((await refusalOf(signIn(asked))).message).toMatch(/expired/);
  });

  test.each([
    [4, 'ACCEPTED'],
    [5, 'NOT_SIGNED_IN'],
  ])('after %i wrong tries at once ends in %s', async (wrong, result) => {
    const { email, code } = await askForCode();
    await Promise.allSettled(
      Array.from({ length: wrong }, () => signIn({ email, code: otherThan(code) })),
    );
    expect((await refusalOf(signIn({ email, code }))).code).toBe(result);
  });

  test('can be sent again before a new account’s first sign-in', async () => {
    const { email } = await askForCode();
    await signIn({ email });
    const { accessToken } = await signIn({ email, code: server.mail.codeFor(email) });
    expect((await whoIs(accessToken)).account.name).toBe('Mara Quinn');
  });
});

describe('asking for a code', () => {
  test('answers the same whether or not the account exists', async () => {
    const { owner } = await server.studio();
    const unknown = freshEmail('Nobody');
    expect(await signIn({ email: unknown })).toEqual(await signIn({ email: owner.email }));
    expect(server.mail.codeFor(unknown)).toBeUndefined();
    expect(server.mail.codeFor(owner.email)).toMatch(/^\d{6}$/);
  });

  test('is limited per address, until the window has passed', async () => {
    const email = freshEmail('Eager');
    const replies = await Promise.all(
      Array.from({ length: 12 }, () => server.anyone.send('signIn', { email })),
    );
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(4);
    server.passMinutes(15);
    expect(await signIn({ email })).toEqual({});
  });

  test('counts only codes that were issued, and each portal’s apart', async () => {
    const { owner, visitor } = await server.studio();
    const { email } = owner;
    for (let count = 0; count < 8; count++) {
      await server.anyone.send('signUp', { email });
      await server.anyone.send('signInClient', { slug: 'no-such-portal', email });
    }
    await Promise.all(Array.from({ length: 8 }, () => visitor.call('signInClient', { email })));
    expect((await visitor.send('signInClient', { email })).status).toBe(429);
    expect(await signIn({ email })).toEqual({});
  });

  test('is limited per caller, who can still use a code that they have', async () => {
    const asked = await askForCode();
    for (let count = 1; count < 300; count++) await server.anyone.send('signUp');
    expect((await refusalOf(askForCode())).code).toBe('TOO_MANY_REQUESTS');
    const signedIn = await server.anyone.send('signIn', asked);
    expect([signedIn.status, signedIn.headers['x-ratelimit-remaining']]).toEqual([200, '599']);
  });

  test('for an address that does not exist is the caller’s mistake', async () => {
    server.mail.refuse('mara@exmaple.com');
    expect(await refusalOf(askForCode('mara@exmaple.com'))).toMatchObject({
      code: 'INVALID_INPUT',
      details: { fields: { email: expect.any(String) } },
    });
  });

  test('says so when the mail server is down', async () => {
    server.mail.setDown(true);
    server.ctx.log.silent = true;
    expect((await refusalOf(askForCode())).code).toBe('MAIL_UNAVAILABLE');
  });
});

describe('tokens', () => {
  const renew = (refreshToken: string) => server.anyone.call('renewSession', { refreshToken });

  test('an access token lasts 15 minutes, and neither token passes for the other', async () => {
    const { accessToken, refreshToken } = await signIn(await askForCode());
    expect((await refusalOf(whoIs(refreshToken))).code).toBe('NOT_SIGNED_IN');
    expect((await refusalOf(renew(accessToken))).code).toBe('NOT_SIGNED_IN');
    server.passMinutes(15);
    expect((await refusalOf(whoIs(accessToken))).code).toBe('NOT_SIGNED_IN');
    expect(await whoIs((await renew(refreshToken)).accessToken)).toHaveProperty('account');
  });

  test('a refresh token outlasts a lost reply, and ends two minutes after a successor is used', async () => {
    const { refreshToken } = await signIn(await askForCode());
    await renew(refreshToken);
    server.passMinutes(3 * 24 * 60);
    await renew((await renew(refreshToken)).refreshToken);
    server.passMinutes(1);
    expect(await renew(refreshToken)).toHaveProperty('accessToken');
    server.passMinutes(1);
    expect((await refusalOf(renew(refreshToken))).code).toBe('NOT_SIGNED_IN');
  });

  test('parallel refreshes sign nobody out, whichever reply is kept', async () => {
    const { refreshToken } = await signIn(await askForCode());
    for (const kept of await Promise.all([1, 2, 3, 4, 5].map(() => renew(refreshToken)))) {
      server.passMinutes(15);
      expect(await renew(kept.refreshToken)).toHaveProperty('accessToken');
    }
  });

  test('a client’s tokens renew no team session and open no socket', async () => {
    const { client } = await server.studio();
    const { value } = await sessionCookieFor(server, client);
    expect((await refusalOf(renew(value))).code).toBe('NOT_SIGNED_IN');
    expect(await (await server.listen(client)).closed).toBe(4401);
  });

  test('a socket closes when its token expires', async () => {
    const token = (await server.studio()).owner.token();
    server.setTime('2027-06-01T12:14:59Z');
    const { heard, closed } = await server.listen(actor(server.origin, () => token));
    expect([heard, await closed]).toEqual([[{ type: 'joined' }], 4401]);
  });

  test('signing out ends every token of the session', async () => {
    const first = await signIn(await askForCode());
    const second = await renew(first.refreshToken);
    await server.anyone.call('signOut', { refreshToken: second.refreshToken });
    expect((await refusalOf(renew(first.refreshToken))).code).toBe('NOT_SIGNED_IN');
  });

  test('a browser’s refresh token is only ever in an HttpOnly cookie', async () => {
    const signedIn = await server.anyone.send('signIn', { ...(await askForCode()), cookie: true });
    const [cookie] = signedIn.headers['set-cookie'];
    expect(cookie).toMatch(/HttpOnly; SameSite=Strict/);
    const renewed = await server.anyone.send('renewSession').set('Cookie', cookie.split(';')[0]);
    expect([signedIn, renewed].map(({ body }) => Object.keys(body.data))).toEqual([
      ['accessToken'],
      ['accessToken'],
    ]);
  });
});

test('a portal code makes a client of that company, and opens nothing else', async () => {
  const { visitor, company } = await server.studio();
  const email = freshEmail('Tobin');
  await visitor.call('signInClient', { email, name: 'Tobin Vale' });
  const code = server.mail.codeFor(email);
  expect(server.mail.to(email)[0].from.value[0].name).toBe('Gable Media');
  expect((await refusalOf(signIn({ email, code }))).code).toBe('NOT_SIGNED_IN');

  const { accessToken } = await visitor.call('signInClient', { email, code });
  const client = actor(server.origin, () => accessToken, company.portalSlug);
  expect(await client.call('getOwnClient')).toMatchObject({
    name: 'Tobin Vale',
    companyId: company.id,
  });
});

test('a portal code allows five tries, also from a signed-in client who sends idempotency keys', async () => {
  const { visitor, client } = await server.studio();
  const email = freshEmail('Tobin');
  await visitor.call('signInClient', { email });
  const code = server.mail.codeFor(email);
  const wrong = code === '000000' ? '000001' : '000000';

  for (const key of 'abcde')
    await client.send('signInClient', { email, code: wrong }).set('Idempotency-Key', key);
  expect((await refusalOf(visitor.call('signInClient', { email, code }))).message).toMatch(
    /Too many/,
  );
});
