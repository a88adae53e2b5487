import { addMinutes, Refusal, showDuration } from '@dormer/domain';
import type { Context } from '../context';
import * as rateLimitModel from '../models/rateLimit.model';
import { digest } from '../utils/signing';

export interface Rate {
  /** Whatever gives the same name shares one count. */
  name: string;
  max: number;
  minutes: number;
  message?: string;
}

/** The counters behind a rate limit. They are in the database, so every process shares them. */
export const hitCounter = (ctx: Context, minutes: number) => ({
  count: (key: string) =>
    rateLimitModel.countHit(ctx, key, ctx.now(), addMinutes(ctx.now(), minutes)),
  uncount: (key: string) => rateLimitModel.uncountHit(ctx, key),
  forget: (key: string) => rateLimitModel.forgetHits(ctx, key),
});

export const tooOften = ({ minutes, message }: Rate) =>
  new Refusal(
    'TOO_MANY_REQUESTS',
    message ?? `Too many tries. Please wait up to ${showDuration(minutes)}.`,
  );

/** Gives the count so far. Inside a transaction, only what commits is counted. */
export const countUse = async (ctx: Context, { name, minutes }: Rate, whose: string) =>
  (await hitCounter(ctx, minutes).count(digest(ctx, name, whose))).hits;

/** Call it once a request is admitted and valid, so that nobody can spend another's count on junk. */
export async function checkRate(ctx: Context, rate: Rate, whose: string) {
  if ((await countUse(ctx, rate, whose)) > rate.max) throw tooOften(rate);
}
