import {
  problemOf,
  teamTable,
  type Contract,
  type Input,
  type Page,
  type Problem,
  type TeamCall,
} from '@dormer/domain';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { callServer, type Dispatch } from './callServer';

export interface Call {
  name: TeamCall;
  input: object;
}

const baseQuery: BaseQueryFn<Call, unknown, Problem> = ({ name, input }, { dispatch }) =>
  (dispatch as Dispatch)(callServer(name, input as Input<TeamCall>)).then(
    (data) => ({ data }),
    (error: unknown) => ({ error: problemOf(error) }),
  );

const ANY_JOB = 'any';
const tag = (...parts: string[]) => ({ type: 'topic' as const, id: parts.join(':') });
const EVERYTHING = tag('everything');

/** What a call's contract says it is about. Under /jobs/:id, that is one job only. */
export function subjectOf({ name, input }: Call) {
  const { topics = [], path }: Contract = teamTable[name];
  return { topics, jobId: path.startsWith('/jobs/:id') ? (input as { id: string }).id : undefined };
}

function providesTags(_data: unknown, _error: unknown, call: Call) {
  const { topics, jobId = ANY_JOB } = subjectOf(call);
  return [EVERYTHING, ...topics.flatMap((topic) => [tag(topic), tag(topic, jobId)])];
}

/** Everything read from the server. Two endpoints serve the whole contract table. */
export const cache = createApi({
  reducerPath: 'cache',
  baseQuery,
  tagTypes: ['topic'],
  keepUnusedDataFor: 300,
  // By default one slow read would hold back every other's refetch.
  invalidationBehavior: 'immediately',
  endpoints: (build) => ({
    read: build.query<unknown, Call>({ query: (call) => call, providesTags }),
    pages: build.infiniteQuery<Page<unknown>, Call, string | null>({
      query: ({ queryArg: { name, input }, pageParam }) => ({
        name,
        input: { ...input, ...(pageParam && { cursor: pageParam }) },
      }),
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      providesTags,
    }),
  }),
});

/** Refetches what shows these topics, sparing other jobs' screens when one job is named. */
export const outdate = ({ topics, jobId }: ReturnType<typeof subjectOf>) =>
  cache.util.invalidateTags(
    topics.flatMap((topic) => (jobId ? [tag(topic, jobId), tag(topic, ANY_JOB)] : tag(topic))),
  );

export const outdateAll = () => cache.util.invalidateTags([EVERYTHING]);
