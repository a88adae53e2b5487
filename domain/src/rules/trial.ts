import type { Contract } from '../api/contract';
import type { Plan } from '../schemas/company.schema';
import { addMinutes, DAY_MINUTES } from './instants';

export const TRIAL_DAYS = 14;

interface Subscription {
  plan: Plan;
  trialEndsAt: string;
}

export const trialEndFor = (createdAt: string) => addMinutes(createdAt, TRIAL_DAYS * DAY_MINUTES);

/** A trial expires by the clock, with nothing having to run. */
export const planAt = ({ plan, trialEndsAt }: Subscription, now: string): Plan =>
  plan === 'trial' && now >= trialEndsAt ? 'expired' : plan;

export const blockedByPlan = (contract: Contract, company: Subscription, now: string) =>
  contract.method !== 'GET' && !contract.afterTrial && planAt(company, now) === 'expired';
