import { CALENDAR_DAYS } from '@dormer/domain';
import { confirmBooking } from '../services/booking.service';
import { findOpenDays, findStartTimes, quoteShoot } from '../services/slot.service';
import type { Controller } from './controller';
import { showPortalJob } from './portalJob.controller';

export const slots: Controller<'listSlots'> = async (ctx, input) => ({
  slots: await findStartTimes(ctx, await quoteShoot(ctx, input), input.day),
});

export const days: Controller<'listOpenDays'> = async (ctx, input) => ({
  days: await findOpenDays(ctx, await quoteShoot(ctx, input), input.from, CALENDAR_DAYS),
});

export const confirm: Controller<'confirmBooking'> = async (ctx, input) =>
  showPortalJob(ctx, await confirmBooking(ctx, input));
