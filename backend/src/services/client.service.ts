import { found, Refusal, type Parsed } from '@dormer/domain';
import type { CompanyContext } from '../context';
import * as clientModel from '../models/client.model';
import { violates } from '../models/query';
import * as sessionModel from '../models/session.model';
import { announce, write } from './write';

const emailTaken = () =>
  Refusal.ofField('EMAIL_TAKEN', 'email', 'Another client has that e-mail address.');

export const listClients = clientModel.page;

export const getClient = async (ctx: CompanyContext, id: string) =>
  found(await clientModel.find(ctx, id), 'client');

export async function getClientDetail(ctx: CompanyContext, id: string) {
  const client = await getClient(ctx, id);
  const { paid, ...figures } = await clientModel.figuresOf(ctx, id);
  return { ...client, ...figures, lifetimeRevenue: paid + figures.importedRevenue };
}

export function createClient(ctx: CompanyContext, draft: Parsed<'createClient'>) {
  return write(ctx, async (tx) => {
    const client = await clientModel.insert(tx, draft);
    if (!client) throw emailTaken();
    await announce(tx, 'client.updated', {});
    return client;
  });
}

export function updateClient(ctx: CompanyContext, { id, ...changes }: Parsed<'updateClient'>) {
  return write(ctx, async (tx) => {
    const before = await getClient(tx, id);
    const client = await clientModel.update(tx, id, changes).catch((error: unknown) => {
      throw violates(error, 'clients_company_id_email_key') ? emailTaken() : error;
    });
    // Whoever signed in with the old address may not be this client.
    if (client.email !== before.email) await sessionModel.removeAll(tx, 'subject', id);
    await announce(tx, 'client.updated', {});
    return client;
  });
}
