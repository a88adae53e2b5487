import { DAY_MINUTES } from '@dormer/domain';
import { sql } from 'kysely';
import { cannedAssistant } from '../../../test/assistant/cannedAssistant';
import { workers } from '../workers';
import { startWorkers } from '../workers/runner';
import { samples } from './samples';
import { eventually, testServer } from './support/server';

const server = testServer({ assistant: cannedAssistant });

const SCHEDULE = {
  queue_briefings: '*/15 * * * *',
  send_invoice_reminders: '*/15 * * * *',
  report_missed_deadlines: '* * * * *',
  clear_expired: '17 * * * *',
  clear_old_briefings: '22 4 * * *',
  clear_old_notifications: '22 * * * *',
  clear_old_imports: '32 * * * *',
  retire_conversations: '32 * * * *',
  clear_abandoned_uploads: '47 * * * *',
  clear_given_up_work: '7 3 * * *',
};

test('a worker hands the whole schedule to the queue', async () => {
  expect(Object.fromEntries(workers.map(({ name, cron }) => [name, cron]))).toEqual(SCHEDULE);

  const known = sql`SELECT identifier FROM graphile_worker._private_known_crontabs`;
  const running = await startWorkers(server.ctx, workers);
  await eventually(async () => {
    const { rows } = await known.execute(server.ctx.db);
    expect(rows.map(({ identifier }) => identifier).sort()).toEqual(Object.keys(SCHEDULE).sort());
  }).finally(running.stop);
});

test('a reply is kept for 60 days, or for one if it quotes an import or a chat', async () => {
  const studio = await server.studio();
  for (const name of ['moveJob', 'startImport', 'previewImport', 'commitImport', 'chatToBook']) {
    const caller = name === 'chatToBook' ? studio.client : studio.owner;
    await caller
      .send(name, await samples[name](studio))
      .set('Idempotency-Key', name)
      .expect(200);
  }
  async function keptAfter(minutes: number) {
    server.passMinutes(minutes);
    await server.runScheduled('clear_expired');
    return server.ctx.db.selectFrom('idempotencyKeys').select('key').execute();
  }

  expect(await keptAfter(DAY_MINUTES)).toHaveLength(5);
  expect(await keptAfter(1)).toEqual([{ key: 'moveJob' }]);
  expect(await keptAfter(59 * DAY_MINUTES - 1)).toHaveLength(1);
  expect(await keptAfter(1)).toEqual([]);
});
