import { addMinutes, DAY_MINUTES } from '@dormer/domain';
import type { Context } from '../context';
import { removeExpired } from '../models/expiry.model';

export async function clearExpired(ctx: Context) {
  for (const table of ['refreshTokens', 'idempotencyKeys', 'rateWindows', 'invites'] as const) {
    await removeExpired(ctx, table, ctx.now());
  }
  // A day late, so that an expired code can still be told from a wrong one.
  await removeExpired(ctx, 'signInCodes', addMinutes(ctx.now(), -DAY_MINUTES));
}
