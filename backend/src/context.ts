import type { Account, Client } from '@dormer/domain';
import type { Logger } from 'winston';
import type { AssistantClient } from './adapters/assistant.adapter';
import type { Darkroom } from './adapters/darkroom.adapter';
import type { Mailer } from './adapters/mail.adapter';
import type { PushChannel } from './adapters/push.adapter';
import type { Router } from './adapters/routing.adapter';
import type { Storage } from './adapters/storage.adapter';
import type { Database } from './config/database';
import type { Settings } from './config/settings';
import type { CompanyRow } from './models/company.model';
import type { MemberRow } from './models/member.model';

/** The outside world, as an entry point hands it in. */
export interface Adapters {
  clock: () => number;
  mailer: Mailer;
  storage: Storage;
  darkroom: Darkroom;
  push: (ctx: Context) => PushChannel;
  assistant?: AssistantClient;
  router?: Router;
}

/** What every service takes first. Inside `write`, `db` is the transaction. */
export interface Context extends Omit<Adapters, 'clock'> {
  db: Database;
  settings: Settings;
  log: Logger;
  now: () => string;
}

export interface AccountContext extends Context {
  account: Account;
}

export interface CompanyContext extends Context {
  company: CompanyRow;
}

export interface MemberContext extends CompanyContext {
  member: MemberRow;
}

export interface VisitorContext extends CompanyContext {
  client?: Client;
}

export interface ClientContext extends CompanyContext {
  client: Client;
}
