import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services/services';
import { cache } from './cache';
import { connectionSlice } from './connection.slice';
import { outboxSlice } from './outbox.slice';
import { sessionSlice } from './session.slice';
import { toastSlice } from './toast.slice';
import { uploadsSlice } from './uploads.slice';

const reducer = combineSlices(
  cache,
  connectionSlice,
  outboxSlice,
  sessionSlice,
  toastSlice,
  uploadsSlice,
);

export const createStore = (services: Services) =>
  configureStore({
    reducer,
    middleware: (defaults) =>
      // The two checks walk the whole cache on every action.
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(cache.middleware),
  });

export type State = ReturnType<typeof reducer>;
export type Store = ReturnType<typeof createStore>;
export type Thunk<T = void> = ThunkAction<T, State, Services, UnknownAction>;
