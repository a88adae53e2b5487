import { noInput, OWNERS, TEAM, type ContractTable } from '../api/contract';
import { id, pageOf } from '../schemas/common.schema';
import { service, serviceDraft } from '../schemas/service.schema';

export const serviceContracts = {
  listServices: {
    method: 'GET',
    path: '/services',
    summary: 'The price list. Prices are left out for crew if the owner hides them',
    access: TEAM,
    input: noInput,
    output: pageOf(service.partial({ price: true })),
    topics: ['service', 'company'],
  },
  createService: {
    method: 'POST',
    path: '/services',
    summary: 'Add a service',
    access: OWNERS,
    input: serviceDraft,
    output: service,
    topics: ['service'],
  },
  updateService: {
    method: 'PATCH',
    path: '/services/:id',
    summary: 'Change or retire a service. Jobs already booked keep their prices',
    access: OWNERS,
    input: serviceDraft.partial().extend({ id }),
    output: service,
    topics: ['service'],
  },
} as const satisfies ContractTable;
