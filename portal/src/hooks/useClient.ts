import { problemOf } from '@dormer/domain';
import { useQuery } from '@tanstack/react-query';
import { call } from '../services/api';
import { CLIENT_KEY } from '../services/session';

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
