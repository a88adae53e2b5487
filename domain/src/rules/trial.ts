import type { Contract } from '../api/contract';
import type { Plan } from '../schemas/company.schema';
import { addMinutes, DAY_MINUTES, daysBetween } from './instants';

export const TRIAL_DAYS = 14;

interface Subscription {
  plan: Plan;
  trialEndsAt: string;
}

export const trialEndFor = (createdAt: string) => addMinutes(createdAt, TRIAL_DAYS * DAY_MINUTES);

/** A trial expires by the clock, with nothing having to run. */
export const planAt = ({ plan, trialEndsAt }: Subscription, now: string): Plan =>
  plan === 'trial' && now >= trialEndsAt ? 'expired' : plan;

export const blockedByPlan = (contract: Contract, plan: Plan) =>
  contract.method !== 'GET' && !contract.afterTrial && plan === 'expired';

/** Part of a day counts as one. A device whose clock is slow is not promised more than the trial. */
export const trialDaysLeft = ({ trialEndsAt }: Subscription, now: string) =>
  Math.min(Math.max(Math.ceil(daysBetween(now, trialEndsAt)), 0), TRIAL_DAYS);
