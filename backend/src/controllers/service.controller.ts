import { seesPrices, wholeList } from '@dormer/domain';
import { createService, listServices, updateService } from '../services/service.service';
import type { Controller } from './controller';

export const list: Controller<'listServices'> = async (ctx) => {
  const services = await listServices(ctx);
  if (seesPrices(ctx.member, ctx.company)) return wholeList(services);
  return wholeList(services.map((service) => ({ ...service, price: undefined, tiers: [] })));
};

export const create: Controller<'createService'> = createService;

export const update: Controller<'updateService'> = updateService;
