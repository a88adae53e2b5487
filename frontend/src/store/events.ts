import { topicOf, type CompanyEvent } from '@dormer/domain';
import { outdate, outdateAll } from './cache';
import { patchStage } from './patchStage';
import { identify } from './session';
import type { Thunk } from './store';

export const refresh =
  (subject: Parameters<typeof outdate>[0]): Thunk =>
  (dispatch) => {
    if (subject.topics.some((topic) => topic === 'company' || topic === 'member'))
      void dispatch(identify());
    dispatch(outdate(subject));
  };

export const receiveEvent =
  ({ type, data }: CompanyEvent): Thunk =>
  (dispatch) => {
    if (type === 'job.stage_changed') dispatch(patchStage(data));
    dispatch(refresh({ topics: [topicOf(type)], jobId: 'jobId' in data ? data.jobId : undefined }));
  };

/** After a gap in which events may have been missed. */
export const catchUp = (): Thunk => (dispatch) => {
  void dispatch(identify());
  dispatch(outdateAll());
};
