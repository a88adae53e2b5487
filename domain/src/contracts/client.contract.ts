import * as z from 'zod';
import { OWNERS, type ContractTable } from '../api/contract';
import { client, clientDetail, clientDraft } from '../schemas/client.schema';
import { byId, id, pageOf, paging, text } from '../schemas/common.schema';

export const clientContracts = {
  listClients: {
    method: 'GET',
    path: '/clients',
    summary: 'Clients by name, optionally searched',
    access: OWNERS,
    input: z.object({ q: text(200).optional(), ...paging }),
    output: pageOf(client),
    topics: ['client'],
  },
  getClient: {
    method: 'GET',
    path: '/clients/:id',
    summary: 'A client, with what they have brought in and what they owe',
    access: OWNERS,
    input: byId,
    output: clientDetail,
    topics: ['client', 'job', 'invoice'],
  },
  createClient: {
    method: 'POST',
    path: '/clients',
    summary: 'Add a client',
    access: OWNERS,
    input: clientDraft,
    output: client,
    topics: ['client'],
  },
  updateClient: {
    method: 'PATCH',
    path: '/clients/:id',
    summary: 'Change a client. A new e-mail address signs them out of the portal',
    access: OWNERS,
    input: clientDraft.partial().extend({ id }),
    output: client,
    topics: ['client'],
  },
} as const satisfies ContractTable;
