import { isTransient, JOB_CHANGED, plural, problemOf, Refusal, type Problem } from '@dormer/domain';
import type { ApiClient } from '../services/apiClient';
import { mustStartOver, uploadFile } from '../services/files/uploadFile';
import { recordings } from '../services/recordings';
import { amendOutbox } from './amendOutbox';
import { outdate } from './cache';
import { callServer } from './callServer';
import { deviceStorage } from './deviceStorage';
import {
  isRefused,
  isSendable,
  moveConfirmed,
  sendingBegan,
  sendingEnded,
  waitingMovesOf,
  type Change,
  type QueuedMove,
  type QueuedNote,
} from './outbox.slice';
import { patchStage, patchVoiceNote } from './patches';
import { saveSnapshot } from './snapshot';
import type { Thunk } from './store';
import { toast } from './toast.slice';

type Step = Thunk<Promise<void>>;

const movesAfter = (move: QueuedMove, changes: Change[]) =>
  waitingMovesOf(changes, move.jobId).filter(
    ({ key, accountId }) => key !== move.key && accountId === move.accountId,
  );

const sendMove =
  (move: QueuedMove): Step =>
  async (dispatch, getState) => {
    const { jobId, to, key } = move;
    const { updatedAt } = await dispatch(
      callServer('moveJob', { id: jobId, to, updatedAt: move.updatedAt }, { idempotencyKey: key }),
    );
    const moved = { jobId, stage: to, updatedAt };
    dispatch(patchStage(moved));
    dispatch(moveConfirmed(moved));
    await dispatch(saveSnapshot());
    const keep = movesAfter(move, getState().outbox.changes).map((next) => ({
      ...next,
      updatedAt,
    }));
    const overtaken = getState().outbox.changes.filter(
      (each) => each.kind === 'move' && each.jobId === jobId && isRefused(each),
    );
    await dispatch(amendOutbox({ keep, drop: [...overtaken, move] }));
  };

const sendNote =
  (note: QueuedNote): Step =>
  async (dispatch, getState, { api }) => {
    const file = await recordings.find(note.key).catch(() => undefined);
    if (!file) {
      const wasSentByAnotherTab = !(await deviceStorage.hasChange(note));
      if (wasSentByAnotherTab) return dispatch(amendOutbox({ drop: [note] }));
      throw new Refusal('FILE_UNREADABLE', 'The recording could not be read from this device.');
    }

    // This takes several calls. Between them it can be discarded, or its account can sign out.
    const isQueued = () => getState().outbox.changes.some(({ key }) => key === note.key);
    const call: ApiClient['call'] = (name, input, options) =>
      isQueued()
        ? dispatch(callServer(name, input, options))
        : Promise.reject(new Refusal('CANCELLED', 'The voice note is no longer waiting.'));

    const fileKey = await uploadFile({ ...api, call }, file, {
      uploadId: note.uploadId,
      onProgress({ uploadId }) {
        if (isQueued()) void dispatch(amendOutbox({ keep: [{ ...note, uploadId }] }));
      },
    });
    const { jobId: id, seconds, madeAt, key } = note;
    const draft = { id, fileKey, seconds, recordedAt: new Date(madeAt).toISOString() };
    dispatch(patchVoiceNote(await call('addVoiceNote', draft, { idempotencyKey: key })));
    await dispatch(saveSnapshot());
    await dispatch(amendOutbox({ drop: [note] }));
  };

/** A refused recording is kept. So is a move that had waited, since nobody may be watching. */
const setAside =
  (change: Change, problem: Problem): Step =>
  (dispatch, getState) => {
    const { changes, failures } = getState().outbox;
    const isConflict = change.kind === 'move' && problem.code === JOB_CHANGED.code;
    const later = isConflict ? movesAfter(change, changes) : [];
    const message =
      later.length > 0
        ? `${problem.message}. ${plural(later.length, 'later move was', 'later moves were')} dropped too.`
        : problem.message;

    const lost = mustStartOver(problem) && { uploadId: undefined };
    const refused = { ...change, ...lost, refusal: { ...problem, message } };
    dispatch(toast(change.kind === 'note' ? `Voice note not sent. ${message}` : message));
    return dispatch(
      change.kind === 'note' || failures > 0
        ? amendOutbox({ keep: [refused], drop: later })
        : amendOutbox({ drop: [...later, change] }),
    );
  };

/** Sends the queue in order, until it is clear or a change has to be tried again later. */
export const replay = (): Step => async (dispatch, getState) => {
  const sendable = () => getState().outbox.changes.filter(isSendable);
  if (getState().outbox.isSending) return;

  dispatch(sendingBegan());
  for (let [change] = sendable(); change; [change] = sendable()) {
    const { kind, jobId, key } = change;
    try {
      await dispatch(change.kind === 'move' ? sendMove(change) : sendNote(change));
    } catch (error) {
      const problem = problemOf(error);
      const stillQueued = sendable().find((each) => each.key === key);
      if (!stillQueued || isTransient(problem)) break;
      await dispatch(setAside(stillQueued, problem));
    }
    dispatch(outdate({ topics: [kind === 'move' ? 'job' : 'voice_note'], jobId }));
  }
  dispatch(sendingEnded());
};
