import { importFile, openSpreadsheet } from '../../../../test/support/spreadsheets';
import type { Samples } from './samples';

const FILE = 'Name,Email\nIda Oxmere,ida@example.com\nPiers Wendlow,';
const anImport = async ({ owner }) => ({ id: (await openSpreadsheet(owner, FILE)).importId });

export const spreadsheetsSamples: Samples = {
  updateClient: ({ client }) => ({ id: client.id, brokerage: 'Oxmere Homes' }),
  startImport: async ({ owner }) => ({ fileKey: await owner.upload('a.csv', Buffer.from(FILE)) }),
  previewImport: anImport,
  commitImport: anImport,
  downloadRejectedRows: async ({ owner }) => (await importFile(owner, FILE)).rejectedUrl,
  listExports: () => ({}),
  downloadExport: async ({ owner }) => (await owner.call('listExports')).items[0].url,
};
