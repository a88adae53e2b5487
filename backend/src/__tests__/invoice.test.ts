import PDFDocument from 'pdfkit';
import { costing, draftInvoice, paidInvoice, sentInvoice } from '../../../test/support/invoices';
import type { Studio } from '../../../test/support/studio';
import { asCompany } from '../services/caller.service';
import { holdOf } from '../services/hold.service';
import { refusalOf, testServer } from './support/server';

const server = testServer();
let studio: Studio;
let call: Studio['owner']['call'];
beforeEach(async () => {
  studio = await server.studio();
  call = studio.owner.call;
});

const codeOf = async (attempt: Promise<unknown>) => (await refusalOf(attempt)).code;

test('a draft follows its job and the tax, and sending freezes it, due in 14 days', async () => {
  const draft = await draftInvoice(studio);
  expect(draft).toMatchObject({
    state: 'draft',
    number: null,
    dueAt: '2027-06-15',
    ...costing(20_000),
  });
  const changeJob = async (changes) =>
    call('updateJob', { ...(await call('getJob', { id: draft.jobId })), ...changes });

  const tobin = await studio.addClient('Tobin Vale');
  await changeJob({ clientId: tobin.id });
  await call('updateCompany', { taxPercent: 10 });
  expect((await call('listInvoices', { clientId: tobin.id })).items).toMatchObject([
    { total: 22_000 },
  ]);
  // Still 4 June in New York.
  server.setTime('2027-06-05T02:00:00Z');
  const sent = await call('sendInvoice', draft);
  expect(sent).toMatchObject({
    number: 'INV-0001',
    total: 22_000,
    dueAt: '2027-06-18',
    clientId: tobin.id,
  });

  await changeJob({ address: '9 Elm St' });
  await call('updateCompany', { taxPercent: 20 });
  expect(await codeOf(call('updateInvoice', { id: sent.id, ...costing(1) }))).toBe('INVOICE_SENT');
  expect(await codeOf(call('updateCompany', { currency: 'EUR' }))).toBe('CURRENCY_FIXED');
  expect(await call('getInvoice', { id: sent.id })).toMatchObject(sent);
});

test('the reply, the portal, the e-mail and the PDF show the same total', async () => {
  const printed = jest.spyOn(PDFDocument.prototype, 'text');
  await call('updateCompany', { taxPercent: 9.975, paymentInstructions: 'Checks to PO Box 41' });
  const { id, tax, total } = await sentInvoice(studio, costing(18_000, '<b>Façade</b>'));
  await server.work();

  expect([tax, total]).toEqual([1796, 19_796]);
  expect((await studio.client.call('getOwnInvoice', { id })).total).toBe(total);
  const [mail] = server.mail.to(studio.client.email, /Invoice/);
  const payLink = `${studio.company.portalUrl}/invoices/${id}`;
  for (const text of [mail.text, mail.html, printed.mock.calls.map(([words]) => words).join()]) {
    for (const part of ['$17.96', '$197.96', 'Façade', 'PO Box 41', payLink])
      expect(text).toContain(part);
  }
  expect(mail.html).not.toContain('<b>');
  expect(mail.attachments).toMatchObject([{ filename: 'Invoice INV-0001.pdf' }]);
  expect(mail.attachments[0].content.toString('latin1')).toMatch(/^%PDF-[^]*%%EOF\n$/);
  printed.mockRestore();
});

test('Chinese, Japanese and Korean are printed in fonts that have them', async () => {
  await call('updateCompany', { name: '한빛 사진' });
  await sentInvoice(studio, costing(18_000, '写真とドローン'));
  await server.work();
  const [{ content }] = server.mail.to(studio.client.email, /Invoice/)[0].attachments;
  for (const font of ['NotoSansKR-Bold', 'NotoSansHans-Regular'])
    expect(content.includes(font)).toBe(true);
});

test('yen stay whole through saving, reopening and saving', async () => {
  await call('updateCompany', { currency: 'JPY', taxPercent: 10 });
  const { id } = await draftInvoice(studio, costing(25_005));
  await call('updateInvoice', await call('getInvoice', { id }));
  await call('sendInvoice', { id });
  await server.work();
  expect(server.mail.to(studio.client.email, /Invoice/)[0].text).toContain(
    'Photos: ¥25,005\nSubtotal: ¥25,005\nTax (10%): ¥2,501\nTotal: ¥27,506\n',
  );
});

test('numbers have no gaps or repeats, though drafts are voided and sends race', async () => {
  await call('voidInvoice', await draftInvoice(studio));
  const drafts = await Promise.all([1, 2, 3, 4].map(() => draftInvoice(studio)));
  await Promise.allSettled([...drafts, ...drafts].map((draft) => call('sendInvoice', draft)));
  const { items } = await call('listInvoices', { state: 'sent' });
  expect(items.map(({ number }) => number).sort()).toEqual([1, 2, 3, 4].map((n) => `INV-000${n}`));
});

