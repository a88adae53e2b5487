import { buffer } from 'node:stream/consumers';
import { DAY_MINUTES, invoiceTitle, type Invoice } from '@dormer/domain';
import { isUndeliverable } from '../adapters/mail.adapter';
import type { CompanyContext } from '../context';
import { drawInvoice } from '../documents/invoicePdf';
import { invoiceLetter } from '../mails/invoice.mail';
import { clientLetter, type Letter } from '../mails/letter';
import { getInvoice, lockInvoice, saveInvoice } from './invoice.service';
import { openLogo } from './logo.service';
import { notify } from './notify.service';
import { checkRate, type Rate } from './rateLimit.service';
import { enqueue, write, type Work } from './write';

export const mailInvoiceWork: Work<{ companyId: string; id: string }> = { name: 'mail_invoice' };

export const INVOICE_MAIL: Rate = { name: 'invoice mail', max: 5000, minutes: DAY_MINUTES };

export async function queueInvoiceMail(tx: CompanyContext, id: string) {
  await checkRate(tx, INVOICE_MAIL, tx.company.id);
  await enqueue(
    tx,
    mailInvoiceWork,
    { companyId: tx.company.id, id },
    { key: `mail_invoice ${id}` },
  );
}

export async function invoiceFile(ctx: CompanyContext, invoice: Invoice) {
  const logo = ctx.company.logoKey ? await buffer(await openLogo(ctx)) : undefined;
  return {
    filename: `${invoiceTitle(invoice)}.pdf`,
    contentType: 'application/pdf',
    content: await drawInvoice(ctx, invoice, logo),
  };
}

/**
 * Tells the owners, once for each address, that the mail server will not take it. Give it the
 * invoice as it was mailed, since the address may have been corrected meanwhile.
 */
export function noteRefusedAddress(ctx: CompanyContext, { id, clientEmail }: Invoice) {
  return write(ctx, async (tx) => {
    const { number, billedTo, refusedEmail } = await lockInvoice(tx, id);
    if (refusedEmail === clientEmail) return;
    await saveInvoice(tx, id, { refusedEmail: clientEmail });
    await notify(tx, 'owners', {
      kind: 'invoice',
      title: `E-mail about ${number} is not reaching ${billedTo.name}`,
      body: `The mail server refused ${clientEmail}. Check the address.`,
      path: `/invoices/${id}`,
    });
  });
}

/** Says whether the mail server took it. */
export async function sendInvoiceLetter(ctx: CompanyContext, invoice: Invoice, letter: Letter) {
  try {
    await ctx.mailer.send(clientLetter(ctx, letter));
    return true;
  } catch (error) {
    if (!isUndeliverable(error)) throw error;
    await noteRefusedAddress(ctx, invoice);
    return false;
  }
}

export async function mailInvoice(ctx: CompanyContext, id: string) {
  const invoice = await getInvoice(ctx, id);
  if (invoice.state === 'void') return;

  const letter = { ...invoiceLetter(ctx, invoice), attachments: [await invoiceFile(ctx, invoice)] };
  if (!(await sendInvoiceLetter(ctx, invoice, letter))) return;
  await write(ctx, (tx) => saveInvoice(tx, id, { mailedAt: tx.now(), refusedEmail: null }));
}
