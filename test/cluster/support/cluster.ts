import { spawnSync } from 'node:child_process';
import { expect } from '@playwright/test';
import { productionAdapters } from '../../../backend/src/adapters/production';
import { openContext } from '../../../backend/src/backend';
import { readSettings } from '../../../backend/src/config/settings';
import { startProductionServer } from '../../support/productionServer';
import { createSurroundings, freePort } from '../../support/surroundings';
import { startCable } from './cable';
import { startNginx, startStore } from './daemons';

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

async function startNode(env: Record<string, string>, role: 'api' | 'worker') {
  const [port, metricsPort] = [await freePort(), await freePort()];
  const launch = () =>
    startProductionServer({
      ...env,
      PROCESS_ROLE: role,
      PORT: String(port),
      METRICS_PORT: String(metricsPort),
    });
  let running = await launch();
  return {
    port,
    origin: `http://127.0.0.1:${port}`,
    metrics: async () => (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text(),
    /** Says whether it had one. */
    killDarkroom: () => spawnSync('pkill', ['-KILL', '-P', String(running.pid)]).status === 0,
    stop: (signal: NodeJS.Signals) => running.stop(signal),
    start: async () => void (running = await launch()),
  };
}

/** Two API processes and a worker, started together on an empty database, behind nginx. */
export async function startCluster() {
  const [around, store] = await Promise.all([createSurroundings(), startStore()]);
  const database = new URL(around.env.DATABASE_URL);
  const cables = {
    store: await startCable(store.port),
    database: await startCable(Number(database.port || 5432), database.hostname),
  };
  const direct = {
    ...around.env,
    ...store.settings,
    S3_ENDPOINT: `http://127.0.0.1:${store.port}`,
  };
  const env = {
    ...direct,
    TRUST_PROXY: '1',
    S3_ENDPOINT: `http://${cables.store.address}`,
    DATABASE_URL: Object.assign(database, { host: cables.database.address }).href,
  };

  const [first, second, worker] = await Promise.all([
    startNode(env, 'api'),
    startNode(env, 'api'),
    startNode(env, 'worker'),
  ]);
  const stopNginx = await startNginx(Number(env.PORT), [first.port, second.port]);
  await expect(() => fetch(`${env.PUBLIC_URL}/health`)).toPass({ timeout: 20_000 });

  const settings = readSettings(direct);
  const ctx = openContext(settings, productionAdapters(settings));
  return {
    origin: env.PUBLIC_URL,
    ctx,
    env: direct,
    mail: around.mail,
    cables,
    first,
    second,
    worker,
    async stop() {
      await Promise.all([
        stopNginx(),
        store.stop(),
        ctx.db.destroy(),
        ...[first, second, worker].map((node) => node.stop('SIGKILL')),
      ]);
      Object.values(cables).forEach((cable) => cable.stop());
      await around.remove();
    },
  };
}
