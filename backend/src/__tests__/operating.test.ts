import { once } from 'node:events';
import { readdirSync, truncateSync, unlinkSync } from 'node:fs';
import { createServer } from 'node:http';
import { Writable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { inspect } from 'node:util';
import { sql } from 'kysely';
import { SMTPServer } from 'smtp-server';
import { transports } from 'winston';
import { storageSuite } from '../../../test/support/storageSuite';
import { smtpMailer } from '../adapters/mail.adapter';
import { startCrashReports } from '../config/crashReports';
import { logFault } from '../config/logger';
import { readSettings } from '../config/settings';
import { clearGivenUpWork, tendQueue } from '../services/operations.service';
import { enqueue } from '../services/write';
import { eventually, testServer } from './support/server';

const server = testServer();

test.each(Object.entries(storageSuite))('folder storage %s', (_name, check) =>
  check(server.ctx.storage),
);

test.each([
  ['left short', truncateSync],
  ['lost', unlinkSync],
])('a chunk that a power cut %s is never taken for the file', async (_, spoil) => {
  const { owner, company, book } = await server.studio();
  const fileKey = await owner.upload('a.raw', Buffer.alloc(1000));
  const folder = `${server.ctx.settings.STORAGE_DIR}/${company.id}/${fileKey}`;
  spoil(`${folder}/${readdirSync(folder)[0]}`);
  const attaching = owner.call('addSource', { id: (await book()).id, fileKey });
  await expect(attaching).rejects.toMatchObject({ code: 'UPLOAD_DAMAGED' });
});

test('work that keeps killing its worker is given up, and cleared a week later', async () => {
  const { ctx } = server;
  const left = async () =>
    (
      await sql`SELECT attempts = max_attempts AS given_up FROM graphile_worker.jobs WHERE key = 'deadly'`.execute(
        ctx.db,
      )
    ).rows;
  await enqueue(ctx, { name: 'deadly' }, {}, { key: 'deadly', delaySeconds: -8 * 86_400 });
  await sql`UPDATE graphile_worker._private_jobs SET attempts = 5, locked_by = 'gone', locked_at = run_at WHERE key = 'deadly'`.execute(
    ctx.db,
  );

  await tendQueue(ctx, []);
  expect(await left()).toEqual([{ givenUp: true }]);
  await clearGivenUpWork(ctx);
  expect(await left()).toEqual([]);
});

describe('settings', () => {
  test('name everything that is missing', () => {
    const names = [
      'DATABASE_URL',
      'JWT_SECRET',
      'PUBLIC_URL',
      'SMTP_URL',
      'MAIL_FROM',
      'STORAGE_DIR',
    ];
    for (const name of names)
      expect(() => readSettings({ JWT_SECRET: '' })).toThrow(`${name} is missing`);
  });

  test('refuse a short secret and half of the S3 group', () => {
    const read = () => readSettings({ JWT_SECRET: 'short', S3_BUCKET: 'files' });
    expect(read).toThrow('JWT_SECRET must be at least 32');
    expect(read).toThrow('S3_ENDPOINT is missing');
    expect(read).not.toThrow('STORAGE_DIR');
  });
});

test('the log has each request’s id, and no token, code, address or access note', async () => {
  const { log } = server.ctx;
  const lines: string[] = [];
  const stream = new Writable({
    write: (line, _encoding, done) => done(void lines.push(String(line))),
  });
  log.clear().add(new transports.Stream({ stream })).level = 'http';

  const { owner, book } = await server.studio();
  await server.anyone.call('signIn', { email: owner.email });
  const code = server.mail.codeFor(owner.email);
  const tokens = await server.anyone.call('signIn', { email: owner.email, code });
  await book({ accessNotes: 'Lockbox 4417' });
  const { headers } = await owner.send('listJobs', { q: 'Lockbox' });

  await eventually(() => expect(lines.at(-1)).toContain(headers['x-request-id']));
  const withoutIds = lines
    .map((line) => JSON.stringify({ ...JSON.parse(line), requestId: '' }))
    .join();
  for (const secret of [code, ...Object.values(tokens), owner.token(), owner.email, 'Lockbox'])
    expect(withoutIds).not.toContain(secret);
});

test('a mail server’s refusal is passed on without the address that it quotes', async () => {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) => done(new Error(`<${address}> is over quota`)),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const error = await smtpMailer(`smtp://127.0.0.1:${smtp.server.address().port}`, 'a@example.com')
    .send({ to: 'mara@example.com', text: 'Hello' })
    .catch((thrown) => thrown);
  smtp.close();

  expect(error.message).toContain('is over quota');
  expect(inspect(error)).not.toContain('mara');
});

test('a crash report says where the fault arose, and nothing about anyone', async () => {
  const sentry = createServer().listen(0, '127.0.0.1');
  await once(sentry, 'listening');
  await startCrashReports(`http://key@127.0.0.1:${sentry.address().port}/1`);

  server.ctx.log.silent = true;
  logFault(server.ctx.log, 'A request failed', new RangeError(['mara', 'example.com'].join('@')));
  const [req, res] = await once(sentry, 'request');
  const report = await text(req);
  res.end();
  sentry.close().closeAllConnections();

  expect(report).toMatch(/RangeError.*operating\.test/);
  expect(report).not.toMatch(/mara|server_name/);
});

test('pages forbid inline and foreign scripts', async () => {
  const policy = (await fetch(`${server.origin}/health`)).headers.get('content-security-policy');
  expect(policy).toContain("default-src 'self'");
  expect(policy).not.toMatch(/script-src|unsafe-eval/);
});
