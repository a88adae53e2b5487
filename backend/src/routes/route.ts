import { contracts, fileOutput, Refusal, type CallName, type Contract } from '@dormer/domain';
import { json, Router, type Request, type RequestHandler } from 'express';
import type { Context } from '../context';
import type { Controller, FileReply } from '../controllers/controller';
import { admit, checkPlan, subjectOf } from '../middleware/access.middleware';
import { sendFile } from '../middleware/file.middleware';
import { readInput } from '../middleware/input.middleware';
import { limiter, type Limit } from '../middleware/limit.middleware';
import { once, onceAfterwards } from '../services/idempotency.service';

const MAX_JSON_BYTES = '256kb';
const MAX_KEY_LENGTH = 200;

interface Route {
  name: CallName;
  controller: (ctx: never, input: never, http: Parameters<Controller<CallName>>[2]) => unknown;
  limits: Limit[];
}

/** Binds a contract, which holds the path and who may call, to its controller. */
export const route = <N extends CallName>(
  name: N,
  controller: Controller<N>,
  ...limits: Limit[]
): Route => ({ name, controller, limits });

function idempotencyKey(req: Request) {
  const key = req.method === 'POST' ? req.get('Idempotency-Key') : undefined;
  if (!key || key.length <= MAX_KEY_LENGTH) return key;
  throw new Refusal(
    'INVALID_INPUT',
    `Idempotency-Key can be at most ${MAX_KEY_LENGTH} characters.`,
  );
}

function serve(base: Context, contract: Contract, { controller }: Route): RequestHandler {
  return async (req, res) => {
    const ctx = await admit({ ...base, log: res.locals.log }, contract, req);
    // The plan is checked behind the key, so that a success is still repeated after the trial.
    const run = (within: Context) => {
      checkPlan(within, contract);
      return controller(within as never, readInput(contract, req) as never, { req, res });
    };
    if (contract.output === fileOutput) return sendFile(req, res, (await run(ctx)) as FileReply);

    const reply = async (within: Context) => contract.output.parse(await run(within)) ?? null;
    const key = idempotencyKey(req);
    const subject = subjectOf(ctx);
    const keyed = contract.notAtomic ? onceAfterwards : once;
    const data = await (key && subject
      ? keyed(ctx, { subject, key, call: req.path, keptDays: contract.replyKeptDays }, reply)
      : reply(ctx));
    res.set('Cache-Control', 'no-store').json({ success: true, data });
  };
}

export function routerFor(ctx: Context, routes: Route[]) {
  const router = Router();
  for (const each of routes) {
    const contract: Contract = contracts[each.name];
    router[contract.method.toLowerCase() as Lowercase<Contract['method']>](
      contract.path,
      contract.rawBody ? [] : json({ limit: MAX_JSON_BYTES }),
      each.limits.map((limit) => limiter(ctx, limit)),
      serve(ctx, contract, each),
    );
  }
  return router;
}
