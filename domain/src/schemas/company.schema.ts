import * as z from 'zod';
import { CURRENCIES } from '../rules/money';
import {
  amount,
  blankOr,
  email,
  id,
  optionalText,
  requiredText,
  text,
  timestamp,
  webAddress,
  wholeNumber,
} from './common.schema';

const plan = z.enum(['trial', 'active', 'expired']);
export type Plan = z.infer<typeof plan>;

export const portalSlug = text(60)
  .toLowerCase()
  .min(3, 'Use at least 3 characters')
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Use letters and digits, with hyphens between words');

/** The input of every portal call starts from this. */
export const onPortal = z.object({ slug: text(100).toLowerCase() });

export const SETUP_STEPS = ['services', 'crew', 'import', 'portal'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

export const companySettings = z.object({
  name: requiredText(120, 'Enter the company’s name'),
  timeZone: requiredText(64, 'Choose a time zone'),
  currency: z
    .string('Choose a currency')
    .toUpperCase()
    .refine((code) => Object.hasOwn(CURRENCIES, code), 'Choose a currency from the list'),
  portalSlug,
  /** An uploaded picture's `fileKey`, or null to remove the logo. */
  logoKey: id.nullable(),
  brandVoice: text(2000),
  brandColor: z.string().regex(/^#[0-9a-fA-F]{6}$/, 'Choose a colour'),
  contactEmail: blankOr(email),
  contactPhone: optionalText(40),
  taxPercent: z
    .number('Enter a percentage')
    .min(0, 'Tax cannot be negative')
    .max(100, 'Tax cannot be over 100%')
    .refine((percent) => Number(percent.toFixed(3)) === percent, 'Use at most three decimals'),
  revenueGoalYear: wholeNumber(2000, 2199).nullable(),
  revenueGoalAmount: amount.nullable(),
  hidePrices: z.boolean(),
  holdDownloads: z.boolean(),
  paymentUrl: blankOr(webAddress),
  paymentInstructions: optionalText(2000),
  bookingNoticeHours: wholeNumber(0, 720),
  changeCutoffHours: wholeNumber(0, 720),
  defaultDriveMin: wholeNumber(0, 240),
  /** The steps of a new owner's checklist that were done or waved away. */
  setupDone: z.array(z.enum(SETUP_STEPS)).max(SETUP_STEPS.length),
});

export const companyDraft = companySettings
  .pick({ name: true, timeZone: true, currency: true })
  .extend({ portalSlug: portalSlug.optional() });

export const company = z.object({
  id,
  name: z.string(),
  logoUrl: z.string().nullable(),
  brandVoice: z.string(),
  brandColor: z.string(),
  contactEmail: z.string().nullable(),
  contactPhone: z.string().nullable(),
  timeZone: z.string(),
  currency: z.string(),
  taxPercent: z.number(),
  portalSlug: z.string(),
  portalUrl: z.string(),
  plan,
  trialEndsAt: timestamp,
  /** The goal is shown to owners only. */
  revenueGoalYear: z.int().nullish(),
  revenueGoalAmount: z.int().nullish(),
  hidePrices: z.boolean(),
  holdDownloads: z.boolean(),
  paymentUrl: z.string().nullable(),
  paymentInstructions: z.string().nullable(),
  bookingNoticeHours: z.int(),
  changeCutoffHours: z.int(),
  defaultDriveMin: z.int(),
  setupDone: z.array(z.string()),
});
export type Company = z.infer<typeof company>;
