import { mentionsAny } from '../sharing';

test.each([
  ['https://tours.gablemedia.com/12-oak', true],
  ['https://example.com/?by=Gable%20Media', true],
  ['Tour with ZOE-QUINN', true],
  ['https://example.com/show/?m=a1B2c3', false],
])('whether %s names the company or the agent', (text, expected) => {
  expect(mentionsAny(text, ['Gable Media', 'Zoë Quinn', null, '&'])).toBe(expected);
});
