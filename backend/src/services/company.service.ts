import { randomInt, randomUUID } from 'node:crypto';
import { Refusal, trialEndFor, yearOf, type Parsed } from '@dormer/domain';
import { isTimeZone } from '@dormer/domain/zones';
import type { AccountContext, MemberContext } from '../context';
import * as companyModel from '../models/company.model';
import type { Tenant } from '../models/query';
import { companyToday } from '../utils/companyDays';
import { changeCurrency } from './currency.service';
import { holdSchedule } from './job.service';
import { prepareLogo } from './logo.service';
import { addMember } from './member.service';
import { discardFile } from './storedFile.service';
import { announce, write } from './write';

function checkTimeZone(timeZone: string) {
  if (isTimeZone(timeZone)) return;
  throw Refusal.ofField('INVALID_INPUT', 'timeZone', 'Choose a time zone from the list');
}

async function takeSlug(tenant: Tenant, slug: string) {
  if (await companyModel.reserveSlug(tenant, slug)) return slug;
  throw Refusal.ofField('SLUG_TAKEN', 'portalSlug', 'Another company has that address.');
}

async function takeSlugLike(tenant: Tenant, name: string) {
  const plain = name
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase()
    .slice(0, 40);
  const words = plain.match(/[a-z0-9]+/g) ?? [];
  const base = (words.join('').length < 3 ? [...words, 'studio'] : words).join('-');
  let slug = base;
  while (!(await companyModel.reserveSlug(tenant, slug))) slug = `${base}-${randomInt(2, 100_000)}`;
  return slug;
}

export function createCompany(ctx: AccountContext, draft: Parsed<'createCompany'>) {
  checkTimeZone(draft.timeZone);
  return write(ctx, async (tx) => {
    const tenant = { db: tx.db, company: { id: randomUUID() } };
    const createdAt = tx.now();
    const company = await companyModel.insert(tx, {
      ...draft,
      id: tenant.company.id,
      portalSlug: await (draft.portalSlug
        ? takeSlug(tenant, draft.portalSlug)
        : takeSlugLike(tenant, draft.name)),
      createdAt,
      trialEndsAt: trialEndFor(createdAt),
    });
    return { company, member: await addMember({ ...tx, company }, tx.account, 'owner') };
  });
}

/** A goal that comes without a year, or loses it, is for the current one. */
function goalYearAfter(ctx: MemberContext, changes: Parsed<'updateCompany'>) {
  const { revenueGoalYear: year, revenueGoalAmount: amount } = changes;
  const isCleared = amount === null;
  const isUntouched = amount === undefined && year === undefined;
  return isCleared || isUntouched ? year : (year ?? yearOf(companyToday(ctx)));
}

export function updateCompany(ctx: MemberContext, changes: Parsed<'updateCompany'>) {
  const { timeZone, currency, portalSlug, logoKey } = changes;
  if (timeZone) checkTimeZone(timeZone);
  return write(ctx, async (tx) => {
    // So that no job is priced in the old currency meanwhile.
    if (currency) await holdSchedule(tx);
    const before = await companyModel.lock(tx);
    if (currency && currency !== before.currency)
      await changeCurrency(tx, before.currency, currency);
    if (portalSlug) await takeSlug(tx, portalSlug);
    if (logoKey) await prepareLogo(tx, logoKey);

    const company = await companyModel.update(tx, {
      ...changes,
      revenueGoalYear: goalYearAfter(tx, changes),
    });
    if (before.logoKey && before.logoKey !== company.logoKey) await discardFile(tx, before.logoKey);
    await announce(tx, 'company.updated', {});
    return company;
  });
}
