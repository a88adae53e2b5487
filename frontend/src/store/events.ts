import { topicOf, type CompanyEvent } from '@dormer/domain';
import { outdate, outdateAll } from './cache';
import { caughtUp, fellBehind } from './connection.slice';
import { resumeMessages } from './deliverMessage';
import { resumeOutbox } from './outbox';
import { waitingMovesOf } from './outbox.slice';
import { patchStage } from './patches';
import { identify } from './session';
import { showOnDevice } from './showOnDevice';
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
  (dispatch, getState) => {
    if (type === 'job.stage_changed') {
      dispatch(patchStage(data));
      // Sending a move ends with a refetch, so its echo needs none.
      const { changes, isSending, moved } = getState().outbox;
      const isUnderWay = isSending && waitingMovesOf(changes, data.jobId).length > 0;
      if (isUnderWay || moved[data.jobId]?.updatedAt === data.updatedAt) return;
    }
    if (type === 'notification.created' && data.pushed) dispatch(showOnDevice(data.notificationId));
    dispatch(refresh({ topics: [topicOf(type)], jobId: 'jobId' in data ? data.jobId : undefined }));
  };

/** After a gap in which events may have been missed. It says whether the server answered. */
export const catchUp = (): Thunk<Promise<boolean>> => async (dispatch) => {
  dispatch(fellBehind());
  if (!(await dispatch(identify()))) return false;
  dispatch(caughtUp());
  dispatch(outdateAll());
  void dispatch(resumeMessages());
  await dispatch(resumeOutbox());
  return true;
};

/** Tries the server now, without waiting out any back-off. */
export const reconnect =
  (): Thunk<Promise<boolean>> =>
  (dispatch, _, { realtime }) => {
    realtime.wake();
    return dispatch(catchUp());
  };
