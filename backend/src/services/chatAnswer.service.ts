import {
  CALENDAR_DAYS,
  dayOf,
  matchWish,
  needsSize,
  showMoney,
  showWhen,
  timeOf,
  type BookingProposal,
  type ChatMemory,
  type Service,
  type WantedShoot,
} from '@dormer/domain';
import type { CompanyContext } from '../context';
import { companyToday } from '../utils/companyDays';
import { findStartTimes, quoteShoot } from './slot.service';

const MAX_SERVICES_NAMED = 8;

interface Answer {
  sentences: string[];
  draft: ChatMemory;
  slots: string[];
  proposal?: BookingProposal;
}

const namesOf = (services: Service[], type: 'conjunction' | 'disjunction') =>
  new Intl.ListFormat('en', { type }).format(services.map(({ name }) => name));

/** Only a slot that is open becomes the draft's time. A wish that cannot be met changes nothing. */
async function settleTime(ctx: CompanyContext, wanted: WantedShoot, draft: ChatMemory) {
  const zone = ctx.company.timeZone;
  const held = draft.startAt && {
    day: dayOf(draft.startAt, zone),
    time: timeOf(draft.startAt, zone),
  };
  const kept = held
    ? (await findStartTimes(ctx, wanted, held.day)).find((slot) => slot === draft.startAt)
    : undefined;

  const wish = draft.wish ?? (held || {});
  const today = companyToday(ctx);
  const firstDay = wish.day && wish.day > today ? wish.day : today;
  const open = await findStartTimes(ctx, wanted, firstDay, CALENDAR_DAYS);
  const { granted, offers: slots } = matchWish(open, wish, zone);

  const answer = (news: string, startAt = kept) => ({ news, startAt, slots });
  if (slots.length === 0) return answer('We have no room in the four weeks from then.');
  if (!wish.day && !wish.time) return answer('The soonest times are below.');
  if (!granted) return answer('That time is not open, but the ones below are.');
  return answer(`${showWhen(granted, zone)} is open.`, granted);
}

/** The price, the times and the next question, all from the company's own data. */
export async function answerDraft(
  ctx: CompanyContext,
  services: Service[],
  draft: ChatMemory & { serviceIds: string[] },
): Promise<Answer> {
  const { serviceIds, address, sqft } = draft;
  const chosen = services.filter(({ id }) => serviceIds.includes(id));
  if (chosen.every(({ addOn }) => addOn)) {
    const main = services.filter(({ addOn }) => !addOn).slice(0, MAX_SERVICES_NAMED);
    const withIt = chosen.length > 0 ? ` with ${namesOf(chosen, 'conjunction')}` : '';
    return {
      sentences: [`Which would you like${withIt}: ${namesOf(main, 'disjunction')}?`],
      draft: { ...draft, serviceIds: chosen.length > 0 ? serviceIds : undefined },
      slots: [],
    };
  }

  const wanted = await quoteShoot(ctx, draft);
  const { news, startAt, slots } = await settleTime(ctx, wanted, draft);
  const lacksSize = !sqft && needsSize(chosen);
  const price = `${lacksSize ? 'from ' : ''}${showMoney(wanted.total, ctx.company.currency)}`;
  const tax = ctx.company.taxPercent > 0 ? ' before tax' : '';
  const ending = (next: string) => ({
    sentences: [`${namesOf(chosen, 'conjunction')}: ${price}${tax}.`, news, next],
    draft: { ...draft, startAt, wish: undefined },
    slots,
  });

  if (!address) return ending('What is the property’s address?');
  if (lacksSize) return ending('How many square feet is it?');
  if (!startAt) return ending('When would suit you?');
  return {
    ...ending('Nothing is booked until you review it and press Confirm.'),
    proposal: { address, serviceIds, sqft, startAt, quoteTotal: wanted.total },
  };
}
