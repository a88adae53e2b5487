import type { S3Settings, Settings } from '../config/settings';
import type { Adapters } from '../context';
import { chatCompletionsAssistant } from './chatCompletions.adapter';
import { separateDarkroom } from './darkroom.adapter';
import { folderStorage } from './folderStorage.adapter';
import { smtpMailer } from './mail.adapter';
import { osrmRouter } from './osrm.adapter';
import { mailPush } from './push.adapter';
import type { Storage } from './storage.adapter';

/** The SDK is large, so a server that keeps its files in a folder never loads it. */
function loadS3Storage(settings: S3Settings): Storage {
  const storage = import('./s3Storage.adapter').then(({ s3Storage }) => s3Storage(settings));
  return {
    put: async (...given) => (await storage).put(...given),
    secure: async (...given) => (await storage).secure(...given),
    get: async (...given) => (await storage).get(...given),
    removeFolder: async (...given) => (await storage).removeFolder(...given),
  };
}

export const productionAdapters = (settings: Settings): Adapters => ({
  clock: Date.now,
  mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  storage: 'S3_BUCKET' in settings ? loadS3Storage(settings) : folderStorage(settings.STORAGE_DIR),
  darkroom: separateDarkroom(),
  push: mailPush,
  assistant: settings.ASSISTANT_URL
    ? chatCompletionsAssistant(settings.ASSISTANT_URL, settings.ASSISTANT_MODEL)
    : undefined,
  router: settings.ROUTING_URL ? osrmRouter(settings.ROUTING_URL) : undefined,
});
