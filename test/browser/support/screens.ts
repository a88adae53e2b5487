import { createRequire } from 'node:module';
import type { createWordyStudio } from '../../support/wordyStudio';

// To Node, the app's files are CommonJS.
const { SCREENS }: typeof import('../../../frontend/src/navigation/screenTable') = createRequire(
  import.meta.url,
)('../../../frontend/src/navigation/screenTable');

type Records = Awaited<ReturnType<typeof createWordyStudio>>;

/** Every screen behind the sign-in gate, with an address that leads to one of these records. */
export function screensOf({ jobId, taskId, invoiceId, client, photographer, service }: Records) {
  const ids = {
    jobs: jobId,
    messages: jobId,
    edits: taskId,
    invoices: invoiceId,
    clients: client.id,
    hours: photographer.id,
    service: service.id,
  };
  return Object.entries(SCREENS).map(([name, { path }]) => ({
    name,
    address: `/app/${path.replace(/(\w+)\/:\w+\??/, (_, kind) => `${kind}/${ids[kind]}`)}`,
  }));
}
