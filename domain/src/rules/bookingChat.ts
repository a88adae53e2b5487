import type { BookingDraft } from '../schemas/booking.schema';
import { dayOf, instantAt, timeOf } from './calendar';
import { minutesBetween } from './instants';

const MAX_OFFERS = 6;
const NOON = '12:00';

/** When a client would like a shoot, in company time. */
export interface TimeWish {
  day?: string;
  /** HH:mm, or a half of the day. */
  time?: string;
}

/** A conversation's draft, with a wish that could not be looked up yet. */
export type ChatMemory = Partial<BookingDraft> & { wish?: TimeWish };

function fits(slot: string, { day, time }: TimeWish, zone: string) {
  const clock = timeOf(slot, zone);
  const half = clock < NOON ? 'morning' : 'afternoon';
  return (!day || day === dayOf(slot, zone)) && (!time || time === clock || time === half);
}

/** Of the `open` slots, the first that grants a wish, if any does, and a few to offer beside it. */
export function matchWish(open: string[], wish: TimeWish, zone: string) {
  const granted = open.find((slot) => fits(slot, wish, zone));
  const [first] = open;
  if (!first) return { granted, offers: [] };

  const clock = wish.time?.includes(':') ? wish.time : undefined;
  const anchor = granted ?? (clock ? instantAt(dayOf(first, zone), clock, zone) : first);
  const distance = (slot: string) => Math.abs(minutesBetween(anchor, slot));
  const offers = open
    .filter((slot) => !granted || clock || fits(slot, wish, zone))
    .sort((a, b) => distance(a) - distance(b))
    .slice(0, MAX_OFFERS)
    .sort();
  return { granted, offers };
}

const FIGURES = /[\p{N}\p{Sc}%@]|:\/\/|www\./u;
const PROMISES =
  /\b(booked|confirmed|(re)?scheduled|reserved|all set|locked in|see you|free|discount|no charge|dollars?)\b/i;

/**
 * Prices, times and whether something is booked are for the server to say. Words of the model's
 * that touch on them are dropped, true or not.
 */
export const withoutPromises = (phrase: string) =>
  FIGURES.test(phrase) || PROMISES.test(phrase) ? '' : phrase;

/** The model is not shown the access notes, so what it reads can only be added to them. */
export function withChatNote(notes: string | null | undefined, said: string | null) {
  if (!said || notes?.toLowerCase().split('\n').includes(said.toLowerCase())) return notes;
  return notes ? `${notes}\n${said}` : said;
}
