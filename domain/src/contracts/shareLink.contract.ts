import { noOutput, OWNERS, type ContractTable } from '../api/contract';
import { byId, pageOf } from '../schemas/common.schema';
import { byShareLink, shareLink, shareLinkDraft } from '../schemas/delivery.schema';

export const shareLinkContracts = {
  listShareLinks: {
    method: 'GET',
    path: '/jobs/:id/share-links',
    summary: 'The links that show a job’s gallery without a sign-in',
    access: OWNERS,
    input: byId,
    output: pageOf(shareLink),
    topics: ['gallery'],
  },
  createShareLink: {
    method: 'POST',
    path: '/jobs/:id/share-links',
    summary: 'A job’s branded or unbranded link, made if it has none',
    access: OWNERS,
    input: shareLinkDraft,
    output: shareLink,
    topics: ['gallery'],
  },
  revokeShareLink: {
    method: 'DELETE',
    path: '/jobs/:id/share-links/:linkId',
    summary: 'End a share link',
    access: OWNERS,
    input: byShareLink,
    output: noOutput,
    topics: ['gallery'],
    afterTrial: true,
  },
} as const satisfies ContractTable;
