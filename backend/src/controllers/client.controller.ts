import {
  createClient,
  getClientDetail,
  listClients,
  updateClient,
} from '../services/client.service';
import type { Controller } from './controller';

export const list: Controller<'listClients'> = listClients;

export const get: Controller<'getClient'> = (ctx, { id }) => getClientDetail(ctx, id);

export const create: Controller<'createClient'> = createClient;

export const update: Controller<'updateClient'> = updateClient;
