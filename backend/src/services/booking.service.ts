import { DAY_MINUTES, Refusal, showMoney, type Parsed } from '@dormer/domain';
import type { ClientContext } from '../context';
import * as clientJobModel from '../models/clientJob.model';
import { confirmConversation, getOpenConversation } from './conversation.service';
import { createJob, holdSchedule } from './job.service';
import { getClientJob } from './portalJob.service';
import { checkRate, type Rate } from './rateLimit.service';
import { photographersFor, quoteShoot } from './slot.service';
import { write } from './write';

const MAX_BOOKINGS_A_DAY = 100;
const BOOKINGS: Rate = {
  name: 'bookings',
  max: MAX_BOOKINGS_A_DAY,
  minutes: DAY_MINUTES,
  message: `You can book ${MAX_BOOKINGS_A_DAY} shoots a day online. Please book the rest tomorrow.`,
};

function checkPrice({ company }: ClientContext, quoted: number, quoteTotal: number) {
  if (quoted === quoteTotal) return;
  const [was, is] = [quoted, quoteTotal].map((amount) => showMoney(amount, company.currency));
  throw new Refusal('QUOTE_CHANGED', `The price has changed from ${was} to ${is}.`, { quoteTotal });
}

/** The only way in which a client's draft becomes a job. */
export function confirmBooking(
  ctx: ClientContext,
  { slug: _, quoteTotal, conversationId, ...draft }: Parsed<'confirmBooking'>,
) {
  return write(ctx, async (tx) => {
    await holdSchedule(tx);
    await checkRate(tx, BOOKINGS, tx.client.id);
    const wanted = await quoteShoot(tx, draft);
    checkPrice(tx, quoteTotal, wanted.total);
    const [photographerId] = await photographersFor(tx, wanted, draft.startAt);
    const chat = conversationId ? await getOpenConversation(tx, conversationId) : undefined;

    const job = await createJob(
      tx,
      { ...draft, clientId: tx.client.id, photographerId },
      chat ? 'assistant' : 'portal',
    );
    if (job.accessNotes) await clientJobModel.saveAccessNotes(tx, job.id, job.accessNotes);
    if (chat) await confirmConversation(tx, chat.id, job.id);
    return getClientJob(tx, job.id);
  });
}
