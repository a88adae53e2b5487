import type { Problem } from '@dormer/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalFile } from '../services/files/localFile';
import { signedOut } from './session.slice';

export interface UploadTarget {
  call: 'addFinal' | 'addSource';
  jobId: string;
  editTaskId?: string;
}

export interface QueuedUpload {
  id: string;
  target: UploadTarget;
  file: Omit<LocalFile, 'blob'>;
  uploadId?: string;
  /** The bytes that the server has confirmed. */
  offset: number;
  /** It is whole, and waits to be added to its job. */
  fileKey?: string;
  problem?: Problem;
}

/** A target that names no task covers all of its job's. */
export const goesTo = ({ target }: QueuedUpload, { call, jobId, editTaskId }: UploadTarget) =>
  target.call === call &&
  target.jobId === jobId &&
  (!editTaskId || target.editTaskId === editTaskId);

/** It carries on by itself once the server can be reached. */
export const isPaused = ({ problem }: QueuedUpload) => problem?.code === 'UNREACHABLE';
/** It needs the user. */
export const hasFailed = (upload: QueuedUpload) => !!upload.problem && !isPaused(upload);
/** Choosing it again would carry it on. A photo library's files cannot be told apart that way. */
export const needsFile = ({ problem, file }: QueuedUpload) =>
  problem?.code === 'FILE_UNREADABLE' && !!file.modifiedAt;

type Change = { ids: string[] } & Partial<QueuedUpload>;

/** Files on their way to jobs, in the order they were chosen. It is plain data, to be saved. */
export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: [] as QueuedUpload[],
  reducers: {
    uploadsAdded: (state, { payload }: PayloadAction<QueuedUpload[]>) => [...state, ...payload],
    uploadsChanged(state, { payload: { ids, ...changes } }: PayloadAction<Change>) {
      const left = new Set(ids);
      for (const upload of state) {
        if (left.delete(upload.id)) Object.assign(upload, changes);
        if (left.size === 0) break;
      }
    },
    uploadsRemoved(state, { payload }: PayloadAction<string[]>) {
      const gone = new Set(payload);
      return state.filter(({ id }) => !gone.has(id));
    },
  },
  extraReducers: (on) => on.addCase(signedOut, () => []),
});

export const { uploadsAdded, uploadsChanged, uploadsRemoved } = uploadsSlice.actions;
