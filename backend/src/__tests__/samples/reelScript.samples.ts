import { HANDWRITTEN_REEL } from '../../../../test/support/edits';
import type { Samples } from './samples';

const newScript = async ({ book }) => ({ id: (await book()).id, ...HANDWRITTEN_REEL });
const savedScript = async (studio) =>
  studio.owner.call('createReelScript', await newScript(studio));

export const reelScriptSamples: Samples = {
  draftReelScript: newScript,
  createReelScript: newScript,
  updateReelScript: savedScript,
  removeReelScript: async (studio) => ({ id: (await savedScript(studio)).id }),
};
