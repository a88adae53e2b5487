import {
  bookingDraft,
  needsSize,
  quote,
  sqft,
  type BookingDraft,
  type JobLine,
  type Problem,
  type Service,
} from '@dormer/domain';
import { useEffect } from 'react';
import * as z from 'zod';
import { useDraft } from '../../hooks/useDraft';
import { useKept } from '../../hooks/useKept';
import { useLayer } from '../../hooks/useLayer';
import { useStorefront } from '../../hooks/useStorefront';
import { newWriteKey } from '../../services/api';

/** The draft as it was priced for review. Confirm sends this, so a price cannot change unseen. */
export type Order = BookingDraft & { lines: JobLine[]; quoteTotal: number; durationMin: number };

export interface Review {
  order: Order;
  /** One for each property, so that whatever follows a lost reply cannot book it twice. */
  writeKey: string;
}

interface Chat {
  conversationId?: string;
  turns: { from: 'client' | 'assistant'; text: string }[];
  slots: string[];
}

const bookingForm = bookingDraft.extend({
  sqft: z
    .string()
    .transform((typed) => (typed.trim() ? Number(typed.replace(/[,\s]/g, '')) : undefined))
    .pipe(sqft.optional()),
});
type Values = z.input<typeof bookingForm>;

const BLANK: Values = { serviceIds: [], address: '', sqft: '', accessNotes: '', startAt: '' };
const NO_CHAT: Chat = { turns: [], slots: [] };

const among = (services: Service[], ids: string[]) => services.filter(({ id }) => ids.includes(id));
const hasMainService = (services: Service[]) => services.some(({ addOn }) => !addOn);

const formFor = (services: Service[]) =>
  bookingForm
    // On the field, since a rule for the whole form waits until a time is chosen.
    .extend({
      serviceIds: bookingForm.shape.serviceIds.refine(
        (ids) => hasMainService(among(services, ids)),
        'Choose a main service',
      ),
    })
    .refine((values) => values.sqft || !needsSize(among(services, values.serviceIds)), {
      path: ['sqft'],
      error: 'Enter the size, which sets the price',
    });

/** The fields that are rightly filled so far. */
const filledIn = (values: Values): Partial<z.output<typeof bookingForm>> =>
  Object.fromEntries(
    bookingForm
      .keyof()
      .options.map((name) => [name, bookingForm.shape[name].safeParse(values[name]).data]),
  );

const isAsReviewed = (draft: Partial<BookingDraft>, order: Order) =>
  bookingDraft.keyof().options.every((name) => String(draft[name]) === String(order[name]));

export type Booking = ReturnType<typeof useBooking>;

/** The one draft that the form and the chat both fill. All of it outlasts a reload. */
export function useBooking() {
  const { services } = useStorefront();
  const [values, keepValues] = useKept('booking', BLANK);
  const [chat, setChat] = useKept('booking chat', NO_CHAT);
  const [reviewed, setReviewed] = useKept<Review | null>('booking reviewed', null);
  const sheet = useLayer('review');

  const chosen = among(services, values.serviceIds);
  const serviceIds = chosen.map(({ id }) => id);
  const filled = filledIn({ ...values, serviceIds });
  const { total: quoteTotal, lines, durationMin } = quote(chosen, filled.sqft);
  const priced = { serviceIds, lines, quoteTotal, durationMin };
  const schema = formFor(services);
  const whole = schema.safeParse(values).data;

  const draft = useDraft(schema, values, async (valid) => {
    const writeKey = reviewed?.order.address === valid.address ? reviewed.writeKey : newWriteKey();
    setReviewed({ order: { ...valid, ...priced }, writeKey });
    sheet.open(true);
  });
  const { form } = draft;
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: (changed) => keepValues({ ...changed.values }),
      }),
    [form, keepValues],
  );

  function set(changes: Partial<Values>) {
    form.clearErrors('root');
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as keyof Values, value, { shouldValidate: form.formState.isSubmitted });
    }
  }

  function forgetEndedChat({ details }: Problem) {
    if (details?.fields?.conversationId) setChat(NO_CHAT);
  }

  return {
    draft,
    values,
    filled,
    chosen,
    priced,
    canBeTimed: hasMainService(chosen),
    order: whole && { ...whole, ...priced },
    set,
    chat,
    setChat,
    forgetEndedChat,
    // Forward could otherwise reopen a review that the form has moved on from.
    inReview:
      sheet.value && reviewed && isAsReviewed(filled, reviewed.order) ? reviewed : undefined,
    closeReview: sheet.close,
    /** Goes back to the form, and says why Confirm booked nothing. */
    showRefusal(problem: Problem) {
      sheet.close();
      forgetEndedChat(problem);
      if (problem.code === 'SLOT_TAKEN') form.setValue('startAt', '');
      const verdict = problem.code === 'CHAT_ENDED' ? '' : 'Not booked. ';
      form.setError('root', { message: verdict + problem.message });
    },
    clear() {
      setReviewed(null);
      setChat(NO_CHAT);
      form.reset(BLANK);
      keepValues(BLANK);
    },
  };
}
