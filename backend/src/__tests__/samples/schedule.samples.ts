import type { Studio } from '../../../../test/support/studio';
import { none, type Samples } from './samples';

const daysOff = ({ photographer }: Studio) => ({
  memberId: photographer.id,
  firstDay: '2027-08-02',
  lastDay: '2027-08-06',
});
const bookedDay = async ({ book }: Studio) => ({ day: (await book()).startAt.slice(0, 10) });

export const scheduleSamples: Samples = {
  getBriefing: bookedDay,

  getScheduleMonth: bookedDay,
  getScheduleDay: bookedDay,
  checkSchedule: ({ photographer }) => ({
    photographerId: photographer.id,
    startAt: '2027-07-01T14:00:00Z',
  }),
  listAvailability: none,
  updateAvailability: ({ photographer }) => ({ id: photographer.id, takesBookings: false }),
  addTimeOff: daysOff,
  removeTimeOff: async (studio) => ({
    id: (await studio.owner.call('addTimeOff', daysOff(studio))).id,
  }),

  getCalendarFeed: none,
  createCalendarFeed: none,
  revokeCalendarFeed: none,
  async readCalendarFeed({ owner }) {
    const { pathname, searchParams } = new URL((await owner.call('createCalendarFeed')).url);
    return { id: pathname.split('/').at(-2), key: searchParams.get('key') };
  },
};
