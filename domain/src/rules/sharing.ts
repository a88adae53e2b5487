/** A job has at most one share link of each form. */
export const SHARE_FORMS = [
  { branded: true, label: 'Branded link', use: 'For sellers, buyers and social media.' },
  {
    branded: false,
    label: 'Unbranded link',
    use: 'For listing services (MLS). It names no company or agent.',
  },
] as const;
export type ShareForm = (typeof SHARE_FORMS)[number];

export const REVOKE_LINK_WARNING =
  'It stops working at once for everyone who has it. A new link will have a different address.';

// A shorter name, such as eXp or ERA, turns up inside ordinary words.
const MIN_TELLING_LETTERS = 5;

const wordsOf = (text: string) =>
  text
    .replaceAll('%20', ' ')
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .match(/\p{Lo}|[\p{Ll}\p{Lm}]+|\p{N}+/gu) ?? [];

/** Whether a label or an address holds one of the names, however it is spaced or accented. */
export function mentionsAny(text: string, names: (string | null)[]) {
  const words = wordsOf(text);
  return names.some((name) => {
    const letters = wordsOf(name ?? '').join('');
    if (letters.length >= MIN_TELLING_LETTERS) return words.join('').includes(letters);
    return !!letters && new RegExp(`(^| )${[...letters].join(' ?')}( |$)`).test(words.join(' '));
  });
}
