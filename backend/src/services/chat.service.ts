import { MAX_CHAT_MESSAGES, Refusal, type Parsed } from '@dormer/domain';
import type { VisitorContext } from '../context';
import * as conversationModel from '../models/conversation.model';
import { answerDraft } from './chatAnswer.service';
import { readMessage } from './chatReading.service';
import { chatEnded, getOpenConversation } from './conversation.service';
import { listActiveServices } from './service.service';

/** One turn of a booking chat: the model reads the message, and the server answers it. */
export async function chatToBook(
  ctx: VisitorContext,
  { message, conversationId, draft: form }: Parsed<'chatToBook'>,
) {
  const askedAt = ctx.now();
  const chat = conversationId ? await getOpenConversation(ctx, conversationId) : undefined;
  const turns = chat?.turns ?? [];
  if (turns.filter(({ from }) => from === 'client').length >= MAX_CHAT_MESSAGES) {
    throw Refusal.ofField(
      'CHAT_TOO_LONG',
      'conversationId',
      `A chat can have at most ${MAX_CHAT_MESSAGES} messages, so your next one starts a new chat.`,
    );
  }

  const services = await listActiveServices(ctx);
  if (services.every(({ addOn }) => addOn)) {
    throw new Refusal('ASSISTANT_UNAVAILABLE', 'There is nothing to book online just now.');
  }
  const known = form ? { ...form, wish: form.startAt ? undefined : chat?.draft.wish } : chat?.draft;
  const { phrase, draft } = await readMessage(ctx, services, {
    turns,
    draft: known ?? {},
    message,
  });
  const { sentences, ...answer } = await answerDraft(ctx, services, draft);
  const reply = [phrase, ...sentences].join(' ').trim();

  const saved = await conversationModel.addTurns(ctx, {
    id: chat?.id,
    clientEmail: ctx.client?.email,
    turns: [
      { from: 'client', text: message, at: askedAt },
      { from: 'assistant', text: reply, at: ctx.now() },
    ],
    draft: answer.draft,
    state: answer.proposal ? 'quoted' : 'open',
    updatedAt: ctx.now(),
  });
  if (!saved) throw chatEnded();
  return { ...answer, conversationId: saved.id, reply };
}
