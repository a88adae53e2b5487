import { problemOf } from '@dormer/domain';
import type { ApiClient } from '../services/apiClient';
import type { LocalFile } from '../services/files/localFile';
import { releaseFile } from '../services/files/readFile';
import { mustStartOver, uploadFile } from '../services/files/uploadFile';
import { newId } from '../services/newId';
import { outdate } from './cache';
import { callServer } from './callServer';
import type { Thunk } from './store';
import {
  goesTo,
  isPaused,
  uploadsAdded,
  uploadsChanged,
  uploadsRemoved,
  type QueuedUpload,
  type UploadTarget,
} from './uploads.slice';

const AT_ONCE = 3;

// What cannot be saved with the queue, by upload.
const blobs = new Map<string, Blob | undefined>();
const running = new Map<string, AbortController>();

const idsOf = (uploads: QueuedUpload[]) => uploads.map(({ id }) => id);

function letGo({ id, file }: QueuedUpload) {
  blobs.delete(id);
  releaseFile(file);
}

type Step = (upload: QueuedUpload, signal: AbortSignal) => Thunk<Promise<void>>;

const send: Step =
  ({ id, file, uploadId }, signal) =>
  async (dispatch, getState, { api }) => {
    function onProgress(progress: Partial<QueuedUpload>) {
      // Signing out empties the queue.
      if (!getState().uploads.some((upload) => upload.id === id)) running.get(id)?.abort();
      dispatch(uploadsChanged({ ids: [id], ...progress }));
    }
    const local = { ...file, blob: blobs.get(id) };
    const call: ApiClient['call'] = (...request) => dispatch(callServer(...request));
    const fileKey = await uploadFile({ ...api, call }, local, { uploadId, signal, onProgress });
    dispatch(uploadsChanged({ ids: [id], fileKey }));
  };

const attach: Step = (upload) => async (dispatch) => {
  const { id, fileKey = '' } = upload;
  const { call, jobId, editTaskId } = upload.target;
  await dispatch(callServer(call, { id: jobId, fileKey, editTaskId }, { idempotencyKey: id }));
  dispatch(uploadsRemoved([id]));
  letGo(upload);
  dispatch(outdate({ topics: ['file'], jobId }));
};

const run =
  (step: Step, upload: QueuedUpload): Thunk<Promise<void>> =>
  async (dispatch) => {
    if (running.has(upload.id)) return;
    const stopper = new AbortController();
    running.set(upload.id, stopper);
    await dispatch(step(upload, stopper.signal)).catch((error: unknown) => {
      const problem = problemOf(error);
      const lost = mustStartOver(problem) && { uploadId: undefined, offset: 0 };
      dispatch(uploadsChanged({ ids: [upload.id], problem, ...lost }));
    });
    running.delete(upload.id);
    dispatch(advanceUploads());
  };

/** Starts whatever can start. Files go up side by side, but join their job in the order chosen. */
const advanceUploads = (): Thunk => (dispatch, getState) => {
  const { uploads } = getState();
  if (uploads.some(isPaused)) return;

  const jobsWaiting = new Set<string>();
  let sending = 0;
  for (const upload of uploads.filter(({ problem }) => !problem)) {
    const { jobId } = upload.target;
    if (upload.fileKey && !jobsWaiting.has(jobId)) void dispatch(run(attach, upload));
    if (!upload.fileKey && sending++ < AT_ONCE) void dispatch(run(send, upload));
    jobsWaiting.add(jobId);
  }
};

export const retryUploads =
  (uploads: QueuedUpload[], changes?: Partial<QueuedUpload>): Thunk =>
  (dispatch) => {
    dispatch(
      uploadsChanged({ ...changes, ids: idsOf(uploads), problem: undefined, fileKey: undefined }),
    );
    dispatch(advanceUploads());
  };

export const unpauseUploads = (): Thunk => (dispatch, getState) =>
  dispatch(retryUploads(getState().uploads.filter(isPaused)));

// An uncompressed picture that is exported again has the same name and size, with other bytes.
const isSameFile = (a: LocalFile, b: LocalFile) =>
  !!a.modifiedAt && a.modifiedAt === b.modifiedAt && a.name === b.name && a.bytes === b.bytes;

/** Continues the uploads of files that are chosen again. Gives back the files that had none. */
export const resumeUploads =
  (files: LocalFile[], target?: UploadTarget): Thunk<LocalFile[]> =>
  (dispatch, getState) =>
    files.filter(({ blob, ...file }) => {
      const earlier = getState().uploads.filter(
        (upload) => isSameFile(upload.file, file) && (!target || goesTo(upload, target)),
      );
      for (const { id } of earlier) blobs.set(id, blob);
      if (earlier.length > 0) dispatch(retryUploads(earlier, { file }));
      return earlier.length === 0;
    });

export const queueUploads =
  (files: LocalFile[], target: UploadTarget): Thunk =>
  (dispatch) => {
    const fresh = dispatch(resumeUploads(files, target)).map(({ blob, ...file }) => {
      const id = newId();
      blobs.set(id, blob);
      return { id, target, file, offset: 0 };
    });
    dispatch(uploadsAdded(fresh));
    dispatch(advanceUploads());
  };

export const cancelUploads =
  (uploads: QueuedUpload[]): Thunk =>
  (dispatch, _, { api }) => {
    dispatch(uploadsRemoved(idsOf(uploads)));
    for (const upload of uploads) {
      const { id, uploadId } = upload;
      running.get(id)?.abort();
      letGo(upload);
      // If this does not arrive, the server clears the upload away in time.
      if (uploadId) api.call('cancelUpload', { id: uploadId }).catch(() => undefined);
    }
    dispatch(advanceUploads());
  };
