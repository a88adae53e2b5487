import type { Input } from '@dormer/domain';
import type { Studio } from './studio';

/** `id` is the job's. Without one, a job is booked. */
type Draft = Partial<Input<'createInvoice'>>;

export const draftInvoice = async ({ owner, book }: Studio, draft: Draft = {}) =>
  owner.call('createInvoice', { ...draft, id: draft.id ?? (await book()).id });

export const sentInvoice = async (studio: Studio, draft?: Draft) =>
  studio.owner.call('sendInvoice', { id: (await draftInvoice(studio, draft)).id });

export const paidInvoice = async (studio: Studio, draft?: Draft, paidAt?: string) =>
  studio.owner.call('markInvoicePaid', { id: (await sentInvoice(studio, draft)).id, paidAt });

export const costing = (unit: number, label = 'Photos') => ({ lines: [{ label, qty: 1, unit }] });
