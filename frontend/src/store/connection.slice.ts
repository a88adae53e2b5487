import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    online: true,
    /** What is shown may be old, even if a call has got through since. */
    isBehind: false,
    slowCalls: 0,
  },
  reducers: {
    reachedServer(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
      state.isBehind ||= !payload;
    },
    fellBehind(state) {
      state.isBehind = true;
    },
    caughtUp(state) {
      state.isBehind = false;
    },
    slowCallsChanged(state, { payload }: PayloadAction<1 | -1>) {
      state.slowCalls += payload;
    },
  },
});

export const { reachedServer, fellBehind, caughtUp, slowCallsChanged } = connectionSlice.actions;
