import {
  addDays,
  addMinutes,
  canShoot,
  DAY_MINUTES,
  dayOf,
  driveWarnings,
  found,
  hoursWarnings,
  planRoute,
  startOfDay,
  timeOffOn,
  workingSpan,
  type Parsed,
} from '@dormer/domain';
import type { CompanyContext } from '../context';
import * as jobModel from '../models/job.model';
import type { MemberRow } from '../models/member.model';
import * as scheduleModel from '../models/schedule.model';
import { periodOf } from '../utils/companyDays';
import { availabilityOf } from './availability.service';
import { driveTimes } from './drive.service';
import { findClash } from './job.service';
import { getMember, listMembers } from './memberLookup.service';

const WEEK_DAYS = 7;
const DAYS_COUNTED = WEEK_DAYS + 31 + WEEK_DAYS;

export async function countShootsInMonth(
  ctx: CompanyContext,
  { day, photographerId }: Parsed<'getScheduleMonth'>,
) {
  const first = addDays(`${day.slice(0, 7)}-01`, -WEEK_DAYS);
  const startOf = (index: number) => startOfDay(addDays(first, index), ctx.company.timeZone);
  const counts = await scheduleModel.countByDay(
    ctx,
    { from: startOf(0), to: startOf(DAYS_COUNTED), photographerId },
    Array.from({ length: DAYS_COUNTED }, (_, index) => startOf(index)),
  );
  return counts.map(({ dayNumber, shoots }) => ({ day: addDays(first, dayNumber - 1), shoots }));
}

/** The company's shoots on a day, and the route through their own for any of `members`. */
export async function routesOn(ctx: CompanyContext, day: string, members: MemberRow[]) {
  const shoots = await scheduleModel.listShoots(ctx, periodOf(ctx, day));
  const shootsOf = ({ id }: MemberRow) => shoots.filter((job) => job.photographerId === id);
  const drive = await driveTimes(
    ctx,
    members.flatMap((member) => {
      const own = shootsOf(member);
      return member.homeBase && own.length > 0 ? [member.homeBase, ...own] : own;
    }),
  );
  return {
    shoots,
    routeOf: (member: MemberRow) => planRoute(member.homeBase, shootsOf(member), drive),
  };
}

/** The shoots of nobody or of a former photographer, and then each photographer's day. */
export async function crewDays(ctx: CompanyContext, day: string) {
  const crew = (await listMembers(ctx)).filter(canShoot);
  const availability = await availabilityOf(ctx, day, day);
  const { shoots, routeOf } = await routesOn(ctx, day, crew);

  const present = availability.flatMap((own) => {
    const member = crew.find(({ id }) => id === own.memberId);
    if (!member) return [];
    const hours = workingSpan(own, day, ctx.company.timeZone);
    const hasTimeOff = timeOffOn(own, day) !== undefined;
    return { memberId: member.id, name: member.name, hours, hasTimeOff, stops: routeOf(member) };
  });

  const others = new Map(shoots.map((job) => [job.photographerId, job.photographerName]));
  for (const { id } of crew) others.delete(id);
  const absent = [...others].map(([id, name]) => {
    const stops = shoots.filter((job) => job.photographerId === id);
    return { memberId: null, name, hours: null, hasTimeOff: false, stops };
  });
  return [...absent, ...present];
}

export async function warningsFor(ctx: CompanyContext, draft: Parsed<'checkSchedule'>) {
  const { jobId, photographerId, startAt, durationMin, address, lat = null, lng = null } = draft;
  const { timeZone, defaultDriveMin } = ctx.company;
  const shoot = { address, lat, lng, startAt, endAt: addMinutes(startAt, durationMin ?? 0) };
  const day = dayOf(startAt, timeZone);

  const { name } = await getMember(ctx, photographerId);
  const clash = await findClash(ctx, { ...shoot, id: jobId, photographerId });
  if (clash) return [clash.message];

  const availability = await availabilityOf(ctx, day, day);
  const own = availability.find(({ memberId }) => memberId === photographerId);
  const nearby = await jobModel.listOverlapping(
    ctx,
    photographerId,
    addMinutes(shoot.startAt, -DAY_MINUTES),
    addMinutes(shoot.endAt, DAY_MINUTES),
  );
  const others = nearby.filter(({ id }) => id !== jobId);
  return [
    ...driveWarnings(shoot, others, await driveTimes(ctx, [shoot, ...others]), defaultDriveMin),
    ...hoursWarnings(shoot, found(own, 'team member'), name, timeZone),
  ];
}
