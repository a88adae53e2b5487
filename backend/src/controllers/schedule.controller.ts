import { managesHoursOf, wholeList, type DriveLeg, type RouteStop } from '@dormer/domain';
import type { MemberContext } from '../context';
import type { JobRow } from '../models/job.model';
import { availabilityOf, updateAvailability } from '../services/availability.service';
import { countShootsInMonth, crewDays, warningsFor } from '../services/schedule.service';
import * as timeOff from '../services/timeOff.service';
import { companyToday } from '../utils/companyDays';
import type { Controller } from './controller';
import { showJob } from './job.controller';

/** A route as this member may see it. Its first leg would give away where its photographer lives. */
export const showRoute = (ctx: MemberContext, stops: (JobRow & { leg?: DriveLeg })[]) =>
  stops.map(({ leg, ...job }, index): RouteStop => {
    const seesLeg = index > 0 || managesHoursOf(ctx.member, job.photographerId);
    return { ...showJob(ctx, job), endAt: job.endAt, ...(seesLeg && { leg }) };
  });

export const month: Controller<'getScheduleMonth'> = async (ctx, input) => ({
  days: await countShootsInMonth(ctx, input),
});

export const day: Controller<'getScheduleDay'> = async (ctx, input) => ({
  crew: (await crewDays(ctx, input.day)).map((each) => ({
    ...each,
    stops: showRoute(ctx, each.stops),
  })),
});

export const check: Controller<'checkSchedule'> = async (ctx, draft) => ({
  warnings: await warningsFor(ctx, draft),
});

export const listHours: Controller<'listAvailability'> = async (ctx) => {
  const team = await availabilityOf(ctx, companyToday(ctx));
  return wholeList(
    team.map((each) =>
      managesHoursOf(ctx.member, each.memberId)
        ? each
        : { ...each, timeOff: each.timeOff.map(({ note, ...days }) => days) },
    ),
  );
};

export const updateHours: Controller<'updateAvailability'> = updateAvailability;

export const addTimeOff: Controller<'addTimeOff'> = timeOff.addTimeOff;

export const removeTimeOff: Controller<'removeTimeOff'> = (ctx, { id }) =>
  timeOff.removeTimeOff(ctx, id);
