import { isUnpaid, Refusal, showMoney } from '@dormer/domain';
import type { CompanyContext } from '../context';
import type { JobRow } from '../models/job.model';
import * as galleryModel from '../models/jobGallery.model';
import * as shareLinkModel from '../models/shareLink.model';
import * as editTaskModel from '../models/task.model';
import { findInvoiceOfJob, lockInvoice } from './invoice.service';
import { notify } from './notify.service';
import { tellClients, tellPhotographers } from './shootNotice.service';
import { tellEditors } from './taskNotice.service';
import { announce } from './write';

/** The former client keeps no way in, and the new one has yet to hear of the gallery. */
async function changeHands(tx: CompanyContext, job: JobRow) {
  const seen = await findInvoiceOfJob(tx, job.id);
  const invoice = seen && (await lockInvoice(tx, seen.id));
  if (invoice && isUnpaid(invoice)) {
    throw Refusal.ofField(
      'INVOICE_SENT',
      'clientId',
      `${invoice.number} is with ${invoice.billedTo.name}. Void it before you change the client.`,
    );
  }
  await shareLinkModel.removeAll(tx, job.id);
  await galleryModel.save(tx, job.id, { mailedAt: null });
  await announce(tx, 'gallery.updated', { jobId: job.id });
}

async function followCancelOrRestore(tx: CompanyContext, job: JobRow) {
  const isCancelled = job.stage === 'cancelled';
  for (const task of await editTaskModel.listForJob(tx, job.id)) {
    if (task.state === 'done') continue;
    const shelved = { ...task, editorId: null, stage: 'cancelled' as const };
    await (isCancelled ? tellEditors(tx, task, shelved) : tellEditors(tx, shelved, task));
    await announce(tx, 'task.updated', { taskId: task.id, jobId: job.id });
  }

  // It may stand as a cancellation fee, so voiding it is left to an owner.
  const invoice = isCancelled && (await findInvoiceOfJob(tx, job.id));
  if (!invoice || !isUnpaid(invoice)) return;
  await notify(tx, 'owners', {
    kind: 'invoice',
    title: `${invoice.number} is for a cancelled job`,
    body: `${invoice.billedTo.name} still owes ${showMoney(invoice.total, tx.company.currency)} for ${job.address}, unless you void it.`,
    path: `/invoices/${invoice.id}`,
  });
}

/** What a new or changed job means for everything else, inside the same transaction. */
export async function followJobChange(tx: CompanyContext, before: JobRow | undefined, job: JobRow) {
  await tellPhotographers(tx, before, job);
  await tellClients(tx, before, job);
  if (!before) return;
  if (before.clientId !== job.clientId) await changeHands(tx, job);
  if ((before.stage === 'cancelled') !== (job.stage === 'cancelled')) {
    await followCancelOrRestore(tx, job);
  }
}
