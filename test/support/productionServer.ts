import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const ENTRY = fileURLToPath(new URL('../../backend/dist/server.js', import.meta.url));

/** Runs the built server as a process of its own, on these settings and no others. */
export async function startProductionServer(env: Record<string, string>) {
  // It runs in another folder, so that a developer's .env does not reach it.
  const child = spawn(process.execPath, [ENTRY], {
    cwd: tmpdir(),
    env: { ...env, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);
  const exited = once(child, 'exit').finally(() => process.off('exit', kill));
  const log: { level: string; message: string }[] = [];
  await new Promise((resolve, reject) => {
    void exited.then(() =>
      reject(new Error('The server did not start. Has `npm run build` been run?')),
    );
    createInterface(child.stdout).on('line', (line) => {
      log.push(JSON.parse(line));
      if (line.includes('Dormer is running')) resolve(undefined);
    });
  });
  return {
    pid: child.pid,
    log,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
