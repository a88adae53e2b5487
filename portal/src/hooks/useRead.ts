import type { Output, Page, PortalCall } from '@dormer/domain';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { call } from '../services/api';
import type { PortalInput } from '../services/transport';

const WATCH_MS = 10_000;

/** While `isAwaited` holds and the tab is in view, it keeps reading, since the portal has no socket. */
export const useRead = <N extends PortalCall>(
  name: N,
  input: PortalInput<N>,
  isAwaited?: (data: Output<N>) => boolean,
) =>
  useQuery<Output<N>>({
    queryKey: [name, input],
    queryFn: () => call(name, input),
    refetchInterval: ({ state: { data } }) => (data && isAwaited?.(data) ? WATCH_MS : false),
  });

type ItemOf<N extends PortalCall> = Output<N> extends Page<infer Item> ? Item : never;

/** `useRead` for a list that comes a page at a time. */
export const usePages = <N extends PortalCall>(
  name: N,
  input: PortalInput<N>,
  isAwaited?: (item: ItemOf<N>) => boolean,
) =>
  useInfiniteQuery({
    queryKey: [name, input, 'pages'],
    queryFn: ({ pageParam }) =>
      call(name, { ...input, cursor: pageParam }) as Promise<Page<ItemOf<N>>>,
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    refetchInterval: ({ state: { data } }) =>
      isAwaited && data?.pages.some(({ items }) => items.some(isAwaited)) ? WATCH_MS : false,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
