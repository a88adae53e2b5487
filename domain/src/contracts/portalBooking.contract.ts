import * as z from 'zod';
import type { ContractTable } from '../api/contract';
import { bookingDraft, openDays } from '../schemas/booking.schema';
import { amount, day, id, queryList, queryNumber, timestamp } from '../schemas/common.schema';
import { onPortal } from '../schemas/company.schema';
import { portalJob } from '../schemas/portalJob.schema';
import { serviceIds, sqft } from '../schemas/service.schema';

const wanted = onPortal.extend({
  serviceIds: queryList(serviceIds),
  sqft: queryNumber(sqft).optional(),
  address: bookingDraft.shape.address.optional(),
});

export const portalBookingContracts = {
  listSlots: {
    method: 'GET',
    path: '/portal/:slug/slots',
    summary: 'The times at which these services can start on a day',
    access: 'visitor',
    input: wanted.extend({ day }),
    output: z.object({ slots: z.array(timestamp) }),
  },
  listOpenDays: {
    method: 'GET',
    path: '/portal/:slug/days',
    summary: 'The days with room in the four weeks from `from`, each with its slots',
    access: 'visitor',
    input: wanted.extend({ from: day }),
    output: openDays,
  },
  confirmBooking: {
    method: 'POST',
    path: '/portal/:slug/bookings',
    summary: 'Book a shoot, if its slot, services and price still stand',
    access: 'client',
    input: onPortal.extend({
      ...bookingDraft.shape,
      quoteTotal: amount,
      conversationId: id.nullish(),
    }),
    output: portalJob,
  },
} as const satisfies ContractTable;
