import { randomUUID } from 'node:crypto';
import { DAY_MINUTES, MAX_FILE_BYTES } from '@dormer/domain';
import { sql } from 'kysely';
import { cannedAssistant } from '../../../test/assistant/cannedAssistant';
import { actor } from '../../../test/support/actor';
import type { Studio } from '../../../test/support/studio';
import { samples } from './samples';
import { refusalOf, testServer } from './support/server';

const server = testServer({ assistant: cannedAssistant });
let studio: Studio;
beforeEach(async () => {
  studio = await server.studio();
  await forgetCounts();
});

const counts = () => server.ctx.db.selectFrom('rateWindows').select('hits').execute();
const forgetCounts = () => server.ctx.db.deleteFrom('rateWindows').execute();

/** As if the window that ends last had counted this many already. */
const skipTo = (hits: number) =>
  sql`UPDATE rate_windows SET hits = ${hits}
    WHERE expires_at = (SELECT max(expires_at) FROM rate_windows)`.execute(server.ctx.db);

test('a stranger’s junk is counted against nobody but the stranger', async () => {
  await actor(server.origin, randomUUID).send('sendMessage', { threadId: 'general' }).expect(401);
  await server.anyone.send('readCalendarFeed', { id: randomUUID(), key: 'guess' }).expect(404);
  expect(await counts()).toEqual([]);
  await studio.visitor.send('chatToBook').expect(400);
  expect(await counts()).toHaveLength(1);
});

test.each([
  ['sendMessage', 600, 1, 'owner'],
  ['readCalendarFeed', 240, 60, 'visitor'],
  ['chatToBook', 1000, 60, 'visitor'],
])('%s is accepted %i times in %i minutes', async (name, max, minutes, caller) => {
  const input = await samples[name](studio);
  await forgetCounts();
  const call = async () => (await studio[caller].send(name, input)).status;
  await call();
  await skipTo(max - 1);
  expect([await call(), await call()]).toEqual([200, 429]);
  server.passMinutes(minutes);
  expect(await call()).toBe(200);
});

test('past 5,000 mails in a day, jobs are booked without one, and the owner is told once', async () => {
  const { owner, client, book } = studio;
  await book();
  await skipTo(4999);
  for (let count = 0; count < 3; count++) await book();
  server.passMinutes(DAY_MINUTES);
  await book();

  await server.work();
  expect(server.mail.to(client.email).map(({ subject }) => subject)).toEqual([
    'Shoot booked: 5 Oak St',
    'Shoot booked: 2 Oak St',
    'Shoot booked: 1 Oak St',
  ]);
  expect((await owner.call('listNotifications')).items).toMatchObject([
    { title: 'E-mail is paused for up to a day' },
  ]);
});

test('a company mails 5,000 invoices a day', async () => {
  const invoice = await samples.resendInvoice(studio);
  const resend = async () => (await studio.owner.send('resendInvoice', invoice)).status;
  await skipTo(4999);
  expect([await resend(), await resend()]).toEqual([200, 429]);
});

test('a member has at most 100 GB of uploads that have joined nothing', async () => {
  const start = ({ call }) =>
    call('startUpload', { name: 'a.mov', bytes: MAX_FILE_BYTES, contentType: '' });
  const [{ uploadId }] = await Promise.all(Array.from({ length: 204 }, () => start(studio.editor)));
  expect((await refusalOf(start(studio.editor))).code).toBe('TOO_LARGE');
  expect(await start(studio.owner)).toHaveProperty('uploadId');
  await studio.editor.call('cancelUpload', { id: uploadId });
  expect(await start(studio.editor)).toHaveProperty('uploadId');
});

test('a company has at most 1,000 open invites', async () => {
  const invite = async () =>
    (await refusalOf(studio.owner.call('createInvite', { role: 'editor' }))).code;
  await sql`INSERT INTO invites (company_id, role, code, expires_at)
    SELECT ${studio.company.id}, 'editor', n, '2027-06-02' FROM generate_series(1, 999) n`.execute(
    server.ctx.db,
  );
  expect([await invite(), await invite()]).toEqual(['ACCEPTED', 'TOO_MANY_INVITES']);
});

test('a job has at most 500 voice notes', async () => {
  const { owner, book } = studio;
  const { id } = await book();
  const note = async () =>
    (await refusalOf(owner.call('addVoiceNote', { ...(await samples.addVoiceNote(studio)), id })))
      .code;
  await sql`WITH files AS (
      INSERT INTO uploads
      SELECT (json_populate_record(uploads, json_build_object('id', gen_random_uuid()))).*
      FROM uploads, generate_series(1, 499) WHERE id = ${await owner.upload('a.wav', Buffer.from('a'))}
      RETURNING *)
    INSERT INTO voice_notes (company_id, job_id, member_id, file_key, bytes, seconds, content_type, created_at)
    SELECT company_id, ${id}, member_id, id, bytes, 1, 'audio/wav', touched_at FROM files`.execute(
    server.ctx.db,
  );
  expect([await note(), await note()]).toEqual(['ACCEPTED', 'TOO_MANY_NOTES']);
});
