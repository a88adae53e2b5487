import { Refusal, showDuration } from '@dormer/domain';
import type { Request } from 'express';
import { ipKeyGenerator, rateLimit, type Store } from 'express-rate-limit';
import type { Context } from '../context';
import { hitCounter } from '../services/rateLimit.service';
import { digest } from '../utils/signing';

export interface Limit {
  /** Routes that give the same name share one count. */
  name: string;
  max: number;
  minutes: number;
  /** What is counted. The default is the caller's network address. */
  by?: (req: Request) => string;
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

export const limiter = (ctx: Context, { name, max, minutes, by, when }: Limit) =>
  rateLimit({
    limit: max,
    windowMs: minutes * 60_000,
    store: sharedStore(ctx, minutes),
    skip: (req) => when?.(req) === false,
    keyGenerator: (req) => digest(ctx, name, by ? by(req) : ipKeyGenerator(req.ip ?? '')),
    handler: (_req, _res, next) =>
      next(
        new Refusal(
          'TOO_MANY_REQUESTS',
          `Too many tries. Please wait up to ${showDuration(minutes)}.`,
        ),
      ),
  });
