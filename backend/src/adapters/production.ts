import type { Settings } from '../config/settings';
import type { Adapters } from '../context';
import { chatCompletionsAssistant } from './chatCompletions.adapter';
import { folderStorage } from './folderStorage.adapter';
import { smtpMailer } from './mail.adapter';
import { osrmRouter } from './osrm.adapter';
import { mailPush } from './push.adapter';
import { s3Storage } from './s3Storage.adapter';

export const productionAdapters = (settings: Settings): Adapters => ({
  clock: Date.now,
  mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  storage: 'S3_BUCKET' in settings ? s3Storage(settings) : folderStorage(settings.STORAGE_DIR),
  push: mailPush,
  assistant: settings.ASSISTANT_URL
    ? chatCompletionsAssistant(settings.ASSISTANT_URL, settings.ASSISTANT_MODEL)
    : undefined,
  router: settings.ROUTING_URL ? osrmRouter(settings.ROUTING_URL) : undefined,
});
