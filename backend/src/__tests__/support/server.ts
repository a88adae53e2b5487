import { once } from 'node:events';
import { runOnce } from 'graphile-worker';
import { sql } from 'kysely';
import WebSocket from 'ws';
import type { MailCatcher } from '../../../../dev/mailCatcher';
import { actor, type Actor } from '../../../../test/support/actor';
import { createStudio } from '../../../../test/support/studio';
import { createSurroundings } from '../../../../test/support/surroundings';
import { productionAdapters } from '../../adapters/production';
import { openContext, startApi } from '../../backend';
import { queueLogger } from '../../config/logger';
import { migrate } from '../../config/migrations';
import { readSettings, type Settings } from '../../config/settings';
import type { Adapters, Context } from '../../context';
import { pictureWork } from '../../media/pictureWork';
import * as companyModel from '../../models/company.model';
import { workers } from '../../workers';
import { taskListOf } from '../../workers/worker';

const START = '2027-06-01T12:00:00.000Z';

/** For a file that reads no mail, since each one takes a mail server a tenth of a second. */
export const WITHOUT_MAIL = { mailer: { send: async () => {} } };

/** A database that is about to be dropped need not wait for the disk on each commit. */
function unflushed(databaseUrl: string) {
  const url = new URL(databaseUrl);
  url.searchParams.set('options', '--synchronous_commit=off');
  return url.href;
}

export type TestServer = ReturnType<typeof testServer>;

/**
 * The real server for one test file, on a database and a mail server of its own. Its clock stands
 * still, at noon UTC on 1 June 2027 when each test begins, and the test's work waits for `work()`.
 */
export function testServer(
  adapters: Partial<Adapters> = {},
  beforeMigrating?: (settings: Settings) => Promise<void>,
) {
  let time = Date.parse(START);
  let stop = async () => {};

  const server = {
    origin: '',
    ctx: {} as Context,
    mail: {} as MailCatcher,
    anyone: {} as Actor,

    setTime: (at: string) => void (time = Date.parse(at)),
    passMinutes: (minutes: number) => void (time += minutes * 60_000),

    /** A subscribed company, so that a test can move the clock past the trial. */
    async studio(draft?: Parameters<typeof createStudio>[1]) {
      const studio = await createStudio(server, draft);
      await companyModel.update({ db: server.ctx.db, company: studio.company }, { plan: 'active' });
      return studio;
    },

    /** Does all queued work, without waiting out any delay or back-off. */
    async work() {
      await sql`SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at := now())
        FROM graphile_worker.jobs WHERE run_at > now()`.execute(server.ctx.db);
      await runOnce({
        connectionString: server.ctx.settings.DATABASE_URL,
        taskList: taskListOf(server.ctx, workers),
        logger: queueLogger(server.ctx.log),
        noHandleSignals: true,
      });
    },

    /** Does one piece of scheduled work, as when its time comes. */
    runScheduled: (name: string) =>
      workers.find((worker) => worker.cron && worker.name === name).run(server.ctx),

    /** Joins the realtime channel. `heard` fills as events arrive. */
    async listen(person: Actor) {
      const socket = new WebSocket(`${server.origin.replace('http', 'ws')}/api/v1/realtime`);
      const heard = [];
      socket.on('message', (frame) => heard.push(JSON.parse(String(frame))));
      const closed = once(socket, 'close').then(([code]) => code);
      await once(socket, 'open');
      socket.send(JSON.stringify({ type: 'join', token: person.token() }));
      await Promise.race([once(socket, 'message'), closed]);
      return { socket, heard, closed };
    },
  };

  beforeAll(async () => {
    const around = await createSurroundings();
    const settings = readSettings({
      ...around.env,
      DATABASE_URL: unflushed(around.env.DATABASE_URL),
    });
    const ctx = openContext(settings, {
      ...productionAdapters(settings),
      darkroom: pictureWork,
      clock: () => time,
      ...adapters,
    });
    await beforeMigrating?.(settings);
    await migrate(settings.DATABASE_URL, ctx.log);
    const api = await startApi(ctx);
    Object.assign(server, {
      ctx,
      mail: around.mail,
      origin: settings.PUBLIC_URL,
      anyone: actor(settings.PUBLIC_URL),
    });
    stop = async () => {
      await api.stop();
      await ctx.db.destroy();
      await around.remove();
    };
  });
  beforeEach(async () => {
    await sql`DELETE FROM rate_windows;
      SELECT graphile_worker.complete_jobs(array_agg(id)) FROM graphile_worker.jobs`.execute(
      server.ctx.db,
    );
    server.setTime(START);
    server.mail.setDown(false);
    server.ctx.log.silent = false;
  });
  afterAll(() => stop());
  return server;
}

/** Retries an assertion until it passes, for what arrives over a socket. */
export async function eventually(check: () => unknown, tries = 200) {
  try {
    await check();
  } catch (error) {
    if (tries === 0) throw error;
    await new Promise((resolve) => setTimeout(resolve, 50));
    await eventually(check, tries - 1);
  }
}

/** The refusal that a call ends in. */
export const refusalOf = (call: Promise<unknown>) =>
  call.then(
    () => ({ code: 'ACCEPTED', message: '', details: undefined }),
    ({ code, message, details }) => ({ code, message, details }),
  );
