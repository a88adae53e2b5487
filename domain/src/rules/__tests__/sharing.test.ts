import { mentionsAny } from '../sharing';

test.each([
  ['https://tours.gablemedia.com/12-oak', true],
  ['https://example.com/?by=Gable%20Media', true],
  ['Tour with ZOE-QUINN', true],
  ['https://example.com/show/?m=a1B2c3', false],
])('whether %s names the company or the agent', (text, expected) => {
  expect(mentionsAny(text, ['Gable Media', 'Zoë Quinn', null, '&'])).toBe(expected);
});

test.each([
  ['Explore in 3D', false],
  ['Interactive floor plan', false],
  ['https://my.matterport.example/show', false],
  ['Tour by eXp', true],
  ['https://example.com/e-r-a/12', true],
  ['https://example.com/matt2027', true],
  ['链家全景看房', true],
])('a short name counts only as a whole word: %s', (text, expected) => {
  expect(mentionsAny(text, ['eXp', 'ERA', 'Matt', '链家'])).toBe(expected);
});
