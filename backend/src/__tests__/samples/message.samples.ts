import type { Studio } from '../../../../test/support/studio';
import { none, type Samples } from './samples';

async function jobThread({ editor, book }: Studio) {
  const threadId = (await book()).id;
  await editor.call('sendMessage', { threadId, body: 'On it' });
  return { threadId };
}

export const messageSamples: Samples = {
  listThreads: (studio) => jobThread(studio).then(none),
  getThread: jobThread,
  countUnreadMessages: none,
  listMessages: jobThread,
  sendMessage: async (studio) => ({ ...(await jobThread(studio)), body: 'Thanks' }),
  markThreadRead: async (studio) => ({ ...(await jobThread(studio)), number: 1 }),
};
