import { fileURLToPath } from 'node:url';
import { readSettings } from '../backend/src/config/settings';
import { DATABASE_URL } from './postgres';

const port = Number(process.env.PORT || 4000);

/** The browser reaches everything through `front`, as it would through one production address. */
export const ports = {
  front: port,
  api: port + 1,
  smtp: port + 2,
  metro: Number(process.env.RCT_METRO_PORT || 8081),
};

export const devSettings = readSettings({
  LOG_LEVEL: 'warn',
  PUBLIC_URL: `http://localhost:${ports.front}`,
  ...process.env,
  DATABASE_URL,
  HOST: '127.0.0.1',
  PORT: String(ports.api),
  JWT_SECRET: 'this secret signs only the demo company’s tokens',
  SMTP_URL: `smtp://127.0.0.1:${ports.smtp}`,
  MAIL_FROM: 'mail@example.com',
  STORAGE_DIR: fileURLToPath(new URL('.data/files', import.meta.url)),
});
