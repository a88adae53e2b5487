import { callServer } from './callServer';
import type { Thunk } from './store';

/** Hands a notification to the device's push channel, if it has one. A failure leaves it to the inbox. */
export const showOnDevice =
  (id: string): Thunk =>
  (dispatch, _, { push }) => {
    if (!push) return;
    void dispatch(callServer('getNotification', { id }))
      .then(({ memberId, title, body, path }) => push.send(memberId, title, body, path))
      .catch(() => undefined);
  };
