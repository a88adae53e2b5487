import fc from 'fast-check';
import { contrast, readableOn } from '../..';

test('any colour is made readable, and one that already is stays as it is', () => {
  const colors = fc
    .integer({ min: 0, max: 0xffffff })
    .map((rgb) => `#${rgb.toString(16).padStart(6, '0')}`);
  fc.assert(
    fc.property(colors, fc.constantFrom('#ffffff', '#1e1e1e'), (color, ground) => {
      const shown = readableOn(ground, color);
      expect(contrast(shown, ground)).toBeGreaterThanOrEqual(4.5);
      expect(shown === color).toBe(contrast(color, ground) >= 4.5);
    }),
  );
  expect(contrast('#2196F3', '#ffffff')).toBeCloseTo(3.1, 1);
});
