import fc from 'fast-check';
import { fitLongEdge, orderAfterMove, showFinalCounts } from '../finals';

test('a picture keeps its shape, and is never enlarged or squeezed to nothing', () => {
  const length = fc.integer({ min: 1, max: 65_000 });
  fc.assert(
    fc.property(length, length, fc.constantFrom(512, 1024, 2048), (width, height, edge) => {
      const fitted = fitLongEdge({ width, height }, edge);
      const [long, short] = [
        Math.max(fitted.width, fitted.height),
        Math.min(fitted.width, fitted.height),
      ];
      expect(long).toBe(Math.min(edge, Math.max(width, height)));
      expect(short).toBeGreaterThan(0);
      expect(
        Math.abs(short - (long * Math.min(width, height)) / Math.max(width, height)),
      ).toBeLessThan(1);
    }),
  );
});

test.each([
  ['a', 'c', 'bcade'],
  ['d', 'a', 'dabce'],
  ['ba', 'e', 'cdeab'],
  ['ce', 'b', 'acebd'],
  ['bc', 'c', 'abcde'],
])('in abcde, %s put down on %s gives %s', (moved, target, order) => {
  expect(orderAfterMove([...'abcde'], [...moved], target).join('')).toBe(order);
});

test('a move loses and doubles nothing', () => {
  const order = [...'abcdefgh'];
  fc.assert(
    fc.property(
      fc.shuffledSubarray([...order, 'gone']),
      fc.constantFrom(...order),
      (moved, target) => {
        expect([...orderAfterMove(order, moved, target)].sort()).toEqual(order);
      },
    ),
  );
});

test('finals are counted by kind', () => {
  expect(showFinalCounts([{ kind: 'document' }, { kind: 'photo' }, { kind: 'photo' }])).toBe(
    '2 photos, 1 PDF',
  );
});
