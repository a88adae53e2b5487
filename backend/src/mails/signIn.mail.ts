import type { Letter } from './letter';

// These carry no link, because a mail scanner that opened one must not use the code up.

export const codeLetter = (to: string, site: string, code: string, minutes: number): Letter => ({
  to,
  subject: `${code} is your ${site} sign-in code`,
  heading: 'Your sign-in code',
  paragraphs: [`Enter this code to sign in. It works once, for ${minutes} minutes.`],
  code,
  footnote: 'If you did not ask for it, you can ignore this e-mail.',
});

export const noAccountLetter = (to: string): Letter => ({
  to,
  subject: 'There is no Dormer account for this address',
  paragraphs: [
    'Someone asked to sign in to Dormer with this address, but it has no account yet.',
    'If that was you, go back to the sign-in screen and choose “Create an account”.',
  ],
});
