import { isUnpaid } from '@dormer/domain';
import type { CompanyContext } from '../context';
import * as invoiceModel from '../models/invoice.model';
import type { JobRow } from '../models/job.model';

export const holdsUntilPaid = ({ company }: CompanyContext, job: Pick<JobRow, 'holdDownloads'>) =>
  job.holdDownloads ?? company.holdDownloads;

/** Nothing while a job's downloads are free. While they are held, the invoice to pay, once it is sent. */
export async function holdOf(ctx: CompanyContext, job: Pick<JobRow, 'id' | 'holdDownloads'>) {
  if (!holdsUntilPaid(ctx, job)) return undefined;
  const invoice = await invoiceModel.findForJob(ctx, job.id);
  if (invoice?.state === 'paid') return undefined;
  return { invoiceId: invoice && isUnpaid(invoice) ? invoice.id : null };
}
