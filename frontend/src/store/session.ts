import { cache } from './cache';
import { callServer } from './callServer';
import { identified, signedOut } from './session.slice';
import type { Thunk } from './store';

/** Asks who is signed in. With no answer, what was known stands. */
export const identify = (): Thunk<Promise<boolean>> => async (dispatch, getState) => {
  const me = await dispatch(callServer('getMe', {})).catch(() => undefined);
  if (!me) return false;

  const before = getState().session.me;
  const seesTheSame =
    before?.member?.id === me.member?.id && before?.member?.role === me.member?.role;
  if (!seesTheSame) dispatch(cache.util.resetApiState());
  if (JSON.stringify(before) !== JSON.stringify(me)) dispatch(identified(me));
  return true;
};

export const signOut =
  (): Thunk<Promise<void>> =>
  async (dispatch, _, { api }) => {
    await api.signOut();
    dispatch(signedOut());
    dispatch(cache.util.resetApiState());
  };
