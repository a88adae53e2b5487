import fc from 'fast-check';
import { joinHistory } from '../messageHistory';

const PAGE = 5;

const countingDown = (from: number, length: number) =>
  Array.from({ length }, (_, index) => ({ number: from - index }));

const pageFrom = (newest: number) => ({
  items: countingDown(newest, Math.min(newest, PAGE)),
  nextCursor: newest > PAGE ? String(newest - PAGE) : null,
});

test('whatever pages arrive, in whatever order, scrolling back shows every message once', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(40), { minLength: 1 }), (tops) => {
      const newest = Math.max(...tops);
      let held = tops.map(pageFrom).reduce((run, page) => joinHistory(run, page), pageFrom(0));
      expect(held.items).toEqual(countingDown(newest, held.items.length));

      while (held.nextCursor) held = joinHistory(held, pageFrom(Number(held.nextCursor)));
      expect(held.items).toEqual(countingDown(newest, newest));
    }),
  );
});

test('a new message keeps the earlier pages that are held', () => {
  const held = joinHistory(pageFrom(20), pageFrom(15));
  expect(joinHistory(held, pageFrom(21))).toEqual({
    items: countingDown(21, 11),
    nextCursor: '10',
  });
});
