import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { meAs } from '../../../../../test/support/records';
import { openApp } from '../../../../jest/openApp';

const mockContent = Buffer.from('Name,Email\nIda Vale,ida@example.com');

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('../../../services/files/readFile', () => ({
  sizeOf: () => mockContent.length,
  readChunk: async () => mockContent,
}));

test('a CSV that Android calls text/comma-separated-values reaches the preview', async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [
      { name: 'agents.csv', uri: 'file:///agents.csv', mimeType: 'text/comma-separated-values' },
    ],
  });
  const me = meAs('owner');
  const { api } = openApp('/import', {
    getMe: () => me,
    startImport: () => ({
      importId: crypto.randomUUID(),
      fileName: 'agents.csv',
      columns: ['Name', 'Email'],
      samples: [['Ida Vale'], ['ida@example.com']],
      mapping: ['name', 'email'],
      questions: [],
      preview: [{ row: 2, client: { name: 'Ida Vale', email: 'ida@example.com' } }],
      acceptedCount: 1,
      clientCount: 1,
      orderCount: 0,
      rejected: [],
    }),
  });
  fireEvent.press(await screen.findByText('Choose a spreadsheet'));

  expect(await screen.findByText('1 client and 0 orders')).toBeOnTheScreen();
  expect(getDocumentAsync.mock.calls[0][0]).not.toHaveProperty('type');
  expect([...api.uploads.values()]).toMatchObject([{ name: 'agents.csv', content: mockContent }]);
});
