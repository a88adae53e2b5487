// After a build, `npx tsx test/release/save.ts` saves what this release stores, on the server and on
// a device, for later releases' tests to open.
import { execFileSync } from 'node:child_process';
import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { chromium } from '@playwright/test';
import { productionAdapters } from '../../backend/src/adapters/production';
import { openContext } from '../../backend/src/backend';
import { readSettings } from '../../backend/src/config/settings';
import { seedDemo } from '../../dev/demo/seed';
import manifest from '../../package.json' with { type: 'json' };
import { chromiumPath } from '../support/chromium';
import { demoMember } from '../support/demo';
import { startProductionServer } from '../support/productionServer';
import { sessionCookieFor } from '../support/studio';
import { createSurroundings } from '../support/surroundings';

const folder = `test/fixtures/releases/${manifest.version}`;
const save = (name: string, text: string) => writeFile(`${folder}/${name}.gz`, gzipSync(text));
await rm(folder, { recursive: true, force: true });
await mkdir(folder, { recursive: true });

const { env, remove } = await createSurroundings();
const server = await startProductionServer({ ...env, PROCESS_ROLE: 'api' });
const settings = readSettings(env);
const host = { origin: env.PUBLIC_URL, ctx: openContext(settings, productionAdapters(settings)) };
await seedDemo(host.ctx);

async function saveServer() {
  const owner = await demoMember(host, 'owner');
  const { columns } = await owner.call('getPipeline');
  const calls = [
    ...[
      'getCompany',
      'listMembers',
      'listServices',
      'listClients',
      'listJobs',
      'listInvoices',
      'listAvailability',
      'getGoal',
    ].map((name) => ({ name, input: {} })),
    { name: 'listMessages', input: { threadId: 'general' } },
    ...columns.map(({ items }) => ({ name: 'getJob', input: { id: items[0].id } })),
  ];
  const replies = await Promise.all(
    calls.map(async (call) => ({ ...call, reply: await owner.call(call.name, call.input) })),
  );

  // One photo stands for all the files.
  const job = replies.at(-1).reply;
  const photo = `${job.companyId}/${job.files[0].fileKey}`;
  await cp(`${env.STORAGE_DIR}/${photo}`, `${folder}/files/${photo}`, { recursive: true });

  const withoutAddresses = (_: string, value: unknown) =>
    String(value).startsWith(host.origin) ? undefined : value;
  await save('replies.json', JSON.stringify({ at: host.ctx.now(), replies }, withoutAddresses));
  const dump = execFileSync('pg_dump', ['--no-owner', '--rows-per-insert=500', env.DATABASE_URL], {
    encoding: 'utf8',
    maxBuffer: 2 ** 26,
  });
  await save('database.sql', dump.replace(/^\\.*/gm, ''));
}

/** A photographer's device, with a move and a voice note waiting. */
async function saveDevice() {
  const photographer = await demoMember(host, 'photographer');
  const { member } = await photographer.call('getMe');
  const [job] = (await photographer.call('listJobs', { stage: 'pending', memberId: member.id }))
    .items;
  const browser = await chromium.launch({
    executablePath: chromiumPath(),
    args: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
  });
  const page = await browser.newPage();
  await page.context().addCookies([await sessionCookieFor(host, photographer)]);
  await page.goto(`${host.origin}/app/jobs/${job.id}`);
  await page.waitForFunction(() => localStorage.getItem('dormer/snapshot')?.includes('"getJob"'));
  await page.getByRole('button', { name: 'Mark as shot' }).waitFor();

  await page.context().setOffline(true);
  await page.getByRole('button', { name: /record/i }).click({ delay: 2500 });
  await page.getByRole('button', { name: 'Mark as shot' }).click();
  await page.getByRole('button', { name: '2 changes waiting' }).waitFor();
  const rows = await page.evaluate(() => Object.entries(localStorage));
  await save('device.json', JSON.stringify({ at: host.ctx.now(), job, rows }));
  await browser.close();
}

await saveServer();
await saveDevice();
await Promise.all([server.stop(), host.ctx.db.destroy()]);
await remove();
