import { isTransient, problemOf } from '@dormer/domain';
import { outdate, subjectOf } from './cache';
import { callServer } from './callServer';
import { patchMessage } from './patches';
import type { Thunk } from './store';
import { toast } from './toast.slice';
import { messageFailed, messageSettled, messageWritten } from './unsentMessages.slice';

/** Sends an unsent message, unless it has gone while it waited its turn. */
export const deliverMessage =
  (draftId: string): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const input = getState().unsentMessages.written.find((each) => each.draftId === draftId);
    if (!input) return;
    try {
      const message = await dispatch(callServer('sendMessage', input, { idempotencyKey: draftId }));
      dispatch(patchMessage(message));
      dispatch(messageSettled(draftId));
      dispatch(outdate(subjectOf({ name: 'sendMessage', input })));
    } catch (error) {
      const problem = problemOf(error);
      const wasRefused = !isTransient(problem);
      dispatch(messageFailed({ draftId, wasRefused }));
      if (wasRefused) dispatch(toast(`Message not sent. ${problem.message}`));
      else dispatch(toast('Your message will go once you are connected.'));
    }
  };

/** Sends again, in order, what failed for want of a connection. */
export const resumeMessages = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  const { written } = getState().unsentMessages;
  const waiting = written.filter(({ hasFailed, wasRefused }) => hasFailed && !wasRefused);
  for (const message of waiting) dispatch(messageWritten({ ...message, hasFailed: false }));
  for (const { draftId } of waiting) await dispatch(deliverMessage(draftId));
};
