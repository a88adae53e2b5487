import fc from 'fast-check';
import { lightTheme } from '../../../styles/theme';
import { drawMap } from '../drawMap';

const AUSTIN = { lat: 30.2558, lng: -97.7644 };
const draw = (pin, zoom) => drawMap({ pin, zoom, width: 360, height: 260 }, lightTheme.palette);

test.each([
  ['Austin', AUSTIN, 9],
  ['78704', AUSTIN, 12],
  ['Houston', AUSTIN, 5],
  ['Sydney', { lat: -33.89, lng: 151.27 }, 9],
  ['Lisbon', { lat: 38.75, lng: -9.2 }, 9],
  ['Labasa', { lat: -16.8, lng: -179.95 }, 7],
])('names %s near the pin', async (name, pin, zoom) => {
  expect(await draw(pin, zoom)).toContain(`>${name}</text>`);
});

test('the scale allows for the latitude', async () => {
  // At zoom 10, a pixel is 152.9 m at the equator and half of that at 60 degrees.
  expect(await draw({ lat: 0, lng: 20 }, 10)).toMatch(/>10 km<\/text>\s*<path d="M0 0h65v/);
  expect(await draw({ lat: 60, lng: 20 }, 10)).toMatch(/>5 km<\/text>\s*<path d="M0 0h65v/);
});

test('anywhere on earth gives a page with no script, address or broken number', () =>
  fc.assert(
    fc.asyncProperty(
      fc.record({
        lat: fc.integer({ min: -90, max: 90 }),
        lng: fc.integer({ min: -180, max: 180 }),
      }),
      fc.integer({ min: 3, max: 12 }),
      async (pin, zoom) => {
        expect(await draw(pin, zoom)).not.toMatch(/<script|https?:|NaN|Infinity|undefined/);
      },
    ),
    { numRuns: 30 },
  ));
