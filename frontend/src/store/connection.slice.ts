import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { online: true, slowCalls: 0 },
  reducers: {
    reachedServer(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
    slowCallsChanged(state, { payload }: PayloadAction<1 | -1>) {
      state.slowCalls += payload;
    },
  },
});

export const { reachedServer, slowCallsChanged } = connectionSlice.actions;
