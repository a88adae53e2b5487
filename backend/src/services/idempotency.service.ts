import { addMinutes, DAY_MINUTES, Refusal } from '@dormer/domain';
import type { Context } from '../context';
import * as idempotencyModel from '../models/idempotency.model';
import { takeTurn } from '../models/query';
import { write } from './write';

// Long enough for a phone that stayed offline through a holiday.
const USUAL_KEPT_DAYS = 60;

interface KeyedCall {
  subject: string;
  key: string;
  call: string;
  keptDays?: number;
}

async function findEarlier(ctx: Context, { subject, key, call }: KeyedCall) {
  const earlier = await idempotencyModel.findReply(ctx, subject, key);
  if (!earlier || earlier.call === call) return earlier;
  throw new Refusal('INVALID_INPUT', 'That Idempotency-Key was for another call.');
}

/** Runs a call once for a key. Its reply commits with its change, and a repeat gets that reply. */
export function once<C extends Context>(
  ctx: C,
  { keptDays = USUAL_KEPT_DAYS, ...request }: KeyedCall,
  run: (tx: C) => Promise<unknown>,
) {
  return write(ctx, async (tx) => {
    await takeTurn(tx, `${request.subject} ${request.key}`);
    const earlier = await findEarlier(tx, request);
    if (earlier) return earlier.reply;

    const reply = await run(tx);
    const expiresAt = addMinutes(tx.now(), keptDays * DAY_MINUTES);
    await idempotencyModel.saveReply(tx, { ...request, expiresAt }, reply);
    return reply;
  });
}

/** The same for a call that is `notAtomic`: it runs first, and its reply is kept afterwards. */
export const onceAfterwards: typeof once = async (ctx, request, run) => {
  const reply = (await findEarlier(ctx, request))?.reply ?? (await run(ctx));
  return once(ctx, request, () => Promise.resolve(reply));
};
