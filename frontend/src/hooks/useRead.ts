import type { Input, Output, Page, Problem, TeamCall } from '@dormer/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { cache } from '../store/cache';

export interface Reading<T> {
  data?: T;
  error?: Problem;
  isFetching: boolean;
  refetch(): unknown;
}

interface ReadOptions {
  /** Go on showing the last input's data while a new input loads, as a search should. */
  keepPrevious?: boolean;
}

function readingOf<T>(
  query: {
    data?: unknown;
    currentData?: unknown;
    error?: unknown;
    isFetching: boolean;
    refetch(): unknown;
  },
  { keepPrevious }: ReadOptions,
): Reading<T> {
  const { data, currentData, error, isFetching, refetch } = query;
  return {
    data: (keepPrevious && isFetching ? data : currentData) as T,
    error: error as Problem,
    isFetching,
    refetch,
  };
}

/** Reads from the server, and stays fresh by the contract's topics. A null input waits. */
export function useRead<N extends TeamCall>(
  name: N,
  input: Input<N> | null,
  options: ReadOptions = {},
) {
  return readingOf<Output<N>>(cache.useReadQuery(input ? { name, input } : skipToken), options);
}

type ListCall = { [N in TeamCall]: Output<N> extends Page<unknown> ? N : never }[TeamCall];
type ItemOf<N extends ListCall> = Output<N> extends Page<infer Item> ? Item : never;

export interface PagedReading<T> extends Reading<T[]> {
  hasMore: boolean;
  loadMore(): void;
}

/** `useRead` for a list that comes a page at a time. */
export function usePages<N extends ListCall>(
  name: N,
  input: Input<N> | null,
  options: ReadOptions = {},
): PagedReading<ItemOf<N>> {
  const query = cache.usePagesInfiniteQuery(input ? { name, input } : skipToken);
  const { data, ...reading } = readingOf<{ pages: Page<ItemOf<N>>[] }>(query, options);
  return {
    ...reading,
    data: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
    hasMore: query.hasNextPage,
    loadMore() {
      if (query.hasNextPage) void query.fetchNextPage();
      else if (query.isError) void query.refetch();
    },
  };
}
