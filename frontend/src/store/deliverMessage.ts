import { outdate, subjectOf } from './cache';
import { callServer } from './callServer';
import { patchMessage } from './patches';
import type { Thunk } from './store';
import { messageFailed, messageSettled } from './unsentMessages.slice';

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
    } catch {
      dispatch(messageFailed(draftId));
    }
  };
