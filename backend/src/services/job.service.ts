import { isDeepStrictEqual } from 'node:util';
import {
  addMinutes,
  canShoot,
  durationOf,
  found,
  JOB_CHANGED,
  minutesBetween,
  pickServices,
  plural,
  point,
  quote,
  Refusal,
  runsShoot,
  serviceIdsOf,
  showTime,
  showWhen,
  type JobDraft,
  type Parsed,
  type Point,
} from '@dormer/domain';
import type { CompanyContext, MemberContext } from '../context';
import * as jobModel from '../models/job.model';
import type { JobRow } from '../models/job.model';
import { takeTurn } from '../models/query';
import { getClient } from './client.service';
import { followJobChange } from './jobChange.service';
import { getMember } from './memberLookup.service';
import { notify } from './notify.service';
import { listServices } from './service.service';
import { announce, write } from './write';

type JobChanges = Parameters<typeof jobModel.update>[2];

const NO_PIN = { lat: null, lng: null };

export const getJob = async (ctx: CompanyContext, id: string) =>
  found(await jobModel.find(ctx, id), 'job');

/** Reads a job and keeps others from changing it until the transaction ends. */
export async function lockJob(tx: CompanyContext, id: string) {
  await jobModel.lock(tx, id);
  return getJob(tx, id);
}

/** A job that the caller runs, as an owner or as its photographer. */
export async function getOwnShoot(ctx: MemberContext, id: string) {
  const job = await getJob(ctx, id);
  if (runsShoot(ctx.member, job)) return job;
  throw new Refusal('NOT_ALLOWED', 'Only an owner or this job’s photographer can do that.');
}

export function checkFresh(job: JobRow, updatedAt: string) {
  if (job.updatedAt !== updatedAt) throw Refusal.of(JOB_CHANGED);
}

/**
 * Makes a company's scheduling changes take turns; take it before locking a job. The exclusion
 * constraint alone would keep the data right, but racing bookings deadlock on it.
 */
export const holdSchedule = (tx: CompanyContext) => takeTurn(tx, `schedule ${tx.company.id}`);

type Booked = Partial<JobRow> & Pick<JobRow, 'startAt' | 'endAt'>;

export async function findClash(
  tx: CompanyContext,
  { id, photographerId, startAt, endAt }: Booked,
) {
  if (!photographerId) return undefined;
  const overlapping = await jobModel.listOverlapping(tx, photographerId, startAt, endAt);
  const other = overlapping.find((job) => job.id !== id);
  if (!other) return undefined;

  const zone = tx.company.timeZone;
  const span = `${showWhen(other.startAt, zone)} to ${showTime(other.endAt, zone)}`;
  const message = `Time clash: ${other.photographerName} is at ${other.address} on ${span}.`;
  return new Refusal('TIME_CLASH', message, { jobId: other.id });
}

export async function checkNoClash(tx: CompanyContext, job: Booked) {
  const clash = await findClash(tx, job);
  if (clash) throw clash;
}

async function checkDraft(
  tx: CompanyContext,
  { clientId, photographerId, lat, lng }: Partial<JobDraft>,
) {
  const isCleared = lat === lng && lat == null;
  if (!isCleared && !point.safeParse({ lat, lng }).success) {
    throw Refusal.ofField('INVALID_INPUT', 'lat', 'Give both lat and lng, and not 0, 0.');
  }
  if (clientId) await getClient(tx, clientId);
  if (photographerId && !canShoot(await getMember(tx, photographerId, 'photographer'))) {
    throw Refusal.ofField(
      'NOT_A_PHOTOGRAPHER',
      'photographerId',
      'An editor cannot be given a shoot.',
    );
  }
}

