import { readFileSync } from 'node:fs';
import { dayOf, MAX_IMPORT_BYTES, timeOf } from '@dormer/domain';
import { sql } from 'kysely';
import { importFile, openSpreadsheet, orderHistory } from '../../../test/support/spreadsheets';
import { clearOldImports } from '../services/import.service';
import { eventually, refusalOf, testServer } from './support/server';

const server = testServer();
const fixture = (name: string) => readFileSync(`test/fixtures/spreadsheets/${name}`);
const orders = (...rows: string[]) =>
  [
    'Name,Email,Address,Date,Amount,Status',
    ...rows.map((row) => `Ida Vale,ida@example.com,${row}`),
  ].join('\n');
const jobsOf = async (owner) => (await owner.call('listJobs')).items.reverse();

test.each(Object.entries(JSON.parse(String(fixture('expected.json'))).files))(
  '%s imports as it is',
  async (name, expected) => {
    const { owner, company } = await server.studio({ currency: expected.currency ?? 'USD' });
    const { importId, questions, rejected } = await openSpreadsheet(owner, fixture(name), name);
    expect(questions).toEqual([]);
    expect(
      rejected.map(({ row, reason }) => ({ row, reason: reason.split(':')[0].toLowerCase() })),
    ).toEqual(expected.rejected);

    expect(await owner.call('commitImport', { id: importId })).toMatchObject({
      clientsCreated: expected.clients.length,
      clientsMerged: expected.mergedRows.length,
      ordersCreated: expected.orders.length,
      rejected,
    });
    const clients = (await owner.call('listClients')).items;
    for (const client of expected.clients) {
      expect(clients).toContainEqual(
        expect.objectContaining({ brokerage: null, importedFrom: name, ...client }),
      );
    }
    const stored = (await jobsOf(owner)).map((job) => ({
      clientEmail: clients.find(({ id }) => id === job.clientId).email,
      address: job.address,
      date: dayOf(job.startAt, company.timeZone),
      localTime: timeOf(job.startAt, company.timeZone),
      amountMinor: job.quoteTotal,
    }));
    expect(stored).toEqual(
      expected.orders.map(({ row: _, ...order }) => ({ localTime: '12:00', ...order })),
    );
  },
);

test('past orders become quiet history, coming ones pending, and cancelled ones stay so', async () => {
  const { owner } = await server.studio();
  const { heard, socket } = await server.listen(owner);
  await importFile(
    owner,
    orders(
      '1 Oak St,2026-01-05 10:00,200,',
      '2 Oak St,2026-01-05 10:30,300,Canceled',
      '3 Oak St,2027-07-01,400,',
      '4 Oak St,2027-07-02,,Cancelled',
    ),
  );
  expect(await jobsOf(owner)).toMatchObject([
    {
      stage: 'delivered',
      historical: true,
      source: 'import',
      lines: [{ serviceId: null, price: 20_000 }],
    },
    { stage: 'cancelled', historical: true },
    { stage: 'pending', historical: false, photographerId: null },
    { stage: 'cancelled', historical: false, quoteTotal: 0 },
  ]);
  const counts = async (filter) =>
    (await owner.call('getPipeline', filter)).columns.map(({ count }) => count);
  expect(await counts({})).toEqual([1, 0, 0, 0, 0]);
  expect(await counts({ history: true })).toEqual([1, 0, 0, 0, 1]);

  await server.work();
  expect(server.mail.to('ida@example.com')).toEqual([]);
  expect((await owner.call('listInvoices')).items).toEqual([]);
  await eventually(() =>
    expect(heard.map(({ type }) => type)).toEqual(['joined', 'client.updated', 'job.updated']),
  );
  socket.close();
});

test('a merge only fills blanks', async () => {
  const { owner, client } = await server.studio();
  await owner.call('updateClient', { id: client.id, phone: '555-0100' });
  const file = `Name,Email,Phone,Company\nM Q,${client.email.toUpperCase()},555-0199,\nM,${client.email},,Oxmere\nM,${client.email},,Other`;
  expect(await importFile(owner, file)).toMatchObject({ clientsCreated: 0, clientsMerged: 3 });
  expect(await owner.call('getClient', { id: client.id })).toMatchObject({
    name: 'Mara Quinn',
    phone: '555-0100',
    brokerage: 'Oxmere',
    importedFrom: null,
  });
});

test('the same file adds nothing, whether at the same moment or after its jobs were edited', async () => {
  const { owner } = await server.studio();
  const file = orders(
    '1 Oak St,2026-01-05,200,',
    '1 Oak St,2026-01-05,200,',
    '3 Oak St,2027-07-01,400,',
  );
  const results = await Promise.all([importFile(owner, file), importFile(owner, file)]);
  expect(results.map(({ ordersCreated }) => ordersCreated).sort()).toEqual([0, 3]);

  const { id, updatedAt } = (await jobsOf(owner))[2];
  await owner.call('updateJob', {
    id,
    updatedAt,
    address: '3 Oak Street',
    startAt: '2027-08-09T14:00:00Z',
  });
  expect(await importFile(owner, file)).toMatchObject({
    clientsCreated: 0,
    ordersCreated: 0,
    ordersSkipped: 3,
  });
});

