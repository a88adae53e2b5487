import {
  createWriteKeys,
  isTransient,
  problemOf,
  type Input,
  type Output,
  type TeamCall,
} from '@dormer/domain';
import { newId } from '../services/newId';
import { subjectOf } from './cache';
import { callServer } from './callServer';
import { refresh } from './events';
import type { Thunk } from './store';

const withWriteKey = createWriteKeys(newId);

/** Makes a write, then refetches what it changed. A refusal often means that the view was stale. */
export const perform =
  <N extends TeamCall>(name: N, input: Input<N>): Thunk<Promise<Output<N>>> =>
  async (dispatch) => {
    const subject = subjectOf({ name, input });
    if (subject.topics.length === 0) return dispatch(callServer(name, input));
    try {
      const output = await withWriteKey([name, input], (idempotencyKey) =>
        dispatch(callServer(name, input, { idempotencyKey })),
      );
      // A task's or an invoice's reply names its job, which spares the other jobs a refetch.
      const { jobId = subject.jobId } = (output ?? {}) as { jobId?: string };
      dispatch(refresh({ ...subject, jobId }));
      return output;
    } catch (error) {
      if (!isTransient(problemOf(error))) dispatch(refresh(subject));
      throw error;
    }
  };
