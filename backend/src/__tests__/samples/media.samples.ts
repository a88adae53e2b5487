import { addFinal, addSource, plainPhoto, videoOfBytes } from '../../../../test/support/media';
import type { Studio } from '../../../../test/support/studio';
import type { Samples } from './samples';

const final = async ({ owner, book }: Studio) =>
  addFinal(owner, (await book()).id, 'tour.mp4', videoOfBytes(100));
const source = async ({ owner, book }: Studio) => addSource(owner, (await book()).id);

const jobWithFinal = async (studio: Studio) => ({ id: (await final(studio)).jobId });
const jobWithSource = async (studio: Studio) => ({ id: (await source(studio)).jobId });

export const mediaSamples: Samples = {
  addFinal: async ({ owner, book }) => ({
    id: (await book()).id,
    fileKey: await owner.upload('front.jpg', await plainPhoto()),
  }),
  removeFinals: (studio) => final(studio).then(({ id, jobId }) => ({ id: jobId, fileIds: [id] })),
  publishFiles: jobWithFinal,
  unpublishFiles: jobWithFinal,
  getJobGallery: jobWithFinal,
  arrangeGallery: (studio) => final(studio).then(({ id, jobId }) => ({ id: jobId, order: [id] })),
  async mailGallery(studio) {
    const job = await jobWithFinal(studio);
    await studio.owner.call('publishFiles', job);
    return job;
  },
  getFinalContent: async (studio) => (await final(studio)).downloadUrl,
  getFinalsArchive: async (studio) =>
    (await studio.owner.call('getJobGallery', await jobWithFinal(studio))).archiveUrl,

  addSource: async ({ owner, book }) => ({
    id: (await book()).id,
    fileKey: await owner.upload('DSC_0001.NEF', Buffer.from('raw')),
  }),
  listSources: jobWithSource,
  getSourceSummary: jobWithSource,
  removeSource: async (studio) => ({ id: (await source(studio)).id }),
  getSourceContent: async (studio) => (await source(studio)).downloadUrl,
  getSourcesArchive: async (studio) =>
    (await studio.owner.call('getSourceSummary', await jobWithSource(studio))).archiveUrl,
};
