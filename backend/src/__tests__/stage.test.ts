import { sql } from 'kysely';
import type { Studio } from '../../../test/support/studio';
import { eventually, refusalOf, testServer } from './support/server';

const server = testServer();
let studio: Studio;
beforeEach(async () => void (studio = await server.studio()));

const move = ({ id, updatedAt }, to, by = studio.owner) =>
  by.call('moveJob', { id, updatedAt, to });
const history = async ({ id }) =>
  (await studio.owner.call('getJob', { id })).stageEvents.map(({ to }) => to);

test('crew move forward one stage at a time, and only an owner moves back', async () => {
  const job = await studio.book();
  expect((await refusalOf(move(job, 'edited'))).code).toBe('STAGE_SKIPPED');
  const edited = await move(await move(job, 'shot', studio.photographer), 'edited', studio.editor);
  expect((await refusalOf(move(edited, 'invoiced'))).code).toBe('INVOICE_NOT_SENT');
  expect((await refusalOf(move(edited, 'shot', studio.editor))).code).toBe('NOT_ALLOWED');
  await move(edited, 'pending');
  expect(await history(job)).toEqual(['shot', 'edited', 'pending']);
});

test('the updatedAt that the API gave is accepted once, even if it was written in microseconds', async () => {
  const { id } = await studio.book();
  await server.ctx.db
    .updateTable('jobs')
    .set({ updatedAt: '2027-06-01T14:00:00.123456Z' })
    .where('id', '=', id)
    .execute();
  const job = await studio.owner.call('getJob', { id });
  expect((await move(job, 'shot')).updatedAt).toBe('2027-06-01T14:00:00.124Z');

  const stale = await studio.owner.send('moveJob', { id, to: 'edited', updatedAt: job.updatedAt });
  expect([stale.status, stale.body.error.message]).toEqual([
    409,
    'Job changed elsewhere; refreshed',
  ]);
});

test('of ten people who move a job at once, one does and nine are told that it changed', async () => {
  const job = await studio.book();
  const results = await Promise.all(Array.from({ length: 10 }, () => refusalOf(move(job, 'shot'))));
  expect(results.filter(({ code }) => code === 'JOB_CHANGED')).toHaveLength(9);
  expect(await history(job)).toEqual(['shot']);
});

test('cancelling frees the slot, and restoring checks it again', async () => {
  const job = await studio.book();
  const cancelled = await move(job, 'cancelled');
  const other = await studio.book({ startAt: job.startAt });
  expect((await refusalOf(move(cancelled, 'pending'))).code).toBe('TIME_CLASH');
  await move(other, 'cancelled');
  expect((await refusalOf(move(cancelled, 'delivered'))).code).toBe('STAGE_SKIPPED');
  expect((await move(cancelled, 'pending')).stage).toBe('pending');
});

describe('an Idempotency-Key', () => {
  const keyed = ({ id, updatedAt }, to, key) =>
    studio.owner.send('moveJob', { id, updatedAt, to }).set('Idempotency-Key', key);

  test('gives every repeat the first reply, and one stage event', async () => {
    const job = await studio.book();
    const replies = await Promise.all(Array.from({ length: 15 }, () => keyed(job, 'shot', 'a')));
    expect(new Set(replies.map(({ status, text }) => status + text)).size).toBe(1);
    expect(await history(job)).toEqual(['shot']);
  });

  test('is not spent on a refusal, and is not good for another call', async () => {
    const job = await studio.book();
    expect((await keyed(job, 'edited', 'b')).status).toBe(422);
    expect((await keyed(job, 'shot', 'b')).status).toBe(200);
    expect((await keyed(await studio.book(), 'shot', 'b')).status).toBe(400);
  });
});

describe('realtime', () => {
  test('a move reaches the company’s sockets and no others, and a refusal reaches nobody', async () => {
    const rival = await server.studio();
    const job = await studio.book();
    const [ours, theirs] = [await server.listen(studio.editor), await server.listen(rival.owner)];

    await refusalOf(move(job, 'edited'));
    const { updatedAt } = await move(job, 'shot');
    await rival.owner.call('updateCompany', {});

    await eventually(() => {
      expect(ours.heard).toEqual([
        { type: 'joined' },
        { type: 'job.stage_changed', data: { jobId: job.id, stage: 'shot', updatedAt } },
      ]);
      expect(theirs.heard).toEqual([{ type: 'joined' }, { type: 'company.updated', data: {} }]);
    });
  });

  test('sockets are told to reconnect when events may have been missed', async () => {
    const { closed } = await server.listen(studio.owner);
    await sql`SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN %'`.execute(
      server.ctx.db,
    );
    expect(await closed).toBe(1012);
    await eventually(async () =>
      expect((await server.listen(studio.owner)).heard).toEqual([{ type: 'joined' }]),
    );
  });
});
