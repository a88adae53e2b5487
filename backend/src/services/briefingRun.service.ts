import { addDays, briefingDayAt, briefingLines, planAt, showWeekday } from '@dormer/domain';
import type { CompanyContext, Context } from '../context';
import * as briefingModel from '../models/briefing.model';
import { prepareBriefings } from './briefing.service';
import { asCompany } from './caller.service';
import { listMembers } from './memberLookup.service';
import { notifyMember } from './notify.service';
import { enqueue, write, type Work } from './write';

// More than any change of time zone can turn the day back.
const CLAIM_KEPT_DAYS = 7;

export const briefCompanyWork: Work<{ companyId: string }> = { name: 'brief_company' };

async function* companiesDue(ctx: Context) {
  for (const { timeZone } of await briefingModel.listTimeZones(ctx)) {
    const day = briefingDayAt(ctx.now(), timeZone);
    for (const company of day ? await briefingModel.listWaiting(ctx, timeZone, day) : []) {
      if (planAt(company, ctx.now()) !== 'expired') yield company.id;
    }
  }
}

/** Briefs the members who have not been briefed today, and resolves to how many were sent one. */
export async function briefCompany(ctx: CompanyContext) {
  const day = briefingDayAt(ctx.now(), ctx.company.timeZone);
  if (!day) return 0;

  const members = await listMembers(ctx);
  const briefingOf = await prepareBriefings(ctx, day, members);
  const bodies = new Map<string, string>();
  for (const member of members) {
    const lines = briefingLines(await briefingOf(member), ctx.company, ctx.now());
    bodies.set(member.id, lines.join('\n'));
  }

  const title = `Your briefing for ${showWeekday(day)}`;
  const notice = { kind: 'briefing', title, path: '/briefing', urgent: true } as const;
  return write(ctx, async (tx) => {
    const claimed = await briefingModel.claim(tx, [...bodies.keys()], day);
    let sent = 0;
    for (const member of members) {
      const body = claimed.has(member.id) && bodies.get(member.id);
      if (!body) continue;
      await notifyMember(tx, member, { ...notice, body });
      sent += 1;
    }
    return sent;
  });
}

/** Each company is work of its own, so that all workers share the run and a failure stops nobody else. */
export async function queueBriefings(ctx: Context) {
  for await (const companyId of companiesDue(ctx)) {
    await enqueue(ctx, briefCompanyWork, { companyId }, { key: `brief ${companyId}`, priority: 1 });
  }
}

export async function sendDueBriefings(ctx: Context) {
  let sent = 0;
  for await (const companyId of companiesDue(ctx)) {
    sent += await briefCompany(await asCompany(ctx, companyId));
  }
  return sent;
}

export const clearOldBriefings = (ctx: Context) =>
  briefingModel.removeBefore(ctx, addDays(ctx.now(), -CLAIM_KEPT_DAYS));
