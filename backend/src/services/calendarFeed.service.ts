import {
  addMinutes,
  canShoot,
  contracts,
  DAY_MINUTES,
  found,
  isOwner,
  requestFor,
} from '@dormer/domain';
import type { Context, MemberContext } from '../context';
import { shootCalendar } from '../documents/shootCalendar';
import * as feedModel from '../models/calendarFeed.model';
import * as scheduleModel from '../models/schedule.model';
import { digest, matchesDigest } from '../utils/signing';
import { asCompany } from './caller.service';
import { findMember } from './memberLookup.service';
import { checkRate, type Rate } from './rateLimit.service';
import { announce, write } from './write';

const DAYS_BACK = 60;
const DAYS_AHEAD = 365;
const KEY_PURPOSE = 'calendar feed';
// Counted by feed, because Google fetches everyone's from a few addresses.
const READS: Rate = { name: 'calendar-feed', max: 240, minutes: 60 };

const urlOf = (ctx: Context, { id }: { id: string }) =>
  ctx.settings.PUBLIC_URL +
  requestFor(contracts.readCalendarFeed, { id, key: digest(ctx, KEY_PURPOSE, id) }).url;

export async function findFeedUrl(ctx: MemberContext) {
  const feed = await feedModel.findForMember(ctx, ctx.member.id);
  return feed ? urlOf(ctx, feed) : null;
}

export function createFeed(ctx: MemberContext) {
  const memberId = ctx.member.id;
  return write(ctx, async (tx) => {
    const feed = await feedModel.ensure(tx, memberId);
    await announce(tx, 'schedule.updated', {}, { memberId });
    return urlOf(tx, feed);
  });
}

export function revokeFeed(ctx: MemberContext) {
  const memberId = ctx.member.id;
  return write(ctx, async (tx) => {
    await feedModel.remove(tx, memberId);
    await announce(tx, 'schedule.updated', {}, { memberId });
  });
}

/** A feed follows its member: it shows what their role may see now, and ends when they leave. */
async function asSubscriber(ctx: Context, id: string, key: string) {
  const feed = matchesDigest(ctx, KEY_PURPOSE, id, key) && (await feedModel.find(ctx, id));
  if (!feed) return undefined;
  const inCompany = await asCompany(ctx, feed.companyId);
  const member = await findMember(inCompany, feed.memberId);
  return member && canShoot(member) ? { ...inCompany, member } : undefined;
}

/** An owner's feed has the whole company's shoots, and a photographer's their own. */
export async function readFeed(base: Context, id: string, key: string) {
  const ctx = found(await asSubscriber(base, id, key), 'calendar');
  await checkRate(ctx, READS, id);
  const shoots = await scheduleModel.listShoots(ctx, {
    from: addMinutes(ctx.now(), -DAYS_BACK * DAY_MINUTES),
    to: addMinutes(ctx.now(), DAYS_AHEAD * DAY_MINUTES),
    photographerId: isOwner(ctx.member) ? undefined : ctx.member.id,
  });
  return shootCalendar(ctx, shoots);
}
