import type { Settings } from '../config/settings';
import type { Adapters } from '../context';
import { folderStorage } from './folderStorage.adapter';
import { smtpMailer } from './mail.adapter';
import { mailPush } from './push.adapter';

export const productionAdapters = (settings: Settings): Adapters => ({
  clock: Date.now,
  mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  storage: folderStorage(settings.STORAGE_DIR),
  push: mailPush,
});
