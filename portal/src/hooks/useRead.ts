import { problemOf, type Output, type Page, type PortalCall } from '@dormer/domain';
import { skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { call, CLIENT_KEY, type PortalInput } from '../services/api';

/** Reads from the server. A null input waits. */
export const useRead = <N extends PortalCall>(name: N, input: PortalInput<N> | null) =>
  useQuery<Output<N>>({
    queryKey: [name, input],
    queryFn: input ? () => call(name, input) : skipToken,
  });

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

/** Its data is the signed-in client, or null. */
export const useClient = () =>
  useQuery({
    queryKey: CLIENT_KEY,
    staleTime: Infinity,
    queryFn: () =>
      call('getOwnClient', {}).catch((error: unknown) =>
        problemOf(error).code === 'NOT_SIGNED_IN' ? null : Promise.reject(error),
      ),
  });
