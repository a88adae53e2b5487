import { sentInvoice } from '../../../test/support/invoices';
import { importFile, orderHistory } from '../../../test/support/spreadsheets';
import * as companyModel from '../models/company.model';
import { testServer } from './support/server';

const server = testServer();

async function download(owner, kind: string) {
  const { url } = (await owner.call('listExports')).items.find((item) => item.kind === kind);
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}

test('an export opens in Excel as text, also after the trial', async () => {
  const { owner, client, company } = await server.studio();
  await owner.call('updateClient', {
    id: client.id,
    name: '=SUM(A1), "Zoë"',
    phone: '0205550100',
    brokerage: '@Home;=1',
  });
  await companyModel.update({ db: server.ctx.db, company }, { plan: 'expired' });

  expect(String(await download(owner, 'clients'))).toBe(
    `\ufeffName,E-mail,Phone,Brokerage\r\n"'=SUM(A1), ""Zoë""",${client.email},"'0205550100","'@Home;=1"\r\n`,
  );
  const { items } = await owner.call('listExports');
  expect(items.map(({ count }) => count)).toEqual([1, 0, 0]);
  expect((await fetch(items[0].url)).headers.get('Content-Disposition')).toContain(
    'Gable Media clients 2027-06-01.csv',
  );
});

test('invoices are exported as they stand today', async () => {
  const studio = await server.studio();
  const { owner, client } = studio;
  await owner.call('updateCompany', { taxPercent: 8.25 });
  await sentInvoice(studio);
  server.setTime('2027-06-20T12:00:00Z');
  expect(String(await download(owner, 'invoices')).split('\r\n')[1]).toBe(
    `INV-0001,Overdue,Mara Quinn,${client.email},,1 Oak St,Photos,200.00,16.50,216.50,USD,2027-06-01,2027-06-15,,`,
  );
});

test.each(['USD', 'JPY', 'KWD'])(
  'an export in %s imports into a new company unchanged',
  async (currency) => {
    const [old, fresh] = [await server.studio({ currency }), await server.studio({ currency })];
    await old.owner.call('updateClient', {
      id: old.client.id,
      name: '-Zoë-',
      phone: '+1 555 0100',
      brokerage: "'=Dale, & Co",
    });
    await old.addClient('Tobin Vale');
    await old.book({ address: '=12 "Oak" St,\nSalem', startAt: '2027-05-04T02:30:00Z' });
    const { id, updatedAt, address, startAt } = await old.book();
    await old.owner.call('moveJob', { id, updatedAt, to: 'cancelled' });
    await old.book({ address, startAt });

    for (const kind of ['clients', 'jobs']) {
      const file = await download(old.owner, kind);
      expect((await importFile(fresh.owner, file)).rejected).toEqual([]);
      expect(await importFile(old.owner, file)).toMatchObject({
        clientsCreated: 0,
        ordersCreated: 0,
      });
    }
    const recordsOf = async ({ owner }) =>
      [
        ...(await owner.call('listClients')).items
          .filter((client) => client.id !== fresh.client.id)
          .map(({ name, email, phone, brokerage }) => [name, email, phone, brokerage]),
        ...(await owner.call('listJobs')).items.map((job) => [
          job.clientName,
          job.address,
          job.startAt,
          job.quoteTotal,
          job.stage === 'cancelled',
        ]),
      ].sort();
    expect(await recordsOf(fresh)).toEqual(await recordsOf(old));
  },
);

test('an export of several pages holds each job once, and none of another company’s', async () => {
  const [{ owner }, rival] = [await server.studio(), await server.studio()];
  await rival.book();
  await importFile(owner, orderHistory(1200).join('\n'));
  const [, ...lines] = String(await download(owner, 'jobs'))
    .trim()
    .split('\r\n');
  expect([lines.length, new Set(lines).size]).toEqual([1200, 1200]);
});
