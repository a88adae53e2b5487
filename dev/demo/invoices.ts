import {
  addDays,
  addMinutes,
  DAY_MINUTES,
  dayOf,
  instantAt,
  invoiceLinesFor,
  yearOf,
} from '@dormer/domain';
import type { MemberContext } from '../../backend/src/context';
import type { JobRow } from '../../backend/src/models/job.model';
import { getClient } from '../../backend/src/services/client.service';
import { updateCompany } from '../../backend/src/services/company.service';
import { saveInvoice } from '../../backend/src/services/invoice.service';
import { sendInvoiceReminders } from '../../backend/src/services/invoiceReminder.service';
import {
  createInvoice,
  issueInvoice,
  voidInvoice,
} from '../../backend/src/services/invoicing.service';
import { createJob } from '../../backend/src/services/job.service';
import { markInvoicePaid, reportPayment } from '../../backend/src/services/payment.service';
import { listServices } from '../../backend/src/services/service.service';
import { recordMove } from '../../backend/src/services/stage.service';
import { companyToday } from '../../backend/src/utils/companyDays';
import { STREETS } from './cast';
import { after, cycle, type Demo } from './demo';

/** About what the demo's rate of work brings in. */
const GOAL = 4_800_000;
const DAYS_TO_PAY = [2, 9, 5, 12, 3, 7, 1];
const DAYS_APART = [6, 9, 4, 8, 5, 10];
/** Places among the demo's billed jobs. */
const UNPAID = [1, 7, 10];
const VOIDED = 12;
const TRAVEL = { label: 'Travel', qty: 1, unit: 3500 };

/** Delivered shoots from before the demo's own, back to just before New Year. */
async function bookEarlierWork({ owner, jobs }: Demo) {
  const { timeZone } = owner.company;
  const services = await listServices(owner);
  const from = `${yearOf(companyToday(owner)) - 1}-12-26`;
  const earlier: JobRow[] = [];
  let day = dayOf(cycle(jobs, 0).job.startAt, timeZone);
  for (let index = 0; (day = addDays(day, -cycle(DAYS_APART, index))) >= from; index++) {
    const { clientId, photographerId, sqft } = cycle(jobs, index).job;
    const draft = {
      clientId,
      photographerId,
      sqft,
      address: `${118 + ((index * 613) % 5200)} ${cycle(STREETS, index).street}`,
      serviceIds: services.filter((_, at) => at !== 1 + (index % 5)).map(({ id }) => id),
      startAt: instantAt(day, '09:00', timeZone),
    };
    const job = await createJob(owner, draft, 'team');
    const later = after(owner, job, 18 + (index % 9));
    earlier.unshift(await recordMove(later, job, 'delivered', owner.member.id));
  }
  return earlier;
}

// Drawing a PDF for each would take longer than the rest of the seed.
async function bill(owner: MemberContext, job: JobRow, lines = invoiceLinesFor(job)) {
  const then = after(owner, job, 3);
  const { id } = await createInvoice(then, { id: job.id, lines });
  await issueInvoice(then, id);
  return saveInvoice(then, id, { mailedAt: then.now() });
}

async function billAndCollect(owner: MemberContext, job: JobRow, index: number) {
  const { id } = await bill(owner, job);
  await markInvoicePaid(after(owner, job, 24 * cycle(DAYS_TO_PAY, index)), { id });
}

async function replayReminders(owner: MemberContext, from: string) {
  for (let at = from; at < owner.now(); at = addMinutes(at, DAY_MINUTES)) {
    await sendInvoiceReminders({ ...owner, now: () => at });
  }
}

export async function seedInvoices(demo: Demo) {
  const { owner, jobs } = demo;
  const jobsIn = (wanted: string) =>
    jobs.flatMap(({ job, stage }) => (stage === wanted ? job : []));
  await updateCompany(owner, {
    revenueGoalYear: yearOf(companyToday(owner)),
    revenueGoalAmount: GOAL,
  });

  for (const [index, job] of (await bookEarlierWork(demo)).entries()) {
    await billAndCollect(owner, job, index);
  }
  for (const [index, job] of jobsIn('delivered').entries()) {
    if (index === VOIDED) await voidInvoice(owner, (await bill(owner, job)).id);
    await (UNPAID.includes(index) ? bill(owner, job) : billAndCollect(owner, job, index));
  }
  for (const [index, job] of jobsIn('invoiced').entries()) {
    const { id, clientId } = await bill(owner, job, [...invoiceLinesFor(job), TRAVEL]);
    const { member: _, ...portal } = after(owner, job, 48);
    if (index === 0)
      await reportPayment({ ...portal, client: await getClient(owner, clientId) }, id);
  }
  await createInvoice(owner, { id: cycle(jobsIn('edited'), 0).id });
  await replayReminders(owner, cycle(jobs, 0).job.startAt);
}
