import * as z from 'zod';
import { id, requiredText, text, timestamp, wholeNumber } from './common.schema';

export const REEL_LENGTHS = [15, 30, 60] as const;
export const MIN_SHOTS = 3;
export const MAX_SHOTS = 30;
export const MAX_SCRIPTS_PER_JOB = 50;

const reelAnswers = z.object({
  highlights: text(2000).default(''),
  targetBuyer: text(500).default(''),
  tone: text(500).default(''),
  seconds: z.literal(REEL_LENGTHS, 'Choose 15, 30 or 60 seconds'),
});
export type ReelAnswers = z.infer<typeof reelAnswers>;

/** A script written by hand needs only its length, but the writer needs something to show. */
export const reelBrief = reelAnswers.extend({
  highlights: requiredText(2000, 'Name at least one highlight'),
});

export const shotDraft = z.object({
  shotType: requiredText(60, 'Choose a shot type'),
  subject: requiredText(300, 'Say what the shot shows'),
  seconds: wholeNumber(1, 60),
});
export type ShotDraft = z.infer<typeof shotDraft>;

export const reelWording = z.object({
  hook: requiredText(300, 'Write the opening line'),
  shots: z
    .array(shotDraft)
    .min(MIN_SHOTS, `A reel needs at least ${MIN_SHOTS} shots`)
    .max(MAX_SHOTS, `A reel can have at most ${MAX_SHOTS} shots`),
});
export type ReelWording = z.infer<typeof reelWording>;

export const reelScriptDraft = reelWording.extend({ answers: reelAnswers });

const reelShot = shotDraft.extend({ n: z.int() });
export type ReelShot = z.infer<typeof reelShot>;

export const reelScript = z.object({
  id,
  jobId: id,
  answers: reelAnswers,
  hook: z.string(),
  shots: z.array(reelShot),
  /** The phrases in it that say who should live there. */
  flags: z.array(z.string()),
  createdAt: timestamp,
});
export type ReelScript = z.infer<typeof reelScript>;
