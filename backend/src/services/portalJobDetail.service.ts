import type { ClientContext } from '../context';
import * as clientJobModel from '../models/clientJob.model';
import * as shareLinkModel from '../models/shareLink.model';
import { getDelivery } from './delivery.service';
import { findInvoiceOfJob, wasSentTo } from './invoice.service';
import { getClientJob } from './portalJob.service';
import { listOpenRevisions } from './revision.service';

/** Everything on a job's page in the portal. */
export async function getClientJobDetail(ctx: ClientContext, id: string) {
  const job = await getClientJob(ctx, id);
  const [delivery, invoice, shareLinks, revisions, accessNotes] = await Promise.all([
    getDelivery(ctx, job),
    findInvoiceOfJob(ctx, id),
    shareLinkModel.listForJob(ctx, id),
    listOpenRevisions(ctx, id),
    clientJobModel.findAccessNotes(ctx, id),
  ]);
  const ownInvoice = invoice && wasSentTo(ctx, invoice) ? invoice : null;
  return { job, delivery, invoice: ownInvoice, shareLinks, revisions, accessNotes };
}
