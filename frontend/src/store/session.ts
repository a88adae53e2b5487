import type { Output } from '@dormer/domain';
import { Platform } from 'react-native';
import { amendOutbox } from './amendOutbox';
import { cache } from './cache';
import { callServer } from './callServer';
import { fellBehind } from './connection.slice';
import { deviceStorage } from './deviceStorage';
import { identified, restored, signedOut } from './session.slice';
import type { Thunk } from './store';
import { toast } from './toast.slice';
import { adoptUnfinished } from './unfinished';

type Me = Output<'getMe'>;

// One that cannot be read is no reason not to open.
const readSnapshot = () => deviceStorage.readSnapshot().catch(() => undefined);

/** Lets an account in, with its own waiting changes and nobody else's. */
const enter =
  (me: Me): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { id } = me.account;
    const [saved, changes] = await Promise.all([readSnapshot(), deviceStorage.readChanges(id)]);
    const slices = await adoptUnfinished(
      id,
      saved?.me.account.id === id ? saved.slices : undefined,
    );
    if (getState().session.me?.account.id === id) return;
    dispatch(restored({ me, changes, slices }));
    await deviceStorage.noteAccount(id).catch(() => undefined);
  };

/** Asks who is signed in. With no answer, what was known stands. */
export const identify = (): Thunk<Promise<boolean>> => async (dispatch, getState) => {
  const me = await dispatch(callServer('getMe', {})).catch(() => undefined);
  const before = getState().session.me;
  if (!me || before === null) return false;

  const seesTheSame =
    before?.member?.id === me.member?.id && before?.member?.role === me.member?.role;
  if (!seesTheSame) dispatch(cache.util.resetApiState());
  if (before?.account.id !== me.account.id) await dispatch(enter(me));
  else if (JSON.stringify(before) !== JSON.stringify(me)) dispatch(identified(me));

  // The device must not open again into what its user may no longer see.
  if (!me.member || (before && !seesTheSame)) await deviceStorage.forgetSnapshot();
  if (before?.company && !me.member)
    dispatch(toast(`You are no longer a member of ${before.company.name}`));
  return true;
};

const openFromSnapshot = (): Thunk<Promise<boolean>> => async (dispatch, getState) => {
  const saved = await readSnapshot();
  if (!saved?.me.member || getState().session.me !== undefined) return false;
  const entries = saved.reads.map((read) => ({ ...read, endpointName: 'read' as const }));
  dispatch(cache.util.upsertQueryEntries(entries));
  dispatch(fellBehind());
  await dispatch(enter(saved.me));
  return true;
};

/**
 * A phone opens from its snapshot, without waiting on a weak signal. A browser asks first, because
 * another tab may have changed whose cookie it holds.
 */
export const openSession = (): Thunk<Promise<boolean>> => async (dispatch) => {
  const [first, second] =
    Platform.OS === 'web' ? [identify, openFromSnapshot] : [openFromSnapshot, identify];
  return (await dispatch(first())) || dispatch(second());
};

/** Unlike a session that runs out, this also gives up the changes that are still waiting. */
export const signOut =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { api }) => {
    const { changes } = getState().outbox;
    await api.signOut();
    dispatch(signedOut());
    await dispatch(amendOutbox({ drop: changes }));
  };
