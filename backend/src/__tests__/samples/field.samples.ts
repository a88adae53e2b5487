import { chimes } from '../../../../dev/demo/chimes';
import type { Studio } from '../../../../test/support/studio';
import type { Samples } from './samples';

const recording = async ({ owner, book }: Studio) => ({
  id: (await book()).id,
  fileKey: await owner.upload('note.wav', chimes(1)),
  seconds: 1,
});

async function jobThread({ editor, book }: Studio) {
  const threadId = (await book()).id;
  await editor.call('sendMessage', { threadId, body: 'On it' });
  return { threadId };
}

export const fieldSamples: Samples = {
  addVoiceNote: recording,
  playVoiceNote: async (studio) =>
    (await studio.owner.call('addVoiceNote', await recording(studio))).url,

  listThreads: (studio) => jobThread(studio).then(() => ({})),
  getThread: jobThread,
  countUnreadMessages: () => ({}),
  listMessages: jobThread,
  sendMessage: async (studio) => ({ ...(await jobThread(studio)), body: 'Thanks' }),
  markThreadRead: async (studio) => ({ ...(await jobThread(studio)), number: 1 }),
};
