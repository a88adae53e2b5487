import { runOnce } from 'graphile-worker';
import { queueLogger } from '../../backend/src/config/logger';
import type { Context, MemberContext } from '../../backend/src/context';
import * as accountModel from '../../backend/src/models/account.model';
import { findPortal } from '../../backend/src/services/caller.service';
import { createCompany, updateCompany } from '../../backend/src/services/company.service';
import { addMember, updateMember } from '../../backend/src/services/member.service';
import { workers } from '../../backend/src/workers';
import { taskListOf } from '../../backend/src/workers/worker';
import { COMPANY, CREW, DEMO_SLUG, SETTINGS } from './cast';
import type { Demo } from './demo';
import { seedEdits, seedRevision } from './edits';
import { seedGalleries } from './galleries';
import { seedInvoices } from './invoices';
import { bookJobs, moveJobs } from './jobs';
import { seedBriefings, seedSchedules } from './schedules';
import { seedTalk } from './talk';

async function foundCompany(ctx: Context) {
  const accountOf = async ({ name, email }: (typeof CREW)[number]) =>
    (await accountModel.findByEmail(ctx, email)) ?? accountModel.insert(ctx, { name, email });

  const founded = {
    ...ctx,
    ...(await createCompany({ ...ctx, account: await accountOf(CREW[0]) }, COMPANY)),
  };
  const owner = { ...founded, company: await updateCompany(founded, SETTINGS) };
  const team: MemberContext[] = [];
  for (const person of CREW) {
    const { id } =
      person.role === 'owner'
        ? owner.member
        : await addMember(owner, await accountOf(person), person.role);
    team.push({ ...owner, member: await updateMember(owner, { id, homeBase: person.homeBase }) });
  }
  return {
    owner,
    photographers: team.filter(({ member }) => member.role === 'photographer'),
    editors: team.filter(({ member }) => member.role === 'editor'),
  };
}

/** Leaves each inbox with only the latest news of each kind, as if the rest had come over weeks. */
async function thinInboxes({ owner: { db, company } }: Demo) {
  const latest = db
    .selectFrom('notifications')
    .select('id')
    .distinctOn(['memberId', 'title'])
    .orderBy('memberId')
    .orderBy('title')
    .orderBy('position', 'desc');
  await db
    .deleteFrom('notifications')
    .where('companyId', '=', company.id)
    .where('id', 'not in', latest)
    .execute();
}

/** Makes a busy company around today's date, unless it is already there. */
export async function seedDemo(base: Context) {
  if (await findPortal(base, DEMO_SLUG)) return;

  // Weeks of history would bury the mail catcher.
  const ctx = { ...base, mailer: { send: () => Promise.resolve() } };
  const team = await foundCompany(ctx);
  const demo: Demo = {
    ...team,
    jobs: await bookJobs(team.owner, team.photographers),
    work: () =>
      runOnce({
        connectionString: ctx.settings.DATABASE_URL,
        taskList: taskListOf(ctx, workers),
        logger: queueLogger(ctx.log),
        noHandleSignals: true,
      }),
  };
  for (const step of [
    seedSchedules,
    seedGalleries,
    seedEdits,
    seedInvoices,
    seedTalk,
    moveJobs,
    seedRevision,
    seedBriefings,
    thinInboxes,
  ])
    await step(demo);
  await demo.work();
}
