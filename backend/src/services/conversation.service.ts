import { addMinutes, DAY_MINUTES, found, Refusal } from '@dormer/domain';
import type { ClientContext, CompanyContext, Context, VisitorContext } from '../context';
import * as conversationModel from '../models/conversation.model';

const QUIET_MINUTES = DAY_MINUTES;
const KEPT_MINUTES = 30 * DAY_MINUTES;

export const chatEnded = (code = 'CHAT_ENDED') =>
  Refusal.ofField(code, 'conversationId', 'That chat has ended. Please try again.');

/** A conversation belongs to whoever holds its id until it has a client, and then to them alone. */
export async function getOpenConversation(ctx: VisitorContext, id: string) {
  const chat = await conversationModel.find(ctx, id);
  if (!chat || (chat.clientEmail && chat.clientEmail !== ctx.client?.email)) {
    throw chatEnded('NOT_FOUND');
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
