import { screen } from '@testing-library/react-native';
import { aJob, meAs } from '../../../../test/support/records';
import { openApp } from '../../../jest/openApp';

const me = meAs('owner');
const id = crypto.randomUUID();
const at = '2099-06-15T15:00:00.000Z';
const url = 'http://localhost/file';
const file = { id, name: 'front.jpg', bytes: 2000, createdAt: at };
const job = aJob({ id, files: [{ ...file, kind: 'photo', status: 'ready', thumbnailUrl: url }] });
const task = { id, jobId: id, address: job.address, deadline: at, state: 'unassigned' };
const tally = { count: 1, total: 20_000 };
const invoice = {
  id,
  state: 'draft',
  billedTo: { name: job.clientName, address: job.address },
  lines: [{ label: 'Photos', qty: 1, unit: 20_000 }],
  subtotal: 20_000,
  taxPercent: 0,
  tax: 0,
  total: 20_000,
};
const listOf = (item) => () => ({ items: [item], nextCursor: null });

const answers = {
  getMe: () => me,
  getJob: () => job,
  getJobGallery: () => ({ coverId: id, tourLinks: [] }),
  listSources: listOf(file),
  getTask: () => task,
  listTasks: listOf(task),
  getInvoice: () => invoice,
  listInvoices: listOf(invoice),
  getClient: () => ({ ...job.client, jobCount: 1, lifetimeRevenue: 0, unpaid: 0 }),
  listClients: listOf(job.client),
  listExports: listOf({ kind: 'jobs', count: 3, url }),
  getGoal: () => ({
    goal: 12_000_000,
    paid: 20_000,
    monthsLeft: 9,
    today: '2027-04-15',
    paidByDay: [{ ...tally, day: '2027-02-01' }],
  }),
};

// A phone refuses what a browser lets pass, such as text outside a Text.
test.each([
  ['/edits', 'Assign'],
  ['/edits/:id', 'Remove edit'],
  ['/jobs/:id/gallery', 'Cover'],
  ['/jobs/:id/sources', 'front.jpg'],
  ['/jobs/:id/reel', 'Four questions'],
  ['/invoices', 'Not sent'],
  ['/invoices/:id', 'Send invoice'],
  ['/invoices/:id/edit', 'Total $200.00'],
  ['/clients', 'mara@example.com'],
  ['/clients/:id', 'Lifetime revenue'],
  ['/numbers', 'Behind pace'],
  ['/settings/payments', 'How clients pay'],
  ['/settings/booking', 'Your colour'],
  ['/export', '3 jobs'],
])('a phone draws %s', async (path, text) => {
  openApp(path.replace(':id', id), answers);
  expect(await screen.findByText(text)).toBeOnTheScreen();
});
