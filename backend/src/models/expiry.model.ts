import type { Connection } from './query';

type Expiring = 'signInCodes' | 'refreshTokens' | 'idempotencyKeys' | 'rateWindows' | 'invites';

export const removeExpired = ({ db }: Connection, table: Expiring, before: string) =>
  db.deleteFrom(table).where('expiresAt', '<', before).execute();
