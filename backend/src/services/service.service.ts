import { found, MAX_SERVICES, Refusal, type Parsed } from '@dormer/domain';
import type { CompanyContext } from '../context';
import * as serviceModel from '../models/service.model';
import { announce, write } from './write';

export const listServices = serviceModel.list;

export const listActiveServices = async (ctx: CompanyContext) =>
  (await listServices(ctx)).filter((service) => service.active);

export function createService(ctx: CompanyContext, draft: Parsed<'createService'>) {
  return write(ctx, async (tx) => {
    if ((await listServices(tx)).length >= MAX_SERVICES) {
      throw new Refusal(
        'TOO_MANY_SERVICES',
        `A company can have at most ${MAX_SERVICES} services.`,
      );
    }
    const service = await serviceModel.insert(tx, { tiers: [], ...draft });
    await announce(tx, 'service.updated', {});
    return service;
  });
}

export function updateService(ctx: CompanyContext, { id, ...changes }: Parsed<'updateService'>) {
  return write(ctx, async (tx) => {
    const service = found(await serviceModel.update(tx, id, changes), 'service');
    await announce(tx, 'service.updated', {});
    return service;
  });
}
