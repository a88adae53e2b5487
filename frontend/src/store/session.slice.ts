import type { Output } from '@dormer/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Change } from './outbox.slice';

type Me = Output<'getMe'>;

interface SessionState {
  /** Undefined until it is known, and null when nobody is signed in. */
  me?: Me | null;
}

const initialState: SessionState = {};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** An account comes in, with what it had left on this device. */
    restored: (_, { payload }: PayloadAction<{ me: Me; changes: Change[]; slices?: object }>) => ({
      me: payload.me,
    }),
    identified: (_, { payload }: PayloadAction<Me>) => ({ me: payload }),
    signedIn: () => initialState,
    signedOut: () => ({ me: null }),
  },
});

export const { restored, identified, signedIn, signedOut } = sessionSlice.actions;
