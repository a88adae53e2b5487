import { cannedAssistant } from '../../../../test/assistant/cannedAssistant';
import type { Studio } from '../../../../test/support/studio';
import { asCompany } from '../../services/caller.service';
import { chatToBook } from '../../services/chat.service';
import { none, type Samples } from './samples';

const day = '2027-06-15';
const startAt = `${day}T14:00:00Z`;
const order = ({ service }: Studio) => ({
  address: '12 Oak St',
  serviceIds: [service.id],
  startAt,
  quoteTotal: service.price,
});

export const bookingSamples: Samples = {
  listSlots: ({ service }) => ({ day, serviceIds: [service.id] }),
  listOpenDays: ({ service }) => ({ from: day, serviceIds: [service.id] }),
  confirmBooking: order,
  chatToBook: () => ({ message: 'Photos, please' }),

  listOwnJobs: ({ book }) => book().then(none),
  listDaysToMoveTo: async ({ book }) => ({ id: (await book()).id, from: day }),
  rescheduleOwnJob: async ({ book }) => ({ id: (await book()).id, startAt }),
  cancelOwnJob: async ({ book }) => ({ id: (await book()).id }),
  setOwnAccessNotes: async ({ book }) => ({ id: (await book()).id, accessNotes: 'Gate 9' }),
  renameOwnClient: () => ({ name: 'Mara Vale' }),

  listSkippedServices: none,
  setSkippedServices: ({ owner, service }) => ({ memberId: owner.id, serviceIds: [service.id] }),
  async getConversation(studio, { ctx }) {
    const portal = await asCompany({ ...ctx, assistant: cannedAssistant }, studio.company.id);
    const { conversationId } = await chatToBook(portal, { message: 'Photos, please' });
    const job = await studio.client.call('confirmBooking', { ...order(studio), conversationId });
    return { id: job.id };
  },
};
