import { noInput, OWNERS, type ContractTable } from '../api/contract';
import { bookingConversation, skippedServices } from '../schemas/booking.schema';
import { byId, pageOf } from '../schemas/common.schema';

export const bookingDeskContracts = {
  listSkippedServices: {
    method: 'GET',
    path: '/skipped-services',
    summary: 'For each member who skips any, the services that the portal never gives them',
    access: OWNERS,
    input: noInput,
    output: pageOf(skippedServices),
    topics: ['booking'],
  },
  setSkippedServices: {
    method: 'PUT',
    path: '/skipped-services/:memberId',
    summary: 'Say which services the portal never gives a member',
    access: OWNERS,
    input: skippedServices,
    output: skippedServices,
    topics: ['booking'],
  },
  getConversation: {
    method: 'GET',
    path: '/jobs/:id/conversation',
    summary: 'The chat in which a job was booked',
    access: OWNERS,
    input: byId,
    output: bookingConversation,
  },
} as const satisfies ContractTable;
