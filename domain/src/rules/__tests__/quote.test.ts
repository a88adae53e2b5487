import fc from 'fast-check';
import { pickServices, quote } from '../..';

const service = (id, changes = {}) => ({
  id,
  name: id,
  price: 100,
  durationMin: 60,
  tiers: [],
  addOn: false,
  active: true,
  ...changes,
});
const tiers = [
  { minSqft: 3500, price: 300, durationMin: 120 },
  { minSqft: 2000, price: 200, durationMin: 90 },
];
const photos = service('photos', { tiers });
const drone = service('drone', { price: 50, durationMin: 30, addOn: true });

test('a quote is the sum of its services, each at the tier that the size reaches', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 6000 }), (sqft) => {
      const [price, minutes] = sqft >= 3500 ? [300, 120] : sqft >= 2000 ? [200, 90] : [100, 60];
      expect(quote([photos, drone], sqft)).toMatchObject({
        total: price + 50,
        durationMin: minutes + 30,
      });
    }),
    { examples: [[1999], [2000], [3499], [3500]] },
  );
  expect(quote([photos]).total).toBe(100);
});

test('a booked line keeps its price until the size moves it to another tier', () => {
  const booked = {
    sqft: 2100,
    lines: [{ serviceId: 'photos', name: 'Old name', price: 180, durationMin: 90 }],
  };
  expect(quote([photos], 2900, booked).lines).toEqual(booked.lines);
  expect(quote([photos], 3500, booked).total).toBe(300);
});

test('an add-on is not sold alone, and no service twice', () => {
  expect(() => pickServices([photos, drone], ['drone'])).toThrow(/needs a main service/);
  expect(pickServices([photos, drone], ['photos', 'drone', 'photos'])).toEqual([photos, drone]);
});
