import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './app';
import { openDatabase } from './config/database';
import { openLog } from './config/logger';
import { migrate } from './config/migrations';
import type { Settings } from './config/settings';
import type { Adapters, Context } from './context';
import { startMetrics } from './metrics';
import { openSockets } from './realtime/sockets';
import { workers } from './workers';
import { startWorkers } from './workers/runner';

// Longer than nginx keeps a connection, so that it never reuses one that is being closed.
const KEEP_ALIVE_MS = 65_000;
const DRAIN_MS = 45_000;
// With Node's 16 KB, an upload's socket is paused and resumed at every read.
const SOCKET_BUFFER_BYTES = 2 ** 20;

export function openContext(settings: Settings, { clock, ...adapters }: Adapters): Context {
  const log = openLog(settings.LOG_LEVEL);
  const db = openDatabase(settings.DATABASE_URL, log);
  return { ...adapters, settings, log, db, now: () => new Date(clock()).toISOString() };
}

export async function startApi(ctx: Context) {
  const sockets = await openSockets(ctx);
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_MS, highWaterMark: SOCKET_BUFFER_BYTES },
    createApp(ctx),
  ).on('upgrade', sockets.upgrade);
  await once(server.listen(ctx.settings.PORT, ctx.settings.HOST), 'listening');
  return {
    server,
    async stop() {
      const closed = once(server.close(), 'close');
      const draining = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
      await Promise.all([sockets.stop(), closed]);
      [draining, deadline].forEach(clearTimeout);
    },
  };
}

/** The whole server. Every entry point calls this, with the adapters that it chooses. */
export async function startBackend(settings: Settings, adapters: Adapters) {
  const ctx = openContext(settings, adapters);
  await migrate(settings.DATABASE_URL, ctx.log);
  const worker = settings.PROCESS_ROLE === 'api' ? undefined : await startWorkers(ctx, workers);
  const api = settings.PROCESS_ROLE === 'worker' ? undefined : await startApi(ctx);
  const metrics = settings.METRICS_PORT
    ? await startMetrics(ctx, settings.METRICS_PORT, api?.server)
    : undefined;
  ctx.log.info('Dormer is running', { role: settings.PROCESS_ROLE, at: api?.server.address() });
  return {
    ctx,
    /** Finishes the requests and the work in hand. */
    async stop() {
      await Promise.all([api?.stop(), worker?.stop(), metrics?.stop()]);
      await ctx.db.destroy();
    },
  };
}
