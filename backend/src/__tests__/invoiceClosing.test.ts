import { publishedJob } from '../../../test/support/delivery';
import { draftInvoice, paidInvoice, sentInvoice } from '../../../test/support/invoices';
import type { Studio } from '../../../test/support/studio';
import { testServer } from './support/server';

const server = testServer();
let studio: Studio;
beforeEach(async () => void (studio = await server.studio()));

const telling = (call, { id }) => studio.owner.call(call, { id, tellClient: true });

async function closingMails() {
  await server.work();
  return server.mail.to(studio.client.email, /Receipt|void/);
}

test.each([true, false])(
  'a receipt opens the downloads only if they were held: %s',
  async (holdDownloads) => {
    const { id } = await publishedJob(studio, server.work, [['front.jpg']], { holdDownloads });
    await telling('markInvoicePaid', await sentInvoice(studio, { id }));
    const [receipt] = await closingMails();
    expect(receipt).toMatchObject({
      subject: 'Receipt for INV-0001 from Gable Media',
      text: expect.stringContaining('We have received $200.00'),
      attachments: [{ filename: 'Invoice INV-0001.pdf' }],
    });
    expect(receipt.text.includes('downloads are now open')).toBe(holdDownloads);
  },
);

test('a receipt promises no downloads while nothing is published', async () => {
  await studio.owner.call('updateCompany', { holdDownloads: true });
  await telling('markInvoicePaid', await sentInvoice(studio));
  expect(await closingMails()).toMatchObject([{ text: expect.not.stringContaining('downloads') }]);
});

test('the notice of a void invoice gives no way to pay', async () => {
  await studio.owner.call('updateCompany', { paymentInstructions: 'By Zelle' });
  await telling('voidInvoice', await sentInvoice(studio));
  const [{ text }] = await closingMails();
  expect(text).toContain('You do not need to pay it');
  expect(text).not.toContain('Zelle');
});

test('nothing is mailed unasked, for a draft, or for a payment that was undone', async () => {
  await paidInvoice(studio);
  await studio.owner.call('voidInvoice', await sentInvoice(studio));
  await telling('voidInvoice', await draftInvoice(studio));
  const mistaken = await sentInvoice(studio);
  await telling('markInvoicePaid', mistaken);
  await studio.owner.call('markInvoiceUnpaid', mistaken);
  expect(await closingMails()).toEqual([]);
});
