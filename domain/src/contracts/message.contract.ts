import * as z from 'zod';
import { noInput, noOutput, TEAM, type ContractTable } from '../api/contract';
import { id, pageOf, paging, requiredText } from '../schemas/common.schema';
import {
  GENERAL_THREAD,
  MAX_MESSAGE_LENGTH,
  messageThread,
  teamMessage,
} from '../schemas/message.schema';

const inThread = z.object({
  threadId: z.union([z.literal(GENERAL_THREAD), id], 'A thread is “general” or a job’s id'),
});

export const messageContracts = {
  listThreads: {
    method: 'GET',
    path: '/threads',
    summary: 'The general thread, then the jobs’ threads that have messages, latest first',
    access: TEAM,
    input: z.object(paging),
    output: pageOf(messageThread),
    topics: ['message', 'thread', 'job', 'member'],
  },
  getThread: {
    method: 'GET',
    path: '/threads/:threadId',
    summary: 'A thread’s title and unread count',
    access: TEAM,
    input: inThread,
    output: messageThread,
    topics: ['message', 'thread', 'job', 'member'],
  },
  countUnreadMessages: {
    method: 'GET',
    path: '/messages/unread',
    summary: 'How many messages the caller has not read, in all threads',
    access: TEAM,
    input: noInput,
    output: z.object({ count: z.int() }),
    topics: ['message', 'thread'],
  },
  listMessages: {
    method: 'GET',
    path: '/threads/:threadId/messages',
    summary: 'A thread’s messages, newest first',
    access: TEAM,
    input: inThread.extend(paging),
    output: pageOf(teamMessage),
    topics: ['message'],
  },
  sendMessage: {
    method: 'POST',
    path: '/threads/:threadId/messages',
    summary: 'Write to a thread, which also marks it as read',
    access: TEAM,
    input: inThread.extend({
      body: requiredText(MAX_MESSAGE_LENGTH, 'Write a message'),
      draftId: id.optional(),
    }),
    output: teamMessage,
    topics: ['message'],
  },
  markThreadRead: {
    method: 'PUT',
    path: '/threads/:threadId/read',
    summary: 'Note that the caller has read a thread up to the message with this number',
    access: TEAM,
    input: inThread.extend({ number: z.int32().min(1) }),
    output: noOutput,
    topics: ['thread'],
    afterTrial: true,
  },
} as const satisfies ContractTable;
