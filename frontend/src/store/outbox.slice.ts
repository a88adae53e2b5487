import type { Stage } from '@dormer/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface WaitingMove {
  key: string;
  jobId: string;
  to: Stage;
}

/** Changes that show at once, and that the server has not confirmed yet. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [] as WaitingMove[],
  reducers: {
    queued: (state, { payload }: PayloadAction<WaitingMove>) => [...state, payload],
    settled: (state, { payload }: PayloadAction<string>) =>
      state.filter(({ key }) => key !== payload),
  },
});

export const { queued, settled } = outboxSlice.actions;
