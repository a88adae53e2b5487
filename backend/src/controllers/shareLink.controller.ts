import { wholeList } from '@dormer/domain';
import type { CompanyContext } from '../context';
import type { ShareLinkRow } from '../models/shareLink.model';
import { createShareLink, listShareLinks, revokeShareLink } from '../services/shareLink.service';
import type { Controller } from './controller';

export const showShareLink = ({ settings }: CompanyContext, link: ShareLinkRow) => ({
  ...link,
  url: `${settings.PUBLIC_URL}/p/_gallery/${link.token}`,
});

export const list: Controller<'listShareLinks'> = async (ctx, { id }) =>
  wholeList((await listShareLinks(ctx, id)).map((link) => showShareLink(ctx, link)));

export const create: Controller<'createShareLink'> = async (ctx, { id, branded }) =>
  showShareLink(ctx, await createShareLink(ctx, id, branded));

export const revoke: Controller<'revokeShareLink'> = (ctx, { id, linkId }) =>
  revokeShareLink(ctx, id, linkId);

export const createOwn: Controller<'shareOwnGallery'> = async (ctx, { id, branded }) =>
  showShareLink(ctx, await createShareLink(ctx, id, branded));

export const revokeOwn: Controller<'unshareOwnGallery'> = (ctx, { id, linkId }) =>
  revokeShareLink(ctx, id, linkId);
