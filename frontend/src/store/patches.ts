import type { EventData, Job, Output, TeamCall, TeamMessage, VoiceNote } from '@dormer/domain';
import { shallowEqual } from 'react-redux';
import { withMoves } from '../utils/board';
import { inOrder } from '../utils/inOrder';
import { cache } from './cache';
import type { State, Thunk } from './store';

// These show a change wherever it is cached, without waiting for the refetch that follows.

/** Every read that has an answer in the cache. */
export const cachedReads = (state: State) =>
  cache.util
    .selectCachedArgsForQuery(state, 'read')
    .map((arg) => ({ arg, value: cache.endpoints.read.select(arg)(state).data }))
    .filter(({ value }) => value !== undefined);

const patchEvery =
  <N extends TeamCall>(name: N, patch: (data: Output<N>, input: object) => Output<N>): Thunk =>
  (dispatch, getState) => {
    const entries = cachedReads(getState()).flatMap(({ arg, value: before }) => {
      const value = arg.name === name ? patch(before as Output<N>, arg.input) : before;
      return value === before ? [] : { endpointName: 'read' as const, arg, value };
    });
    // A read that set out before the change would otherwise undo it on arrival.
    const options = { ignoreEarlierFetches: true, keepRequestState: true };
    dispatch(cache.util.upsertQueryEntries(entries, options));
  };

const patchPagedJobs =
  (patch: (job: Job) => Job): Thunk =>
  (dispatch, getState) => {
    for (const call of cache.util.selectCachedArgsForQuery(getState(), 'pages')) {
      const { data } = cache.endpoints.pages.select(call)(getState());
      if (call.name !== 'listJobs' || !data) continue;
      const pages = data.pages.map((page) => ({
        ...page,
        items: (page.items as Job[]).map(patch),
      }));
      dispatch(cache.util.updateQueryData('pages', call, () => ({ ...data, pages })));
    }
  };

export const patchStage =
  ({ jobId, stage, updatedAt }: EventData['job.stage_changed']): Thunk =>
  (dispatch) => {
    const moved = <J extends Job>(job: J) =>
      job.id === jobId && job.updatedAt < updatedAt ? { ...job, stage, updatedAt } : job;
    dispatch(patchEvery('getJob', moved));
    dispatch(patchPagedJobs(moved));
    dispatch(
      patchEvery('getPipeline', (pipeline) => {
        const columns = withMoves(pipeline.columns, moved);
        return shallowEqual(columns, pipeline.columns) ? pipeline : { columns };
      }),
    );
  };

export const patchVoiceNote = (note: VoiceNote) =>
  patchEvery('getJob', (job) =>
    job.id === note.jobId && job.voiceNotes.every(({ id }) => id !== note.id)
      ? { ...job, voiceNotes: [...job.voiceNotes, note] }
      : job,
  );

export const patchGalleryOrder = (jobId: string, order: string[]) =>
  patchEvery('getJob', (job) =>
    job.id === jobId ? { ...job, files: inOrder(job.files, order) } : job,
  );

export const patchMessage = (message: TeamMessage) =>
  patchEvery('listMessages', (page, input) => {
    const isItsThread = 'threadId' in input && input.threadId === message.threadId;
    const isNext = (page.items[0]?.number ?? 0) + 1 === message.number;
    return isItsThread && isNext ? { ...page, items: [message, ...page.items] } : page;
  });
