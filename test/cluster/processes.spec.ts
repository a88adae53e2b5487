import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect } from '@playwright/test';
import { sql } from 'kysely';
import { createScratchDatabase } from '../../dev/postgres';
import { actor } from '../support/actor';
import { startProductionServer } from '../support/productionServer';
import { storageSuite } from '../support/storageSuite';
import { freshEmail } from '../support/studio';
import { freePort } from '../support/surroundings';
import { test } from './support/fixtures';

const pdf = (bytes: number) => Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(bytes)]);
const download = async (url: string) => Buffer.from(await (await fetch(url)).arrayBuffer());

async function deliver({ owner, book }, fileKey: string) {
  const { id } = await book();
  await owner.call('addFinal', { id, fileKey });
  await expect.poll(async () => (await owner.call('getJob', { id })).files[0].status).toBe('ready');
  await owner.call('publishFiles', { id });
  return id;
}

for (const [name, check] of Object.entries(storageSuite)) {
  test(`S3 storage ${name}`, ({ cluster }) => check(cluster.ctx.storage));
}

test('an upload begun on one process goes on through nginx, in full chunks, and ends on another', async ({
  cluster,
  studio,
}) => {
  const { owner, client } = studio;
  const [onFirst, onSecond] = [cluster.first, cluster.second].map(({ origin }) =>
    actor(origin, owner.token),
  );
  const content = pdf(20_000_000);
  const { uploadId, chunkSize } = await onFirst.call('startUpload', {
    name: 'plan.pdf',
    bytes: content.length,
    contentType: '',
  });
  for (const [index, via] of [onFirst, owner, onSecond].entries()) {
    await via
      .sendChunk(
        uploadId,
        index * chunkSize,
        content.subarray(index * chunkSize, (index + 1) * chunkSize),
      )
      .expect(200);
  }

  const id = await deliver(
    studio,
    (await onSecond.call('completeUpload', { id: uploadId })).fileKey,
  );
  const job = await client.call('getPortalJob', { id });
  expect(content.equals(await download(job.files[0].downloads.original))).toBe(true);
  const archive = await owner.call('getJobGallery', { id });
  expect((await download(archive.archiveUrl)).includes(content)).toBe(true);
});

test('a stop signal lets a request in hand finish', async ({
  cluster: { first },
  studio: { owner },
}) => {
  const { uploadId } = await owner.call('startUpload', {
    name: 'a.bin',
    bytes: 8,
    contentType: '',
  });
  const headers = {
    Authorization: `Bearer ${owner.token()}`,
    'Upload-Offset': 0,
    'Content-Length': 8,
    Expect: '100-continue',
  };
  const slow = request(`${first.origin}/api/v1/files/uploads/${uploadId}`, {
    method: 'PUT',
    headers,
  });
  await once(slow, 'continue');

  const exitCode = first.stop('SIGTERM');
  await expect(() => expect(fetch(`${first.origin}/health`)).rejects.toThrow()).toPass();
  const [reply] = await once(slow.end('12345678'), 'response');
  expect(await json(reply)).toEqual({ success: true, data: { offset: 8 } });
  expect(await exitCode).toBe(0);
  await first.start();
});

test('rate limits are shared by the processes, and leave room for an office of thirty', async ({
  cluster,
}) => {
  const ask = async (origin: string, email: string) =>
    (await actor(origin).send('signUp', { email, name: 'Sam' })).status;
  const eager = freshEmail('Eager');
  const statuses = await Promise.all(
    Array.from({ length: 12 }, (_, index) =>
      ask((index % 2 ? cluster.first : cluster.second).origin, eager),
    ),
  );
  expect(statuses.filter((status) => status === 429)).toHaveLength(4);

  const office = Array.from({ length: 30 }, () => freshEmail('Sam'));
  for (let tries = 0; tries < 3; tries++) {
    expect(new Set(await Promise.all(office.map((email) => ask(cluster.origin, email))))).toEqual(
      new Set([200]),
    );
  }
  await Promise.all(
    office.map((email) =>
      actor(cluster.origin)
        .send('signIn', { email, code: cluster.mail.codeFor(email) })
        .expect(200),
    ),
  );
});

test('behind nginx a caller is counted by their own address, whatever they claim', async ({
  cluster,
  studio,
}) => {
  async function triesLeft(localAddress: string, claimed: string) {
    const headers = { Authorization: `Bearer ${studio.owner.token()}`, 'X-Forwarded-For': claimed };
    const [reply] = await once(
      request(`${cluster.origin}/api/v1/invites/accept`, {
        method: 'POST',
        localAddress,
        headers,
      }).end(),
      'response',
    );
    return Number(reply.resume().headers['x-ratelimit-remaining']);
  }
  const fresh = await triesLeft('127.0.0.2', '127.0.0.8');
  expect(await triesLeft('127.0.0.2', '127.0.0.9')).toBe(fresh - 1);
  expect(await triesLeft('127.0.0.3', '127.0.0.8')).toBe(fresh);
});

test('a worker whose queue has stopped itself takes work again', async ({ cluster, studio }) => {
  // The one way to make it stop on demand is to announce that its schema has changed.
  const news = JSON.stringify({ migrationNumber: 999, breaking: true });
  await sql`SELECT pg_notify('worker:migrate', ${news})`.execute(cluster.ctx.db);
  const email = freshEmail('Lee');
  await studio.owner.call('createInvite', { role: 'editor', email });
  await expect.poll(() => cluster.mail.to(email).length, { timeout: 60_000 }).toBe(1);
});

test('metrics are served, but not to the public', async ({ cluster }) => {
  await fetch(`${cluster.first.origin}/health`);
  expect(await cluster.first.metrics()).toContain(
    'dormer_request_seconds_count{method="GET",route="/health",status="200"}',
  );
  expect(await cluster.worker.metrics()).toContain('dormer_database_up 1');
  expect((await fetch(`${cluster.origin}/metrics`)).status).toBe(404);
});

test('a backup restores into a server that has the same jobs and files', async ({
  cluster,
  studio,
}) => {
  const content = pdf(1000);
  const id = await deliver(studio, await studio.owner.upload('plan.pdf', content));

  const copy = await createScratchDatabase();
  const input = execFileSync('pg_dump', ['--format=custom', cluster.env.DATABASE_URL], {
    maxBuffer: 2 ** 28,
  });
  execFileSync('pg_restore', ['--no-owner', '--single-transaction', '--dbname', copy.url], {
    input,
  });

  const port = await freePort();
  const origin = `http://127.0.0.1:${port}`;
  const restored = await startProductionServer({
    ...cluster.env,
    DATABASE_URL: copy.url,
    PORT: String(port),
    PUBLIC_URL: origin,
  });
  try {
    expect(await actor(origin, studio.owner.token).call('listJobs')).toEqual(
      await studio.owner.call('listJobs'),
    );
    const { files } = await actor(origin, studio.client.token, studio.company.portalSlug).call(
      'getPortalJob',
      { id },
    );
    expect(content.equals(await download(files[0].downloads.original))).toBe(true);
  } finally {
    await restored.stop();
    await copy.drop();
  }
});
