import { problemOf, Refusal, statusOf } from '@dormer/domain';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import { logFault } from '../config/logger';

const nothingHere = () => new Refusal('NOT_FOUND', 'There is nothing at this address.');

/** Express and its parsers mark the caller's mistakes with a 4xx status. */
function asRefusal(error: unknown) {
  if (error instanceof Refusal) return error;
  const { status = 500 } = error as { status?: number };
  if (status === 404) return nothingHere();
  if (status === 413) return new Refusal('TOO_LARGE', 'The request is too large.');
  if (status >= 400 && status < 500)
    return new Refusal('INVALID_INPUT', 'The request’s address or JSON could not be read.');
  return undefined;
}

export const refuseUnknown: RequestHandler = (_req, _res, next) => next(nothingHere());

export const answerWithProblem: ErrorRequestHandler = (error: unknown, req, res, _next) => {
  const refusal = asRefusal(error);
  const { code } = error as { code?: string };
  const callerLeft =
    code === 'ERR_STREAM_PREMATURE_CLOSE' || (code === 'ECONNRESET' && !req.complete);
  if (!refusal && !callerLeft) logFault(res.locals.log, 'A request failed', error);
  if (res.headersSent) return void res.destroy();

  const problem = problemOf(refusal);
  res.status(statusOf(problem)).json({ success: false, error: problem });
};
