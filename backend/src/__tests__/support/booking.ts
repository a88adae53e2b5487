import { instantAt } from '@dormer/domain';
import type { Studio } from '../../../../test/support/studio';
import type { TestServer } from './server';

export const DAY = '2027-06-15';
export const at = (time: string, day = DAY) => instantAt(day, time, 'America/New_York');

/** A studio in which the photographer alone takes bookings. */
export async function soloStudio(server: TestServer, draft?: object) {
  const studio = await server.studio(draft);
  await studio.owner.call('updateAvailability', { id: studio.owner.id, takesBookings: false });
  return studio;
}

export const orderOf = ({ service }: Studio, changes = {}) => ({
  address: '12 Oak St',
  serviceIds: [service.id],
  startAt: at('10:00'),
  quoteTotal: service.price,
  ...changes,
});

export const slotsOf = async ({ visitor, service }: Studio, changes = {}) =>
  (await visitor.call('listSlots', { day: DAY, serviceIds: [service.id], ...changes })).slots;

export const jobsOf = async ({ owner }: Studio) => (await owner.call('listJobs')).items;
