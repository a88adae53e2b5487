import { found, Refusal, type Parsed } from '@dormer/domain';
import type { CompanyContext } from '../context';
import * as clientModel from '../models/client.model';
import { announce, write } from './write';

export const listClients = clientModel.page;

export const getClient = async (ctx: CompanyContext, id: string) =>
  found(await clientModel.find(ctx, id), 'client');

export function createClient(ctx: CompanyContext, draft: Parsed<'createClient'>) {
  return write(ctx, async (tx) => {
    const client = await clientModel.insert(tx, draft);
    if (!client)
      throw Refusal.ofField('EMAIL_TAKEN', 'email', 'Another client has that e-mail address.');
    await announce(tx, 'client.updated', {});
    return client;
  });
}
