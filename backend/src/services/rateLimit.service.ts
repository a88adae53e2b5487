import { addMinutes } from '@dormer/domain';
import type { Context } from '../context';
import * as rateLimitModel from '../models/rateLimit.model';

/** The counters behind a rate limit. They are in the database, so every process shares them. */
export const hitCounter = (ctx: Context, minutes: number) => ({
  count: (key: string) =>
    rateLimitModel.countHit(ctx, key, ctx.now(), addMinutes(ctx.now(), minutes)),
  uncount: (key: string) => rateLimitModel.uncountHit(ctx, key),
  forget: (key: string) => rateLimitModel.forgetHits(ctx, key),
});
