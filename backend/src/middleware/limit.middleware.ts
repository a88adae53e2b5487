import type { Request } from 'express';
import { ipKeyGenerator, rateLimit, type Store } from 'express-rate-limit';
import type { Context } from '../context';
import { hitCounter, tooOften, type Rate } from '../services/rateLimit.service';
import { digest } from '../utils/signing';

/** Counted for the caller's network address, before anything else is known of the request. */
export interface Limit extends Rate {
  when?: (req: Request) => boolean;
}

function sharedStore(ctx: Context, minutes: number): Store {
  const counter = hitCounter(ctx, minutes);
  return {
    async increment(key) {
      const { hits, expiresAt } = await counter.count(key);
      return { totalHits: hits, resetTime: new Date(expiresAt) };
    },
    decrement: async (key) => void (await counter.uncount(key)),
    resetKey: async (key) => void (await counter.forget(key)),
  };
}

export const limiter = (ctx: Context, { when, ...rate }: Limit) =>
  rateLimit({
    limit: rate.max,
    windowMs: rate.minutes * 60_000,
    store: sharedStore(ctx, rate.minutes),
    skip: (req) => when?.(req) === false,
    keyGenerator: (req) => digest(ctx, rate.name, ipKeyGenerator(req.ip ?? '')),
    handler: (_req, _res, next) => next(tooOften(rate)),
  });
