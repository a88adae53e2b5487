import type { EventData, EventType } from '@dormer/domain';
import type { CompanyContext, Context } from '../context';
import * as outboxModel from '../models/outbox.model';
import type { Announcement } from '../realtime/hub';

/**
 * Runs a change as one transaction, or as part of the one that is already open. What it announces
 * and enqueues happens if, and only if, it commits.
 */
export function write<C extends Context, T>(ctx: C, change: (tx: C) => Promise<T>): Promise<T> {
  if (ctx.db.isTransaction) return change(ctx);
  return ctx.db.transaction().execute((db) => change({ ...ctx, db }));
}

/** Tells the company's devices: all of them, the owners', or one member's. */
export async function announce<T extends EventType>(
  tx: CompanyContext,
  type: T,
  data: EventData[T],
  audience?: Announcement['audience'],
) {
  await outboxModel.notify(tx, { companyId: tx.company.id, audience, event: { type, data } });
}

/** Names a kind of background work and types its payload. `workers/` says how it is done. */
export interface Work<Payload> {
  name: string;
  payload?: Payload;
}

export async function enqueue<Payload>(
  tx: Context,
  work: Work<Payload>,
  payload: NoInfer<Payload>,
  options: outboxModel.WorkOptions = {},
) {
  await outboxModel.addWork(tx, work.name, payload, options);
}
