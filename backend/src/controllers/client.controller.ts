import { createClient, getClient, listClients } from '../services/client.service';
import type { Controller } from './controller';

export const list: Controller<'listClients'> = listClients;

export const get: Controller<'getClient'> = (ctx, { id }) => getClient(ctx, id);

export const create: Controller<'createClient'> = createClient;
