import { paidInvoice, sentInvoice } from '../../../test/support/invoices';
import { importFile } from '../../../test/support/spreadsheets';
import { renewSession, startSession } from '../services/session.service';
import { refusalOf, testServer } from './support/server';

const server = testServer();

test('lifetime revenue is paid invoices plus imported history, each order counted once', async () => {
  const studio = await server.studio();
  const { owner, client } = studio;
  const rows = ['2026-01-05,100,', '2026-01-06,30,', '2026-01-07,999,Cancelled', '2027-09-01,999,'];
  await importFile(
    owner,
    [
      'Name,Email,Address,Date,Amount,Status',
      ...rows.map((row) => `Mara,${client.email},9 Elm St,${row}`),
    ].join('\n'),
  );
  const { items } = await owner.call('listJobs', { clientId: client.id });
  await paidInvoice(studio, { id: items.find(({ quoteTotal }) => quoteTotal === 3000).id });
  await paidInvoice(studio);
  await sentInvoice(studio);

  expect(await owner.call('getClient', { id: client.id })).toMatchObject({
    jobCount: 5,
    importedRevenue: 10_000,
    lifetimeRevenue: 33_000,
    unpaid: 20_000,
  });
});

test('an edit changes only what it names, and search finds the change', async () => {
  const { owner, client, addClient } = await server.studio();
  await addClient('Tobin Vale');
  await owner.call('updateClient', { id: client.id, brokerage: '100% Homes', phone: '555-0100' });
  await owner.call('updateClient', { id: client.id, phone: '' });
  await owner.call('updateClient', { id: client.id });
  expect((await owner.call('listClients', { q: '% h' })).items).toMatchObject([
    { name: 'Mara Quinn', brokerage: '100% Homes', phone: null },
  ]);
});

test('a new e-mail address must be free, and ends the old one’s portal sessions', async () => {
  const { owner, client, company, addClient } = await server.studio();
  const { email } = await addClient('Tobin Vale');
  expect(await refusalOf(owner.call('updateClient', { id: client.id, email }))).toMatchObject({
    code: 'EMAIL_TAKEN',
  });

  const { refreshToken } = await startSession(server.ctx, company.id, client.id);
  await owner.call('updateClient', { id: client.id, email: 'mara.new@example.com' });
  expect(await refusalOf(renewSession(server.ctx, company.id, refreshToken))).toMatchObject({
    code: 'NOT_SIGNED_IN',
  });
});
