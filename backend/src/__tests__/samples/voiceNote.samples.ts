import { chimes } from '../../../../dev/demo/chimes';
import type { Studio } from '../../../../test/support/studio';
import type { Samples } from './samples';

const recording = async ({ owner, book }: Studio) => ({
  id: (await book()).id,
  fileKey: await owner.upload('note.wav', chimes(1)),
  seconds: 1,
});

export const voiceNoteSamples: Samples = {
  addVoiceNote: recording,
  playVoiceNote: async (studio) =>
    (await studio.owner.call('addVoiceNote', await recording(studio))).url,
};
