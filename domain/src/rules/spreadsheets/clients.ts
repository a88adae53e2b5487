import { clientDraft } from '../../schemas/client.schema';
import type { AcceptedRow, ImportedClient } from '../../schemas/import.schema';
import { holdsEmail } from './cells';
import { fieldText, invalidField, type RowFault, type RowFields } from './fields';

// The comma in "example.co,uk" is a mistyped dot, and stays in the address to be refused.
const BETWEEN_WORDS = /[\s<>()[\];:|/"]|,(?!\w+$)/;

/** Parts "Zoë Vale <zoe@example.com>" at its first address. */
function splitContact(text: string) {
  const word = holdsEmail(text) && text.split(BETWEEN_WORDS).find(holdsEmail);
  if (!word) return { name: text, email: '', isSetOff: false };
  const before = text.slice(0, text.indexOf(word)).replace(/mailto:$/i, '');
  return {
    name: before.replace(/[\s<([,;:|/–-]{1,4}$/, '').replace(/^"(.*)"$/, '$1'),
    email: word.replaceAll('’', "'").replace(/^'|['.]$/g, ''),
    isSetOff: /(^|[<([:"]| [-–]) ?$/.test(before),
  };
}

function fullName(first: string, whole: string, last: string) {
  if (first && last) return `${first} ${last}`;
  // Beside only one of the two, a column headed "Name" may hold the other.
  const lacks = (part: string) => !` ${whole} `.includes(` ${part} `);
  return [lacks(first) && first, whole, lacks(last) && last].filter(Boolean).join(' ');
}

export function readRowClient(fields: RowFields): ImportedClient | RowFault {
  const emailCell = fieldText(fields.email);
  const [inName, inEmail] = [splitContact(fieldText(fields.name)), splitContact(emailCell)];
  const whole = inName.name || (emailCell && inName.email);
  const ownName = fullName(fieldText(fields.firstName), whole, fieldText(fields.lastName));
  // "mara quinn@example.com" is a slip of the hand, not Mara at quinn@example.com.
  const isClear = inEmail.isSetOff || (!!inEmail.email && inEmail.name.includes(' '));

  const draft = {
    name: ownName || (isClear ? inEmail.name : ''),
    email: isClear ? inEmail.email : emailCell || inName.email,
    phone: fieldText(fields.phone).replace(/:::.*/, ''),
    brokerage: fieldText(fields.brokerage),
  };
  if (!draft.email) return { reason: 'Missing e-mail' };

  const { data, error } = clientDraft.safeParse(draft);
  if (data) return data;
  const faulty = error.issues.map(({ path }) => path[0] as keyof typeof draft);
  if (faulty.includes('email')) return invalidField('e-mail', draft.email, 'is not an address');
  const [field = 'name'] = faulty;
  return draft.name ? invalidField(field, draft[field], 'is too long') : { reason: 'Missing name' };
}

/** One client for each e-mail address. Later rows only fill the first one's blanks. */
export function mergeRowClients(rows: AcceptedRow[]) {
  const byEmail = new Map<string, ImportedClient>();
  for (const { client } of rows) {
    const merged = byEmail.get(client.email) ?? { ...client };
    merged.phone ??= client.phone;
    merged.brokerage ??= client.brokerage;
    byEmail.set(client.email, merged);
  }
  return [...byEmail.values()];
}
