import { addDays } from '@dormer/domain';
import { cannedAssistant } from '../../../../test/assistant/cannedAssistant';
import type { Host, Studio } from '../../../../test/support/studio';
import { asCompany } from '../../services/caller.service';
import { chatToBook } from '../../services/chat.service';
import { none, type Samples } from './samples';

const day = '2027-06-15';

async function openSlot({ visitor, service }: Studio, { ctx }: Host) {
  const wanted = { from: addDays(ctx.now().slice(0, 10), 14), serviceIds: [service.id] };
  return (await visitor.call('listOpenDays', wanted)).days[0].slots[0];
}

const order = async (studio: Studio, host: Host) => ({
  address: '12 Oak St',
  serviceIds: [studio.service.id],
  startAt: await openSlot(studio, host),
  quoteTotal: studio.service.price,
});

export const bookingSamples: Samples = {
  listSlots: ({ service }) => ({ day, serviceIds: [service.id] }),
  listOpenDays: ({ service }) => ({ from: day, serviceIds: [service.id] }),
  confirmBooking: order,
  chatToBook: () => ({ message: 'Photos, please' }),

  listOwnJobs: ({ book }) => book().then(none),
  listDaysToMoveTo: async ({ book }) => ({ id: (await book()).id, from: day }),
  rescheduleOwnJob: async (studio, host) => ({
    id: (await studio.book()).id,
    startAt: await openSlot(studio, host),
  }),
  cancelOwnJob: async ({ book }) => ({ id: (await book()).id }),
  setOwnAccessNotes: async ({ book }) => ({ id: (await book()).id, accessNotes: 'Gate 9' }),
  updateOwnClient: () => ({ name: 'Mara Vale', phone: '512 555 0142', brokerage: 'Vale Realty' }),

  listSkippedServices: none,
  setSkippedServices: ({ owner, service }) => ({ memberId: owner.id, serviceIds: [service.id] }),
  async getConversation(studio, host) {
    const portal = await asCompany({ ...host.ctx, assistant: cannedAssistant }, studio.company.id);
    const { conversationId } = await chatToBook(portal, { message: 'Photos, please' });
    const job = await studio.client.call('confirmBooking', {
      ...(await order(studio, host)),
      conversationId,
    });
    return { id: job.id };
  },
};