/** Every new job comes through here, whether the team, a client or the assistant books it. */
export function createJob(ctx: CompanyContext, draft: JobDraft, source: JobRow['source']) {
  const { serviceIds, durationMin, ...fields } = draft;
  return write(ctx, async (tx) => {
    await holdSchedule(tx);
    await checkDraft(tx, draft);
    const priced = quote(pickServices(await listServices(tx), serviceIds), draft.sqft);
    const now = tx.now();
    const values = {
      ...fields,
      source,
      lines: priced.lines,
      quoteTotal: priced.total,
      endAt: addMinutes(draft.startAt, durationMin ?? priced.durationMin),
      createdAt: now,
      updatedAt: now,
    };
    await checkNoClash(tx, values);

    const job = await getJob(tx, (await jobModel.insert(tx, values)).id);
    await followJobChange(tx, undefined, job);
    await announce(tx, 'job.updated', { jobId: job.id });
    return job;
  });
}

const leavesAsIs = (job: JobRow, changes: JobChanges) =>
  Object.entries(changes).every(
    ([name, value]) => value === undefined || isDeepStrictEqual(value, job[name as keyof JobRow]),
  );

/** Saves changes to a job, unless someone else's came first, and tells the team. */
export async function saveJob(tx: CompanyContext, before: JobRow, changes: JobChanges) {
  if (leavesAsIs(before, changes)) return before;
  const job = await jobModel.update(tx, before, changes, tx.now());
  if (!job) throw Refusal.of(JOB_CHANGED);
  const { id: jobId, stage, updatedAt } = job;
  await followJobChange(tx, before, job);
  if (stage === before.stage) await announce(tx, 'job.updated', { jobId });
  else await announce(tx, 'job.stage_changed', { jobId, stage, updatedAt });
  return job;
}

async function reprice(tx: CompanyContext, job: JobRow, draft: Partial<JobDraft>) {
  const booked = serviceIdsOf(job);
  const { serviceIds = booked, sqft = job.sqft } = draft;
  if (serviceIds.length === 0 || (serviceIds.join() === booked.join() && sqft === job.sqft)) return;
  return quote(pickServices(await listServices(tx), serviceIds, booked), sqft, job);
}

export function updateJob(ctx: CompanyContext, { id, updatedAt, ...draft }: Parsed<'updateJob'>) {
  const { serviceIds: _, durationMin, ...fields } = draft;
  return write(ctx, async (tx) => {
    await holdSchedule(tx);
    const job = await lockJob(tx, id);
    checkFresh(job, updatedAt);
    // A photographer who has since left may stay on a job that they shot.
    const isSameCrew = draft.photographerId === job.photographerId;
    await checkDraft(tx, isSameCrew ? { ...draft, photographerId: undefined } : draft);

    const priced = await reprice(tx, job, draft);
    // A duration that was set by hand stands for as long as the services take the same time.
    const isRetimed = priced && priced.durationMin !== durationOf(job.lines);
    const minutes =
      durationMin ?? (isRetimed ? priced.durationMin : minutesBetween(job.startAt, job.endAt));
    const isElsewhere = (draft.address ?? job.address) !== job.address;
    const changes = {
      ...fields,
      ...(isElsewhere && draft.lat === undefined && NO_PIN),
      ...(priced && { lines: priced.lines, quoteTotal: priced.total }),
      endAt: addMinutes(draft.startAt ?? job.startAt, minutes),
    };
    if (job.stage !== 'cancelled') await checkNoClash(tx, { ...job, ...changes });
    return saveJob(tx, job, changes);
  });
}

export function setPin(ctx: MemberContext, id: string, pin: Point | null) {
  return write(ctx, async (tx) => {
    await jobModel.lock(tx, id);
    return saveJob(tx, await getOwnShoot(tx, id), pin ?? NO_PIN);
  });
}

/** Leaves a photographer's coming shoots unassigned, for when they can no longer do them. */
export async function releaseShoots(tx: CompanyContext, photographerId: string) {
  const shoots = await jobModel.listPendingFor(tx, photographerId, tx.now());
  for (const { id } of shoots) await saveJob(tx, await lockJob(tx, id), { photographerId: null });
  if (!shoots[0]) return;
  await notify(tx, 'owners', {
    kind: 'shoot',
    title: `${plural(shoots.length, 'shoot')} to give out again`,
    body: `${shoots[0].photographerName} no longer shoots for you.`,
    path: '/schedule',
    urgent: true,
  });
}
