import * as z from 'zod';
import { OWNERS, TEAM, type ContractTable } from '../api/contract';
import { client, clientDraft } from '../schemas/client.schema';
import { byId, pageOf, paging, text } from '../schemas/common.schema';

export const clientContracts = {
  listClients: {
    method: 'GET',
    path: '/clients',
    summary: 'Clients by name, optionally searched',
    access: TEAM,
    input: z.object({ q: text(200).optional(), ...paging }),
    output: pageOf(client),
    topics: ['client'],
  },
  getClient: {
    method: 'GET',
    path: '/clients/:id',
    summary: 'One client',
    access: OWNERS,
    input: byId,
    output: client,
    topics: ['client'],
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
} as const satisfies ContractTable;
