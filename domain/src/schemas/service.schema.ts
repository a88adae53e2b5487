import * as z from 'zod';
import { amount, id, optionalText, requiredText, wholeNumber } from './common.schema';

export const MAX_SERVICES = 300;
export const MAX_JOB_MINUTES = 24 * 60;

export const sqft = wholeNumber(1, 1_000_000);
const durationMin = wholeNumber(0, MAX_JOB_MINUTES);

/** From `minSqft` up, this price and duration replace the service's own. */
const tier = z.object({ minSqft: sqft, price: amount, durationMin });
export type Tier = z.infer<typeof tier>;

export const serviceDraft = z.object({
  name: requiredText(120, 'Enter the service’s name'),
  description: optionalText(500),
  price: amount,
  durationMin,
  tiers: z
    .array(tier)
    .max(30, 'Use at most 30 tiers')
    .refine(
      (tiers) => new Set(tiers.map((each) => each.minSqft)).size === tiers.length,
      'Two tiers start at the same size',
    )
    .optional(),
  addOn: z.boolean().optional(),
  active: z.boolean().optional(),
});

export const service = z.object({
  id,
  companyId: id,
  name: z.string(),
  description: z.string().nullable(),
  price: z.int(),
  durationMin: z.int(),
  tiers: z.array(tier),
  addOn: z.boolean(),
  active: z.boolean(),
});
export type Service = z.infer<typeof service>;

export const serviceIds = z
  .array(id, 'Choose at least one service')
  .min(1, 'Choose at least one service')
  .max(50, 'Choose at most 50 services');
