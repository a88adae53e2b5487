import { addMinutes, DAY_MINUTES, found, Refusal } from '@dormer/domain';
import type { ClientContext, CompanyContext, Context, VisitorContext } from '../context';
import * as conversationModel from '../models/conversation.model';

const QUIET_MINUTES = DAY_MINUTES;
const KEPT_MINUTES = 30 * DAY_MINUTES;

export const chatEnded = () =>
  Refusal.ofField(
    'CHAT_ENDED',
    'conversationId',
    'That chat already led to a booking. It is in My jobs.',
  );

/** A conversation belongs to whoever holds its id until it has a client, and then to them alone. */
export async function getOpenConversation(ctx: VisitorContext, id: string) {
  const chat = await conversationModel.find(ctx, id);
  if (!chat || (chat.clientEmail && chat.clientEmail !== ctx.client?.email)) {
    throw Refusal.ofField('NOT_FOUND', 'conversationId', 'That chat has ended. Please try again.');
  }
  if (chat.state === 'confirmed') throw chatEnded();
  return chat;
}

export const confirmConversation = (tx: ClientContext, id: string, proposedJobId: string) =>
  conversationModel.confirm(tx, id, {
    proposedJobId,
    clientEmail: tx.client.email,
    updatedAt: tx.now(),
  });

export const getConversationOfJob = async (ctx: CompanyContext, jobId: string) =>
  found(await conversationModel.findByJob(ctx, jobId), 'chat');

/** Chats that led to no job are not kept for good, since strangers type door codes into them. */
export async function retireConversations(ctx: Context) {
  await conversationModel.abandonQuiet(ctx, addMinutes(ctx.now(), -QUIET_MINUTES));
  await conversationModel.removeAbandoned(ctx, addMinutes(ctx.now(), -KEPT_MINUTES));
}
