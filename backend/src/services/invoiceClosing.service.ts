import type { Invoice } from '@dormer/domain';
import type { CompanyContext } from '../context';
import { receiptLetter, voidLetter } from '../mails/invoice.mail';
import * as clientJobModel from '../models/clientJob.model';
import { holdsUntilPaid } from './hold.service';
import { getInvoice } from './invoice.service';
import { INVOICE_MAIL, invoiceFile, sendInvoiceLetter } from './invoiceMail.service';
import { checkRate } from './rateLimit.service';
import { enqueue, type Work } from './write';

type ClosedState = 'paid' | 'void';

export const mailClosingWork: Work<{ companyId: string; id: string; state: ClosedState }> = {
  name: 'mail_invoice_closing',
};

/** Tells the client that they owe nothing more on an invoice. */
export async function queueClosingMail(tx: CompanyContext, id: string, state: ClosedState) {
  await checkRate(tx, INVOICE_MAIL, tx.company.id);
  const key = `${mailClosingWork.name} ${id}`;
  await enqueue(tx, mailClosingWork, { companyId: tx.company.id, id, state }, { key });
}

async function receiptFor(ctx: CompanyContext, invoice: Invoice) {
  const job = await clientJobModel.find(
    { ...ctx, client: { id: invoice.clientId } },
    invoice.jobId,
  );
  const opensDownloads = !!job?.hasPublishedFiles && holdsUntilPaid(ctx, job);
  return {
    ...receiptLetter(ctx, invoice, { opensDownloads }),
    attachments: [await invoiceFile(ctx, invoice)],
  };
}

export async function mailClosing(ctx: CompanyContext, id: string, state: ClosedState) {
  const invoice = await getInvoice(ctx, id);
  // A payment can be undone while its receipt waits.
  if (invoice.state !== state) return;
  const letter = state === 'paid' ? await receiptFor(ctx, invoice) : voidLetter(ctx, invoice);
  await sendInvoiceLetter(ctx, invoice, letter);
}
