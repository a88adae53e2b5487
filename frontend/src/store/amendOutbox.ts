import { deviceStorage } from './deviceStorage';
import { amended, type Amendment, type Change } from './outbox.slice';
import type { Thunk } from './store';
import { toast } from './toast.slice';

/** Changes the queue on screen at once, and then on the device. */
export const amendOutbox =
  ({ keep, drop }: Amendment): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const isOwn = ({ accountId }: Change) => accountId === getState().session.me?.account.id;
    dispatch(amended({ keep: keep?.filter(isOwn), drop }));
    await deviceStorage.amendChanges({ keep, drop }).catch(() => {
      dispatch(toast('This device is out of space. Keep Dormer open until your changes are sent.'));
    });
  };
