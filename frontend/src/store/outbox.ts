import { Refusal, type Job, type Stage } from '@dormer/domain';
import { newId } from '../services/newId';
import { recordings } from '../services/recordings';
import { amendOutbox } from './amendOutbox';
import { awaitsPlan, type Change } from './outbox.slice';
import { replay } from './replay';
import type { State, Thunk } from './store';

const nextInQueue = ({ outbox }: State, accountId: string, job: Job) => ({
  accountId,
  jobId: job.id,
  address: job.address,
  madeAt: Math.max(Date.now(), (outbox.changes.at(-1)?.madeAt ?? 0) + 1),
});

/** Queues changes, or queues refused ones again, and sends what it can. */
export const send =
  (...changes: Change[]): Thunk<Promise<void>> =>
  async (dispatch) => {
    await dispatch(amendOutbox({ keep: changes.map(({ refusal: _, ...change }) => change) }));
    void dispatch(replay());
  };

/** For when the network, or the company's plan, may be back. */
export const resumeOutbox = (): Thunk<Promise<void>> => (dispatch, getState) => {
  const { outbox, session } = getState();
  const hasPlan = session.me?.company?.plan !== 'expired';
  return dispatch(send(...(hasPlan ? outbox.changes.filter(awaitsPlan) : [])));
};

export const queueMove =
  (accountId: string, job: Job, to: Stage): Thunk<Promise<void>> =>
  (dispatch, getState) => {
    // A menu or a drag that began while the last move was still waiting holds the older version.
    const last = getState().outbox.moved[job.id];
    const { updatedAt } = last?.stage === job.stage && last.updatedAt > job.updatedAt ? last : job;
    const place = nextInQueue(getState(), accountId, job);
    return dispatch(send({ ...place, key: newId(), kind: 'move', to, updatedAt }));
  };

export const queueNote =
  (accountId: string, job: Job, uri: string | null, seconds: number): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const key = newId();
    if (!uri || !(await recordings.keep(key, uri)))
      throw new Refusal('NO_SOUND', 'The recording failed: no sound was saved. Please try again.');
    const place = nextInQueue(getState(), accountId, job);
    await dispatch(send({ ...place, key, kind: 'note', seconds }));
  };
