import fc from 'fast-check';
import { fairHousingFlags } from '../fairHousing';

// Both lists are model-labelled.
const ABOUT_PEOPLE = [
  ['This loft is perfect for couples.', 'perfect for couples'],
  ['Quiet building, no children', 'no children'],
  ['NO KIDS please', 'NO KIDS'],
  ['Ideal for a growing family', 'Ideal for a growing family'],
  ['The perfect home for busy young professionals', 'for busy young professionals'],
  ['A yard for the kids', 'for the kids'],
  ['Not suitable for children', 'Not suitable for children'],
  ['Would suit a professional couple', 'suit a professional couple'],
  ['Calling all students!', 'Calling all students'],
  ['A place to raise your family', 'raise your family'],
  ['On a family-friendly street', 'family-friendly'],
  ['Adults only', 'Adults only'],
  ['A child-free retreat', 'child-free'],
  ['Families will love the pool', 'Families will love'],
  ['Children are not allowed', 'Children are not allowed'],
  ['In a Christian neighborhood', 'Christian neighborhood'],
  ['A white family home', 'white family home'],
  ['Female tenants preferred', 'Female tenants preferred'],
  ['An empty-nester’s hideaway', 'empty-nester'],
  ['A bachelor’s dream', 'bachelor’s dream'],
  ['The ultimate bachelor pad', 'bachelor pad'],
  ['No wheelchairs', 'No wheelchairs'],
  ['No Section 8', 'No Section 8'],
  ['Must be able-bodied', 'able-bodied'],
];

const ABOUT_THE_PROPERTY = [
  'Walk-in closet',
  'Wheelchair ramp to the porch',
  'No wheelchair ramp is needed at the level entry',
  'The family room opens to the deck',
  'A single-family home in a quiet neighborhood',
  'Zoned for multi-family',
  'Perfect for entertaining',
  'An island made for family dinners',
  'Room for a couple of cars',
  'Master bedroom and mother-in-law suite',
  'A bachelor apartment over the garage',
  'White kitchen with black counters and Italian marble',
  'Mature trees and a young orchard',
  'A single-story home with no stairs',
  'The kids’ playroom',
  'Walk to the community pool',
  'A professional range',
];

test.each(ABOUT_PEOPLE)('flags “%s”', (text, phrase) => {
  expect(fairHousingFlags(text)).toEqual([phrase]);
});

test.each(ABOUT_THE_PROPERTY)('passes “%s”', (text) => {
  expect(fairHousingFlags(text)).toEqual([]);
});

test('a phrase is found in any case and spacing, among any harmless sentences', () => {
  const harmless = fc.array(fc.constantFrom(...ABOUT_THE_PROPERTY));
  fc.assert(
    fc.property(
      harmless,
      fc.constantFrom(...ABOUT_PEOPLE),
      harmless,
      fc.constantFrom(' ', '  ', '\n', '\u00a0'),
      (before, [text, phrase], after, gap) => {
        const restyle = (words: string) => words.toUpperCase().replaceAll(' ', gap);
        const script = restyle([...before, text, ...after].join('. '));
        expect(fairHousingFlags(script)).toEqual([restyle(phrase)]);
      },
    ),
  );
});
