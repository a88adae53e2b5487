import { contracts, requestFor, type Contract } from '@dormer/domain';
import type { Context } from '../context';
import { deliverArchive } from '../services/delivery.service';
import { deliverSharedFile, getSharedGallery } from '../services/sharedGallery.service';
import { logoUrl, portalUrl } from '../utils/addresses';
import type { Controller } from './controller';
import { showDelivery, showDownload, type Addresses } from './delivery.controller';

export function sharedAddresses({ settings }: Context, token: string): Addresses {
  const addressOf = (contract: Contract) => (input: object) =>
    settings.PUBLIC_URL + requestFor(contract, { token, ...input }).url;
  return {
    file: addressOf(contracts.getSharedFile),
    archive: addressOf(contracts.getSharedArchive),
  };
}

export const gallery: Controller<'getSharedGallery'> = async (base, { token }) => {
  const { ctx, delivery, branded, agent } = await getSharedGallery(base, token);
  const shown = {
    ...showDelivery(ctx, delivery, sharedAddresses(ctx, token)),
    // Only the client can open the invoice.
    hold: delivery.hold ? { payUrl: null } : null,
  };
  if (!branded) return { ...shown, branding: null };
  const company = { ...ctx.company, logoUrl: logoUrl(ctx) };
  return { ...shown, branding: { company, agent, portalUrl: portalUrl(ctx) } };
};

export const prepare: Controller<'prepareSharedDownload'> = async (base, { token, ...choice }) => {
  const { ctx, delivery } = await getSharedGallery(base, token);
  return showDownload(ctx, delivery, choice, sharedAddresses(ctx, token));
};

export const file: Controller<'getSharedFile'> = deliverSharedFile;

export const archive: Controller<'getSharedArchive'> = async (base, { token, ...choice }) => {
  const { ctx, delivery } = await getSharedGallery(base, token);
  return deliverArchive(ctx, delivery, choice);
};
