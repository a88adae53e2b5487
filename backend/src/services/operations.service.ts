import type { Context } from '../context';
import * as queueModel from '../models/queue.model';

/** Keeps the queue moving through crashes and outages. Every worker calls it every few seconds. */
export async function tendQueue(ctx: Context, inHand: string[]) {
  await queueModel.markInHand(ctx, inHand);
  await queueModel.freeAbandoned(ctx);
  await queueModel.hastenRetries(ctx);
}

export const clearGivenUpWork = queueModel.removeGivenUp;

export const measureQueue = queueModel.measure;

export const reachesDatabase = (ctx: Context) =>
  queueModel.ping(ctx).then(
    () => true,
    () => false,
  );
