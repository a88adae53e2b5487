import type { EventData, Problem, Stage } from '@dormer/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { restored } from './session.slice';

interface Queued {
  /** Its idempotency key, and the name of its recording. */
  key: string;
  accountId: string;
  jobId: string;
  address: string;
  /** In milliseconds. It grows along the queue, whatever the device's clock does. */
  madeAt: number;
  /** Why the server would not take it. The queue passes over such a change. */
  refusal?: Problem;
}

export type QueuedMove = Queued & { kind: 'move'; to: Stage; updatedAt: string };
export type QueuedNote = Queued & { kind: 'note'; seconds: number; uploadId?: string };
export type Change = QueuedMove | QueuedNote;

export interface Amendment {
  keep?: Change[];
  drop?: Change[];
}

type Moved = EventData['job.stage_changed'];

interface OutboxState {
  changes: Change[];
  isSending: boolean;
  /** Tries that have failed since the queue was last clear. */
  failures: number;
  /** Where this device's latest move left each job. */
  moved: Record<string, Moved>;
}

const initialState: OutboxState = { changes: [], isSending: false, failures: 0, moved: {} };

const inOrder = (changes: Change[]) => [...changes].sort((a, b) => a.madeAt - b.madeAt);

export const isSendable = (change: Change) => !change.refusal;
export const awaitsPlan = (change: Change) =>
  change.kind === 'note' && change.refusal?.code === 'TRIAL_EXPIRED';
export const isRefused = (change: Change) => !isSendable(change) && !awaitsPlan(change);

export const waitingMovesOf = (changes: Change[], jobId: string) =>
  changes.filter(
    (change): change is QueuedMove =>
      change.kind === 'move' && change.jobId === jobId && isSendable(change),
  );

/** Changes that show at once, and that the server has not confirmed yet. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    amended(state, { payload: { keep = [], drop = [] } }: PayloadAction<Amendment>) {
      const touched = new Set([...keep, ...drop].map(({ key }) => key));
      state.changes = inOrder([...state.changes.filter(({ key }) => !touched.has(key)), ...keep]);
    },
    moveConfirmed(state, { payload }: PayloadAction<Moved>) {
      state.moved[payload.jobId] = payload;
    },
    sendingBegan(state) {
      state.isSending = true;
    },
    sendingEnded(state) {
      state.isSending = false;
      state.failures = state.changes.some(isSendable) ? state.failures + 1 : 0;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(restored, (_, { payload: { changes } }) => ({
      ...initialState,
      changes: inOrder(changes),
      failures: changes.some(isSendable) ? 1 : 0,
    })),
});

export const { amended, moveConfirmed, sendingBegan, sendingEnded } = outboxSlice.actions;
