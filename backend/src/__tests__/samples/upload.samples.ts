import type { Studio } from '../../../../test/support/studio';
import type { Samples } from './samples';

const startUpload = async ({ owner }: Studio) => ({
  id: (await owner.call('startUpload', { name: 'a.bin', bytes: 4, contentType: '' })).uploadId,
});

export const uploadSamples: Samples = {
  startUpload: () => ({ name: 'a.bin', bytes: 4, contentType: '' }),
  sendChunk: startUpload,
  getUpload: startUpload,
  completeUpload: async ({ owner }) => ({ id: await owner.upload('a.bin', Buffer.from('data')) }),
  cancelUpload: startUpload,
};
