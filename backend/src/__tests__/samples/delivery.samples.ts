import { publishedJob } from '../../../../test/support/delivery';
import type { Samples } from './samples';

const aJob = async ({ book }) => ({ id: (await book()).id });
const aDraftLink = async (studio) => ({ ...(await aJob(studio)), branded: true });

async function aLink(studio) {
  const draft = await aDraftLink(studio);
  return { id: draft.id, linkId: (await studio.owner.call('createShareLink', draft)).id };
}

const aChoice = async (studio, server) => ({
  ...(await publishedJob(studio, server.work)),
  size: '1024',
});

async function aShare(studio, server) {
  const { id, fileIds, size } = await aChoice(studio, server);
  const { url } = await studio.owner.call('createShareLink', { id, branded: true });
  return { token: url.split('/').pop(), id: fileIds[0], size };
}

export const deliverySamples: Samples = {
  listShareLinks: aJob,
  createShareLink: aDraftLink,
  revokeShareLink: aLink,
  shareOwnGallery: aDraftLink,
  unshareOwnGallery: aLink,
  getPortalJob: aJob,
  prepareDownload: aChoice,
  async getDeliveredFile(studio, server) {
    const { id } = await aChoice(studio, server);
    return (await studio.client.call('getPortalJob', { id })).files[0].downloads.original;
  },
  getDeliveredArchive: async (studio, server) =>
    (await studio.client.call('prepareDownload', await aChoice(studio, server))).url,
  async askForRevision(studio, server) {
    const { id, fileIds } = await aChoice(studio, server);
    return { id, fileId: fileIds[0], notes: 'A bluer sky' };
  },
  getSharedGallery: aShare,
  prepareSharedDownload: aShare,
  getSharedFile: aShare,
  async getSharedArchive(studio, server) {
    const share = await aShare(studio, server);
    const { url } = await server.anyone.call('prepareSharedDownload', share);
    return { ...share, ...Object.fromEntries(new URL(url).searchParams) };
  },
};
