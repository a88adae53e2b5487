import * as z from 'zod';

export const MAX_AMOUNT = 100_000_000_000;

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const storable = (value: string) => !/[\0\ud800-\udfff]/u.test(value);

export const text = (max: number, missing = 'This is required') =>
  z
    .string(missing)
    .trim()
    .max(max, `Use at most ${max} characters`)
    .refine(storable, 'This contains a character that cannot be saved');

export const requiredText = (max: number, missing: string) => text(max, missing).min(1, missing);

/** Blank becomes null. */
export const optionalText = (max: number) =>
  text(max)
    .transform((value) => value || null)
    .nullish();

/** A field that a form may leave blank, which becomes null. */
export const blankOr = <T extends z.ZodType<string, string>>(schema: T) =>
  z
    .string()
    .trim()
    .transform((value) => value || null)
    .pipe(z.nullable<z.ZodType<string, string>>(schema))
    .nullish();

export const id = z.guid('Choose one').toLowerCase();
export const byId = z.object({ id });

export const email = text(254, 'Enter an e-mail address')
  .toLowerCase()
  .pipe(z.email('Enter a valid e-mail address'));

const STARTS_WITH_HOST = /^[^\s/:@]+\.[a-z]{2,}(:\d+)?([/?#]|$)/i;

export const webAddress = text(2000)
  .overwrite((typed) => (STARTS_WITH_HOST.test(typed) ? `https://${typed}` : typed))
  .pipe(z.url({ protocol: /^https?$/, error: 'Enter a web address, such as example.com/page' }));

const inOurEra = (value: string) => value >= '1970' && value < '2200';

/** An instant as a caller gives it. It comes out in UTC, so that instants compare as strings. */
export const instant = z.iso
  .datetime({ offset: true, error: 'Choose a date and time', abort: true })
  .refine(inOurEra, 'That date is out of range')
  .transform((value) => new Date(value).toISOString());

/** An instant in a reply. */
export const timestamp = z.string().meta({ format: 'date-time' });

export const day = z.iso
  .date({ error: 'Choose a date', abort: true })
  .refine(inOurEra, 'That date is out of range');

export const dayOrInstant = z.union([day, instant], 'Choose a date');

export const amount = z
  .int('Enter an amount')
  .min(0, 'The amount cannot be negative')
  .max(MAX_AMOUNT, 'That amount is too large');

export const wholeNumber = (min: number, max: number) =>
  z.int('Enter a whole number').min(min, `Use at least ${min}`).max(max, `Use at most ${max}`);

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const point = z
  .object({ lat: latitude, lng: longitude })
  .refine(({ lat, lng }) => lat !== 0 || lng !== 0, '0, 0 is not a real location');
export type Point = z.infer<typeof point>;

// A query carries only text. These take the typed value from a client, or its text from the wire.
export const queryNumber = (schema: z.ZodType<number, number>) =>
  z.coerce.number<number>().pipe(schema);
export const queryFlag = z.union([z.boolean(), z.stringbool()]);
export const queryList = (schema: z.ZodType<string[], string[]>) =>
  z.union([z.array(z.string()), z.string().transform((list) => list.split(','))]).pipe(schema);

export const paging = {
  cursor: text(2000).optional(),
  limit: queryNumber(wholeNumber(1, 200)).default(50),
};
export interface Paging {
  cursor?: string;
  limit: number;
}

export const pageOf = <T extends z.ZodType>(item: T) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

/** A list that is short by nature, as its only page. */
export const wholeList = <T>(items: T[]): Page<T> => ({ items, nextCursor: null });
