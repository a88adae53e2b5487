import {
  IMPORT_CLIENT_FIELDS,
  importField,
  type ImportField,
  type ImportMapping,
  type SheetCell,
} from '../../schemas/import.schema';
import { holdsEmail, plainLetters } from './cells';
import { readSheetDate } from './dates';

const WHO = '(client|customer|agent|listingagent|realtor|contact)';
const WHAT = '(shoot|appointment|project|event|session|service|job|start)';
const WHERE = '(property|listing|shoot|service|project|job|site|appointment|order)';
const WHICH = '(primary|main|business|work|home|mobile|cell)';

/** Headings with only their letters and digits. A field's likelier spellings come first. */
const SPELLINGS: Record<ImportField, string[]> = {
  name: [
    `${WHO}(full|display)?name|fullname`,
    `${WHO}(info)?|billto|kunde|cliente`,
    'name|displayname|nom|nombre',
  ],
  firstName: [`${WHO}?(first|given|fore)name|first|vorname|prenom`],
  lastName: [`${WHO}?(last|family|sur)name|last|nachname|apellidos?`],
  email: [
    `${WHO}?${WHICH}?e?mails?\\d?(address(es)?|adresse|value)?|courriel|correo(electronico)?`,
  ],
  phone: [
    `${WHO}?${WHICH}?(tele)?phone\\d?(numbers?|no|value)?|(mobile|cell)(number)?|tel(efono?)?`,
  ],
  brokerage: [
    `${WHO}?(brokerage|agency)(name)?`,
    `${WHO}?(company|organi[sz]ation\\d?|office|business|broker)(name)?|firma|societe|empresa`,
    `${WHO}?team(name)?`,
  ],
  address: [
    `${WHERE}(full|street)?(address|location)(line)?1?|addressof(the)?property`,
    '(full|street)?address(line)?1?|street1?|adresse|direccion',
    'property|listing|location|shippingaddress|shipto',
  ],
  addressPart: [
    `${WHERE}?((street)?address(line)?2|unit(number)?|city|town|suburb|state|province|zip(code)?|post(al)?code)`,
  ],
  date: [
    `${WHAT}(start)?(date|day)((and)?time)?`,
    `${WHAT}(start)?(time|at)?|scheduled(for|at)`,
    'date((and)?time)?|day|when|datum|fecha',
    '(order|transaction|invoice|sale|booking|scheduled)date|ordercreated(at|on|date)?',
  ],
  time: [`${WHAT}?(start)?time|start|uhrzeit|heure|hora`],
  service: [
    '(order)?(services?|products?|productservice|packages?|items?)(full)?(name)?',
    `${WHAT}?type`,
    'projectname|(memo)?description',
  ],
  amount: [
    '(order|invoice|grand|project)?total(amount|price|(booked|project)?value)?',
    `(${WHAT}|order|invoice)?(amount|price|fee|value)(usd|cad|eur|gbp|aud)?|betrag|preis|montant|prix|importe|precio`,
    '(net|gross)sales|subtotal|revenue|cost|(total|amount)(paid|collected)',
  ],
  currency: ['currency(code)?'],
  status: [`(${WHAT}|order|fulfill?ment|booking)?(status|stage)|statut|estado`],
  cancelled: ['(is|date)?cancell?ed(at|on)?'],
};

/** Fields that take every column that fits, not only the likeliest. */
const SPREAD: ImportField[] = ['email', 'phone', 'addressPart', 'status'];

const PATTERNS = importField.options.flatMap((field) =>
  SPELLINGS[field].map((spelling) => ({ field, pattern: new RegExp(`^(${spelling})$`) })),
);

const keyOf = (heading: SheetCell) =>
  plainLetters(String(heading).slice(0, 100)).replace(/\(.*?\)|['’]s\b|[^a-z\d]/g, '');

/** How many of a row's cells are headings that we know. */
export const knownHeadingCount = (cells: SheetCell[]) =>
  cells.some(holdsEmail)
    ? 0
    : cells.map(keyOf).filter((key) => key && PATTERNS.some(({ pattern }) => pattern.test(key)))
        .length;

const isDate = (text: string) => !!(readSheetDate(text, 'mdy') ?? readSheetDate(text, 'dmy'));

export function guessMapping(headings: string[], samples: string[][]): ImportMapping {
  const columns = headings.map((heading, index) => ({
    key: keyOf(heading),
    values: samples[index] ?? [],
    field: null as ImportField | null,
  }));
  const has = (field: ImportField) => columns.some((column) => column.field === field);

  for (const { field, pattern } of PATTERNS) {
    for (const column of columns) {
      if (column.field || !pattern.test(column.key)) continue;
      // "Start Time" is a date in one tool and a time of day in the next.
      if (field === 'date' && !/dat[eu]/.test(column.key) && !column.values.some(isDate)) continue;
      const isTaken = columns.some((other) => other.field === field && other.values.length > 0);
      if (!isTaken || SPREAD.includes(field)) column.field = field;
    }
  }

  if (!has('email') && !columns.some(({ field, values }) => field && values.some(holdsEmail))) {
    const column = columns.find(({ values }) => values.some(holdsEmail));
    if (column) column.field = 'email';
  }

  // An address book has addresses and dates too, but an order needs both.
  const holdsOrders = has('address') && has('date');
  return columns.map(({ field }) =>
    holdsOrders || IMPORT_CLIENT_FIELDS.some((each) => each === field) ? field : null,
  );
}