test('a job has one invoice that is not void', async () => {
  const { id } = await studio.book();
  const tries = await Promise.all([1, 2].map(() => codeOf(draftInvoice(studio, { id }))));
  expect(tries.sort()).toEqual(['ACCEPTED', 'INVOICE_EXISTS']);

  await call('voidInvoice', (await call('getJob', { id })).invoice);
  expect((await call('getJob', { id })).invoice).toBeNull();
  const again = await draftInvoice(studio, { id });
  expect((await call('getJob', { id })).invoice).toEqual(again);
  expect(await studio.photographer.call('getJob', { id })).not.toHaveProperty('invoice');
});

test('bad lines and dates are refused', async () => {
  const { id } = await studio.book();
  const [line] = costing(100).lines;
  for (const draft of [
    { lines: [] },
    { lines: Array(101).fill(line) },
    { lines: [{ ...line, qty: 0 }] },
    { lines: [null] },
    costing(-1),
    costing(1.5),
    costing(2 ** 52),
    { dueAt: '2027-02-30' },
  ]) {
    expect([draft, await codeOf(draftInvoice(studio, { id, ...draft }))]).toEqual([
      draft,
      'INVALID_INPUT',
    ]);
  }
});

test('a payment is recorded once, is not in the future, and can be undone', async () => {
  const { id } = await draftInvoice(studio, { dueAt: '2027-05-20' });
  expect(await codeOf(call('markInvoicePaid', { id }))).toBe('INVOICE_NOT_SENT');
  await call('sendInvoice', { id });
  expect(await codeOf(call('markInvoicePaid', { id, paidAt: '2027-06-02' }))).toBe(
    'PAID_IN_FUTURE',
  );

  const paid = await call('markInvoicePaid', { id, paymentRef: 'Check 7' });
  expect(paid).toMatchObject({ state: 'paid', paymentRef: 'Check 7', paidAt: server.ctx.now() });
  expect(await codeOf(call('markInvoicePaid', { id }))).toBe('INVOICE_PAID');
  expect(await codeOf(call('voidInvoice', { id }))).toBe('INVOICE_PAID');
  expect(await call('markInvoiceUnpaid', { id })).toMatchObject({ state: 'overdue', paidAt: null });
});

test('an invoice for nothing is paid as it is sent', async () => {
  expect((await sentInvoice(studio, costing(0))).state).toBe('paid');
});

test('the list is narrowed by state and search, and pages', async () => {
  await sentInvoice(studio, { dueAt: '2027-05-31' });
  await sentInvoice(studio, { dueAt: '2027-06-01' });
  await paidInvoice(studio);
  const numbers = async (filter) =>
    (await call('listInvoices', filter)).items.map((each) => each.number);

  expect(await numbers({ state: 'overdue' })).toEqual(['INV-0001']);
  expect(await numbers({ state: 'sent' })).toEqual(['INV-0002']);
  expect(await numbers({ q: '3 oak' })).toEqual(['INV-0003']);
  const { nextCursor } = await call('listInvoices', { limit: 1 });
  expect(await numbers({ cursor: nextCursor })).toEqual(['INV-0002', 'INV-0001']);
});

test('an invoice waits for the mail server, unless it is voided meanwhile', async () => {
  server.ctx.log.silent = true;
  server.mail.setDown(true);
  const [kept, voided] = [await sentInvoice(studio), await sentInvoice(studio)];
  await server.work();
  await call('voidInvoice', voided);
  server.mail.setDown(false);
  await server.work();
  const subjects = () =>
    server.mail.to(studio.client.email, /Invoice/).map(({ subject }) => subject);
  expect(subjects()).toEqual(['Invoice INV-0001 from Gable Media']);

  await call('resendInvoice', kept);
  await server.work();
  expect(subjects()).toHaveLength(2);
});

test('a client sees no draft, and “I’ve paid” tells the owner once without paying', async () => {
  const { client } = studio;
  const draft = await draftInvoice(studio);
  const { id } = await sentInvoice(studio);
  expect(await codeOf(client.call('getOwnInvoice', { id: draft.id }))).toBe('NOT_FOUND');
  await call('voidInvoice', draft);
  expect((await client.call('listOwnInvoices')).items).toMatchObject([{ id }]);

  await Promise.all([1, 2].map(() => client.call('reportPayment', { id })));
  expect(await call('getInvoice', { id })).toMatchObject({
    state: 'sent',
    paymentReportedAt: server.ctx.now(),
  });
  expect((await call('listNotifications')).items).toMatchObject([
    { title: 'Mara Quinn says INV-0001 is paid' },
  ]);
});

test('downloads are held from the setting until payment, unless the job says otherwise', async () => {
  const { id } = await studio.book();
  const hold = async (holdDownloads: boolean | null = null) =>
    holdOf(await asCompany(server.ctx, studio.company.id), { id, holdDownloads });
  expect([await hold(), await hold(true)]).toEqual([undefined, { invoiceId: null }]);

  await call('updateCompany', { holdDownloads: true });
  const invoice = await draftInvoice(studio, { id });
  expect([await hold(), await hold(false)]).toEqual([{ invoiceId: null }, undefined]);
  await call('sendInvoice', invoice);
  await call('markInvoicePaid', { id: invoice.id });
  expect(await hold()).toBeUndefined();
  await call('markInvoiceUnpaid', invoice);
  expect(await hold()).toEqual({ invoiceId: invoice.id });
});
