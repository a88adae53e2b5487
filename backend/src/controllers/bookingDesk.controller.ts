import { wholeList } from '@dormer/domain';
import { listSkippedServices, setSkippedServices } from '../services/bookingCrew.service';
import { getConversationOfJob } from '../services/conversation.service';
import type { Controller } from './controller';

export const listSkipped: Controller<'listSkippedServices'> = async (ctx) =>
  wholeList(await listSkippedServices(ctx));

export const setSkipped: Controller<'setSkippedServices'> = setSkippedServices;

export const conversation: Controller<'getConversation'> = (ctx, { id }) =>
  getConversationOfJob(ctx, id);
