import { found, isOwner, type BookableMember, type Parsed } from '@dormer/domain';
import type { CompanyContext } from '../context';
import * as bookingModel from '../models/booking.model';
import { availabilityOf } from './availability.service';
import { holdSchedule } from './job.service';
import { getMember, listMembers } from './memberLookup.service';
import { listServices } from './service.service';
import { announce, write } from './write';

export const listSkippedServices = bookingModel.listSkipped;

export function setSkippedServices(ctx: CompanyContext, skipped: Parsed<'setSkippedServices'>) {
  return write(ctx, async (tx) => {
    await holdSchedule(tx);
    await getMember(tx, skipped.memberId);
    const services = new Map((await listServices(tx)).map((service) => [service.id, service]));
    for (const id of skipped.serviceIds) found(services.get(id), 'service');
    await bookingModel.replaceSkipped(tx, skipped.memberId, skipped.serviceIds);
    await announce(tx, 'booking.updated', {}, 'owners');
    return skipped;
  });
}

/** Owners come last, so that a photographer gets the booking when all else is equal. */
export async function bookableCrew(ctx: CompanyContext, firstDay: string, lastDay: string) {
  const members = await listMembers(ctx);
  const hours = await availabilityOf(ctx, firstDay, lastDay);
  const skipped = await listSkippedServices(ctx);
  return members
    .sort((a, b) => Number(isOwner(a)) - Number(isOwner(b)))
    .flatMap(({ id, homeBase }): BookableMember | [] => {
      const own = hours.find(({ memberId }) => memberId === id);
      const skippedServiceIds = skipped.find(({ memberId }) => memberId === id)?.serviceIds ?? [];
      return own ? { ...own, homeBase, skippedServiceIds } : [];
    });
}
