import { wholeList } from '@dormer/domain';
import type { CompanyContext } from '../context';
import type { ShareLinkRow } from '../models/shareLink.model';
import { getJob } from '../services/job.service';
import { getClientJob } from '../services/portalJob.service';
import { createShareLink, listShareLinks, revokeShareLink } from '../services/shareLink.service';
import type { Controller } from './controller';

const show = ({ settings }: CompanyContext, link: ShareLinkRow) => ({
  ...link,
  url: `${settings.PUBLIC_URL}/p/_gallery/${link.token}`,
});

export const showShareLinks = async (ctx: CompanyContext, job: { id: string }) =>
  (await listShareLinks(ctx, job)).map((link) => show(ctx, link));

export const list: Controller<'listShareLinks'> = async (ctx, { id }) =>
  wholeList(await showShareLinks(ctx, await getJob(ctx, id)));

export const create: Controller<'createShareLink'> = async (ctx, { id, branded }) =>
  show(ctx, await createShareLink(ctx, await getJob(ctx, id), branded));

export const revoke: Controller<'revokeShareLink'> = async (ctx, { id, linkId }) =>
  revokeShareLink(ctx, await getJob(ctx, id), linkId);

export const createOwn: Controller<'shareOwnGallery'> = async (ctx, { id, branded }) =>
  show(ctx, await createShareLink(ctx, await getClientJob(ctx, id), branded));

export const revokeOwn: Controller<'unshareOwnGallery'> = async (ctx, { id, linkId }) =>
  revokeShareLink(ctx, await getClientJob(ctx, id), linkId);
