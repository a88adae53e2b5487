import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import { openDatabase } from './config/database';
import { openLog } from './config/logger';
import { migrate } from './config/migrations';
import type { Settings } from './config/settings';
import type { Adapters, Context } from './context';
import { openSockets } from './realtime/sockets';
import { workers } from './workers';
import { startWorkers } from './workers/worker';

export function openContext(settings: Settings, { clock, ...adapters }: Adapters): Context {
  const log = openLog(settings.LOG_LEVEL);
  const db = openDatabase(settings.DATABASE_URL, log);
  return { ...adapters, settings, log, db, now: () => new Date(clock()).toISOString() };
}

export async function startApi(ctx: Context) {
  const sockets = await openSockets(ctx);
  const server = createServer(createApp(ctx)).on('upgrade', sockets.upgrade);
  await once(server.listen(ctx.settings.PORT, ctx.settings.HOST), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      const closed = once(server.close(), 'close');
      await sockets.stop();
      await closed;
    },
  };
}

/** The whole server. Every entry point calls this, with the adapters that it chooses. */
export async function startBackend(settings: Settings, adapters: Adapters) {
  const ctx = openContext(settings, adapters);
  await migrate(settings.DATABASE_URL, ctx.log);
  const worker = settings.PROCESS_ROLE === 'api' ? undefined : await startWorkers(ctx, workers);
  const api = settings.PROCESS_ROLE === 'worker' ? undefined : await startApi(ctx);
  ctx.log.info('Dormer is running', { role: settings.PROCESS_ROLE, port: api?.port });
  return {
    ctx,
    /** Finishes the requests and the work in hand. */
    async stop() {
      await Promise.all([api?.stop(), worker?.stop()]);
      await ctx.db.destroy();
    },
  };
}
