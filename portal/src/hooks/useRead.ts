import type { Output, Page, PortalCall } from '@dormer/domain';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { call } from '../services/api';
import type { PortalInput } from '../services/transport';

export const useRead = <N extends PortalCall>(name: N, input: PortalInput<N>) =>
  useQuery<Output<N>>({ queryKey: [name, input], queryFn: () => call(name, input) });

type ItemOf<N extends PortalCall> = Output<N> extends Page<infer Item> ? Item : never;

/** `useRead` for a list that comes a page at a time. */
export const usePages = <N extends PortalCall>(name: N, input: PortalInput<N>) =>
  useInfiniteQuery({
    queryKey: [name, input, 'pages'],
    queryFn: ({ pageParam }) =>
      call(name, { ...input, cursor: pageParam }) as Promise<Page<ItemOf<N>>>,
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
