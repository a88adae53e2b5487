import { GENERAL_THREAD, type MessageThread, type Paging, type Parsed } from '@dormer/domain';
import type { MemberContext } from '../context';
import * as messageModel from '../models/message.model';
import * as threadModel from '../models/thread.model';
import type { ThreadRow } from '../models/thread.model';
import { getJob } from './job.service';
import { checkRate, type Rate } from './rateLimit.service';
import { announce, write } from './write';

const GENERAL_TITLE = 'General';
const MESSAGES: Rate = { name: 'messages', max: 600, minutes: 1 };

/** Refuses a thread that is not the company's. */
const jobOfThread = async (ctx: MemberContext, threadId: string) =>
  threadId === GENERAL_THREAD ? undefined : getJob(ctx, threadId);

const threadOf = ({ id, address, unread, ...latest }: ThreadRow): MessageThread => ({
  id,
  title: address ?? GENERAL_TITLE,
  unread: unread ?? 0,
  latest,
});

export async function getThread(ctx: MemberContext, id: string): Promise<MessageThread> {
  const row = await threadModel.find(ctx, ctx.member.id, id);
  if (row) return threadOf(row);
  const job = await jobOfThread(ctx, id);
  return { id, title: job?.address ?? GENERAL_TITLE, unread: 0, latest: null };
}

export async function listThreads(ctx: MemberContext, paging: Paging) {
  const { items, nextCursor } = await threadModel.pageOfJobs(ctx, ctx.member.id, paging);
  const pinned = paging.cursor ? [] : [await getThread(ctx, GENERAL_THREAD)];
  return { items: [...pinned, ...items.map(threadOf)], nextCursor };
}

export const countUnreadMessages = (ctx: MemberContext) =>
  threadModel.countUnread(ctx, ctx.member.id);

export async function listMessages(
  ctx: MemberContext,
  { threadId, ...paging }: Parsed<'listMessages'>,
) {
  await jobOfThread(ctx, threadId);
  return messageModel.page(ctx, threadId, paging);
}

export function sendMessage(ctx: MemberContext, draft: Parsed<'sendMessage'>) {
  const { threadId } = draft;
  return write(ctx, async (tx) => {
    const jobId = (await jobOfThread(tx, threadId))?.id ?? null;
    await checkRate(tx, MESSAGES, tx.member.id);
    const place = await threadModel.takeNumber(tx, { id: threadId, jobId }, tx.now());
    const message = await messageModel.insert(tx, { ...draft, ...place, memberId: tx.member.id });
    await threadModel.deliver(tx, message);
    await announce(tx, 'message.created', { threadId, messageId: message.id });
    return { ...message, memberName: tx.member.name };
  });
}

export function markThreadRead(ctx: MemberContext, { threadId, number }: Parsed<'markThreadRead'>) {
  const memberId = ctx.member.id;
  return write(ctx, async (tx) => {
    await jobOfThread(tx, threadId);
    await threadModel.markRead(tx, { threadId, memberId, number });
    await announce(tx, 'thread.read', { threadId }, { memberId });
  });
}
