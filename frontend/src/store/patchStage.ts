import type { EventData, Job, Output } from '@dormer/domain';
import { withMoves } from '../utils/board';
import { cache } from './cache';
import type { Thunk } from './store';

/** Puts a job in its new stage wherever it is cached, without waiting for a refetch. */
export const patchStage =
  ({ jobId, stage, updatedAt }: EventData['job.stage_changed']): Thunk =>
  (dispatch, getState) => {
    const moved = <J extends Job>(job: J) =>
      job.id === jobId && job.updatedAt < updatedAt ? { ...job, stage, updatedAt } : job;

    for (const call of cache.util.selectCachedArgsForQuery(getState(), 'read')) {
      const { data } = cache.endpoints.read.select(call)(getState());
      const replace = (patched: unknown) =>
        dispatch(cache.util.updateQueryData('read', call, () => patched));
      if (data && call.name === 'getJob') replace(moved(data as Output<'getJob'>));
      if (data && call.name === 'getPipeline')
        replace({ columns: withMoves((data as Output<'getPipeline'>).columns, moved) });
    }
  };
