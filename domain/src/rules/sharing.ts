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

const lettersOf = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

/** Whether a label or an address holds one of the names, however it is spaced or accented. */
export const mentionsAny = (text: string, names: (string | null)[]) =>
  names
    .map((name) => lettersOf(name ?? ''))
    .some((name) => name !== '' && lettersOf(text.replaceAll('%20', '')).includes(name));
