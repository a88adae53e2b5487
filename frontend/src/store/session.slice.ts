import type { Output } from '@dormer/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  /** Undefined until it is known, and null when nobody is signed in. */
  me?: Output<'getMe'> | null;
}

const initialState: SessionState = {};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    identified: (_, { payload }: PayloadAction<Output<'getMe'>>) => ({ me: payload }),
    signedIn: () => initialState,
    signedOut: () => ({ me: null }),
  },
});

export const { identified, signedIn, signedOut } = sessionSlice.actions;
