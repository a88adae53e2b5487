import pg from 'pg';
import type { Context } from '../context';
import { EVENT_CHANNEL } from '../models/outbox.model';
import type { Announcement } from './hub';

const RETRY_MS = 500;
const PROBE_MS = 15_000;

interface Handlers {
  onAnnouncement(announcement: Announcement): void;
  /** Events may have been missed. */
  onGap(): void;
}

/** Hears every process's announcements on one connection, which it keeps open. */
export async function listen({ settings, log }: Context, handlers: Handlers) {
  let client: pg.Client;
  let timer: NodeJS.Timeout;
  let state: 'connecting' | 'listening' | 'stopped' = 'connecting';

  function startOver(failed: pg.Client, error: Error) {
    if (failed.listenerCount('notification') === 0) return;
    void failed.removeAllListeners('notification').end();
    if (state === 'stopped') return;
    if (state === 'listening') log.warn('Lost the event connection', { cause: error.message });
    state = 'connecting';
    handlers.onGap();
    clearTimeout(timer);
    timer = setTimeout(() => void connect(), RETRY_MS);
  }

  // Listening again does no harm, and finds a connection that died without a word.
  async function subscribe(current: pg.Client) {
    await current.query(`LISTEN ${EVENT_CHANNEL}`);
    if (state === 'stopped') return;
    state = 'listening';
    timer = setTimeout(
      () => void subscribe(current).catch((error: Error) => startOver(current, error)),
      PROBE_MS,
    );
  }

  async function connect() {
    const current = new pg.Client({
      connectionString: settings.DATABASE_URL,
      connectionTimeoutMillis: PROBE_MS,
      query_timeout: PROBE_MS,
    });
    client = current
      .on('error', (error) => startOver(current, error))
      .on('notification', ({ payload = '' }) =>
        handlers.onAnnouncement(JSON.parse(payload) as Announcement),
      );
    await current
      .connect()
      .then(() => subscribe(current))
      .catch((error: Error) => startOver(current, error));
  }

  await connect();
  return {
    isListening: () => state === 'listening',
    async stop() {
      state = 'stopped';
      clearTimeout(timer);
      await client.end();
    },
  };
}
