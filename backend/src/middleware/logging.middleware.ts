import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import morgan from 'morgan';
import type { Logger } from 'winston';

declare module 'express-serve-static-core' {
  interface Locals {
    log: Logger;
  }
}

/** The route's pattern. The address itself may hold a signature, a token or a search. */
export const patternOf = (req: Request) =>
  (req.route as { path?: string } | undefined)?.path ?? 'other';

export const requestLog = (log: Logger): RequestHandler[] => [
  (_req, res, next) => {
    const requestId = randomUUID();
    res.set('X-Request-Id', requestId).locals.log = log.child({ requestId });
    next();
  },
  morgan<Request, Response>((tokens, req, res) => {
    res.locals.log.http(`${req.method} ${patternOf(req)}`, {
      status: res.statusCode,
      ms: Number(tokens['total-time']?.(req, res)),
    });
    return undefined;
  }),
];
