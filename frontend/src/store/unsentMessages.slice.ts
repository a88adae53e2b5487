import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { restored } from './session.slice';

export interface UnsentMessage {
  /** Also its idempotency key, so that Retry cannot send it twice. */
  draftId: string;
  threadId: string;
  body: string;
  hasFailed?: boolean;
  /** The server would not take it, so it is not sent again unasked. */
  wasRefused?: boolean;
}

interface UnsentState {
  /** What stands in each thread's composer. */
  typed: Record<string, string>;
  /** Sent from here, and not confirmed by the server. */
  written: UnsentMessage[];
}

const initialState: UnsentState = { typed: {}, written: [] };

const without = ({ written }: UnsentState, id: string) =>
  written.filter(({ draftId }) => draftId !== id);

export const unsentMessagesSlice = createSlice({
  name: 'unsentMessages',
  initialState,
  reducers: {
    messageTyped({ typed }, { payload }: PayloadAction<{ threadId: string; text: string }>) {
      if (payload.text) typed[payload.threadId] = payload.text;
      else delete typed[payload.threadId];
    },
    messageWritten(state, { payload }: PayloadAction<UnsentMessage>) {
      state.written = [...without(state, payload.draftId), payload];
    },
    messageFailed(
      { written },
      { payload }: PayloadAction<{ draftId: string; wasRefused: boolean }>,
    ) {
      const message = written.find(({ draftId }) => draftId === payload.draftId);
      if (message) Object.assign(message, payload, { hasFailed: true });
    },
    messageSettled(state, { payload }: PayloadAction<string>) {
      state.written = without(state, payload);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(restored, ({ written }) => {
      for (const each of written) each.hasFailed = true;
    }),
});

export const { messageTyped, messageWritten, messageFailed, messageSettled } =
  unsentMessagesSlice.actions;