test('what the file leaves open is asked, and nothing is imported until it is answered', async () => {
  const { owner } = await server.studio();
  const { importId: id, questions } = await openSpreadsheet(
    owner,
    orders('1 Oak St,03/04/2026,1.250,'),
  );
  expect(
    questions.map(({ name, options }) => [name, ...options.map(({ label }) => label)]),
  ).toEqual([
    ['dateOrder', 'Month first: Mar 4, 2026', 'Day first: Apr 3, 2026'],
    ['decimalMark', '$1,250.00', '$1.25'],
  ]);
  expect((await owner.send('commitImport', { id })).status).toBe(422);
  expect((await owner.send('commitImport', { id, dateOrder: 'dmy' })).status).toBe(422);
  expect(await jobsOf(owner)).toEqual([]);

  await owner.call('commitImport', { id, dateOrder: 'dmy', decimalMark: '.' });
  expect(await jobsOf(owner)).toMatchObject([
    { startAt: '2026-04-03T16:00:00.000Z', quoteTotal: 125 },
  ]);
});

test('a changed mapping is previewed, and then imported', async () => {
  const { owner } = await server.studio();
  const { importId: id, ...guess } = await openSpreadsheet(
    owner,
    'Who,Reach\nIda Vale,ida@example.com',
  );
  expect(guess).toMatchObject({
    columns: ['Who', 'Reach'],
    samples: [['Ida Vale'], ['ida@example.com']],
    mapping: [null, 'email'],
    rejected: [{ row: 2, reason: 'Missing name' }],
  });
  expect((await owner.send('commitImport', { id, mapping: ['name'] })).status).toBe(400);
  const mapping = ['name', 'email'];
  expect((await owner.call('previewImport', { id, mapping })).preview).toMatchObject([
    { client: { name: 'Ida Vale' } },
  ]);
  expect(await owner.call('commitImport', { id, mapping })).toMatchObject({
    clientsCreated: 1,
    rejectedUrl: null,
  });
});

test('the rejected rows come back as a file that imports once it is fixed', async () => {
  const { owner } = await server.studio();
  const { rejectedUrl } = await importFile(owner, orders('1 Oak St,2026-01-05,200,', '=2+2,,300,'));
  const file = await (await fetch(rejectedUrl)).text();
  expect(file.split('\r\n')).toEqual([
    'Row,Reason,Name,Email,Address,Date,Amount,Status',
    `3,Missing date,Ida Vale,ida@example.com,"'=2+2",,300`,
    '',
  ]);
  expect(await importFile(owner, file.replace(',,', ',2026-01-06,'))).toMatchObject({
    ordersCreated: 1,
    rejected: [],
  });
});

test('an import that fails part way leaves nothing, and can be tried again', async () => {
  const { owner } = await server.studio();
  const { importId: id } = await openSpreadsheet(owner, orders('13 Fault St,2026-01-05,200,'));
  server.ctx.log.silent = true;
  await sql`ALTER TABLE jobs ADD CONSTRAINT fault CHECK (address <> '13 Fault St')`.execute(
    server.ctx.db,
  );
  expect((await owner.send('commitImport', { id })).status).toBe(500);
  await sql`ALTER TABLE jobs DROP CONSTRAINT fault`.execute(server.ctx.db);
  expect(await owner.call('commitImport', { id })).toMatchObject({
    clientsCreated: 1,
    ordersCreated: 1,
  });
});

test('5,000 orders go in, and an oversized file is refused', async () => {
  const { owner } = await server.studio();
  expect(await importFile(owner, orderHistory(5000).join('\n'))).toMatchObject({
    clientsCreated: 1000,
    ordersCreated: 5000,
  });
  expect(await refusalOf(openSpreadsheet(owner, Buffer.alloc(MAX_IMPORT_BYTES + 1)))).toMatchObject(
    {
      code: 'TOO_LARGE',
      message: expect.stringContaining('at most 10.0 MB'),
    },
  );
});

test('the file goes as soon as it is read, and its rows a day later', async () => {
  const { owner } = await server.studio();
  const fileKey = await owner.upload('orders.csv', Buffer.from(orders('1 Oak St,2026-01-05,200,')));
  const { importId: id } = await owner.call('startImport', { fileKey });
  expect((await owner.send('getUpload', { id: fileKey })).status).toBe(404);

  for (const status of [200, 404]) {
    server.passMinutes(12 * 60);
    await clearOldImports(server.ctx);
    expect((await owner.send('previewImport', { id })).status).toBe(status);
  }
});

test('a file is read outside any transaction, also under an Idempotency-Key', async () => {
  const { owner } = await server.studio();
  const { storage, db } = server.ctx;
  const fileKey = await owner.upload('a.csv', Buffer.from(orders('1 Oak St,2027-02-01,,')));
  const waiting = [];
  const reading = jest.spyOn(storage, 'get').mockImplementationOnce(async (...asked) => {
    const { rows } = await sql`SELECT FROM pg_stat_activity
      WHERE datname = current_database() AND state = 'idle in transaction'`.execute(db);
    waiting.push(rows.length);
    return storage.get(...asked);
  });
  await owner.send('startImport', { fileKey }).set('Idempotency-Key', 'a').expect(200);
  reading.mockRestore();
  expect(waiting).toEqual([0]);
});
