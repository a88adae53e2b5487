import { once } from 'node:events';
import type { Server } from 'node:http';
import express, { type Request } from 'express';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Context } from './context';
import { patternOf } from './middleware/logging.middleware';
import { measureQueue } from './services/operations.service';

/** Prometheus's metrics, on a port of their own that the public proxy never reaches. */
export async function startMetrics(ctx: Context, port: number, api?: Server) {
  const register = new Registry();
  collectDefaultMetrics({ register });
  const gauge = (name: string, help: string) =>
    new Gauge({ name: `dormer_${name}`, help, registers: [register] });
  const databaseUp = gauge('database_up', 'Whether this process reaches PostgreSQL');
  const waiting = gauge('work_waiting', 'Background work that is due and not begun');
  const failing = gauge('work_failing', 'Background work whose last try failed');
  const longestWait = gauge(
    'work_longest_wait_seconds',
    'How long the oldest waiting work has waited',
  );

  const requests = new Histogram({
    name: 'dormer_request_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers: [register],
  });
  api?.prependListener('request', (req, res) => {
    const done = requests.startTimer();
    res.once('close', () =>
      done({ method: req.method, route: patternOf(req as Request), status: res.statusCode }),
    );
  });

  const server = express()
    .get('/metrics', async (_req, res) => {
      const queue = await measureQueue(ctx).catch(() => undefined);
      databaseUp.set(queue ? 1 : 0);
      waiting.set(queue?.waiting ?? NaN);
      failing.set(queue?.failing ?? NaN);
      longestWait.set(queue?.longestWaitSeconds ?? NaN);
      res
        .set({ 'Content-Type': register.contentType, Connection: 'close' })
        .end(await register.metrics());
    })
    .listen(port, ctx.settings.METRICS_HOST);
  await once(server, 'listening');
  return { stop: () => once(server.close(), 'close') };
}
