import { orderRows, UNNAMED_ORDER } from '../orderRows';
import { withClientsNotes } from '../portalJob';

test.each([
  [null, null, 'Gate 7', 'Gate 7'],
  ['Gate 9', 'Gate 9', 'Gate 7', 'Gate 7'],
  ['Gate 9', 'Gate 9', null, null],
  ['Gate 9\nDog', 'Gate 9', 'Gate 7', 'Dog\nLatest from the client: Gate 7'],
  ['Dog\nLatest from the client: Gate 7\nSide', 'Gate 7\nSide', null, 'Dog'],
  ['Alarm 4491', '9', '7', 'Alarm 4491\nLatest from the client: 7'],
])('in the notes %j, a client changes %j to %j', (notes, was, is, expected) => {
  expect(withClientsNotes(notes, was, is)).toBe(expected);
});

test('an order imported with no service or amount shows neither, and a free service its price', () => {
  const rowsOf = (line) =>
    orderRows(
      { lines: [{ price: 0, ...line }], quoteTotal: 0 },
      { currency: 'USD', taxPercent: 0 },
    );
  expect(rowsOf({ serviceId: null, name: UNNAMED_ORDER })).toEqual([{ label: 'Shoot', value: '' }]);
  expect(rowsOf({ serviceId: 'a', name: 'Reshoot' })).toMatchObject([
    { label: 'Reshoot', value: '$0.00' },
    { label: 'Total', value: '$0.00' },
  ]);
});
