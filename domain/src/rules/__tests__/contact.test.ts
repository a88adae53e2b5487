import { webAddress } from '../../schemas/common.schema';
import { withContact } from '../contact';

test('a client is told to get in touch only when there is a way', () => {
  const company = { name: 'Gable', contactEmail: null, contactPhone: null };
  expect(withContact('Too late.', company)).toBe('Too late.');
  expect(withContact('Too late.', { ...company, contactPhone: '555 0100' })).toBe(
    'Too late. Please contact Gable at 555 0100.',
  );
});

test.each([
  [' venmo.com/larkspur ', 'https://venmo.com/larkspur'],
  ['my.matterport.com/show/?m=a:b', 'https://my.matterport.com/show/?m=a:b'],
  ['pay.example.com:8443', 'https://pay.example.com:8443'],
  ['http://example.com', 'http://example.com'],
  ['pay@example.com', undefined],
  ['larkspur', undefined],
  ['javascript:alert(1)//example.com', undefined],
  ['ftp://example.com', undefined],
])('the link %p is read as %p', (typed, read) => {
  expect(webAddress.safeParse(typed).data).toBe(read);
});
