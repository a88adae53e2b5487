import { importFile, openSpreadsheet } from '../../../../test/support/spreadsheets';
import { none, type Samples } from './samples';

const FILE = 'Name,Email\nIda Oxmere,ida@example.com\nPiers Wendlow,';
const anImport = async ({ owner }) => ({ id: (await openSpreadsheet(owner, FILE)).importId });

export const spreadsheetSamples: Samples = {
  startImport: async ({ owner }) => ({ fileKey: await owner.upload('a.csv', Buffer.from(FILE)) }),
  previewImport: anImport,
  commitImport: anImport,
  downloadRejectedRows: async ({ owner }) => (await importFile(owner, FILE)).rejectedUrl,
  listExports: none,
  downloadExport: async ({ owner }) => (await owner.call('listExports')).items[0].url,
};
