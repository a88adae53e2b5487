import { chatToBook } from '../services/chat.service';
import { checkRate, type Rate } from '../services/rateLimit.service';
import type { Controller } from './controller';

const CHATS: Rate = { name: 'chat-per-portal', max: 1000, minutes: 60 };

export const chat: Controller<'chatToBook'> = async (ctx, input) => {
  await checkRate(ctx, CHATS, ctx.company.id);
  return chatToBook(ctx, input);
};
