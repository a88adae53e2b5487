import {
  combineSlices,
  configureStore,
  type Middleware,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services/services';
import { cache } from './cache';
import { connectionSlice } from './connection.slice';
import { deviceStorage } from './deviceStorage';
import { outboxSlice } from './outbox.slice';
import { restored, sessionSlice, signedOut } from './session.slice';
import { toastSlice } from './toast.slice';
import { unsentMessagesSlice } from './unsentMessages.slice';
import { uploadsSlice } from './uploads.slice';

const slices = combineSlices(
  cache,
  connectionSlice,
  outboxSlice,
  sessionSlice,
  toastSlice,
  unsentMessagesSlice,
  uploadsSlice,
);

/** When an account comes or goes, every slice starts afresh, but for those named here. */
function reducer(state: State | undefined, action: UnknownAction) {
  const shared = { cache: state?.cache, connection: state?.connection, toast: state?.toast };
  if (restored.match(action)) return slices({ ...action.payload.slices, ...shared }, action);
  return slices(signedOut.match(action) ? shared : state, action);
}

/** However a session ends, what it had read goes with it. */
const forgetOnSignOut: Middleware = (store) => (next) => (action) => {
  const result = next(action);
  if (signedOut.match(action)) {
    store.dispatch(cache.util.resetApiState());
    void deviceStorage.forgetAccount();
  }
  return result;
};

export const createStore = (services: Services) =>
  configureStore({
    reducer,
    middleware: (defaults) =>
      // The two checks walk the whole cache on every action.
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(cache.middleware, forgetOnSignOut),
  });

export type State = ReturnType<typeof slices>;
export type Store = ReturnType<typeof createStore>;
export type Thunk<T = void> = ThunkAction<T, State, Services, UnknownAction>;
