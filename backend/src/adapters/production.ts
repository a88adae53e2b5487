import type { Settings } from '../config/settings';
import type { Adapters } from '../context';
import { folderStorage } from './folderStorage.adapter';
import { smtpMailer } from './mail.adapter';
import { mailPush } from './push.adapter';
import { s3Storage } from './s3Storage.adapter';

export const productionAdapters = (settings: Settings): Adapters => ({
  clock: Date.now,
  mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  storage: 'S3_BUCKET' in settings ? s3Storage(settings) : folderStorage(settings.STORAGE_DIR),
  push: mailPush,
});
