import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startMailCatcher } from '../../dev/mailCatcher';
import { createScratchDatabase } from '../../dev/postgres';

export async function freePort() {
  const probe = createServer();
  await once(probe.listen(0, '127.0.0.1'), 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** What a server needs around it, all its own: a database, a mail server, a folder and a port. */
export async function createSurroundings() {
  const database = await createScratchDatabase();
  const mail = await startMailCatcher();
  const folder = await mkdtemp(join(tmpdir(), 'dormer-'));
  const port = await freePort();
  return {
    mail,
    env: {
      DATABASE_URL: database.url,
      JWT_SECRET: randomBytes(32).toString('hex'),
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      HOST: '127.0.0.1',
      PORT: String(port),
      SMTP_URL: mail.url,
      MAIL_FROM: 'mail@example.com',
      STORAGE_DIR: folder,
      LOG_LEVEL: 'error',
    },
    remove: () =>
      Promise.all([database.drop(), mail.stop(), rm(folder, { recursive: true, force: true })]),
  };
}
