import { prepareBriefings } from '../services/briefing.service';
import { companyToday } from '../utils/companyDays';
import type { Controller } from './controller';
import { showRoute } from './schedule.controller';

export const get: Controller<'getBriefing'> = async (ctx, { day = companyToday(ctx) }) => {
  const briefingOf = await prepareBriefings(ctx, day, [ctx.member]);
  const { route, ...rest } = await briefingOf(ctx.member);
  return { ...rest, route: showRoute(ctx, route) };
};
