import { problemOf, teamTable, type Input, type Output, type TeamCall } from '@dormer/domain';
import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { CallOptions } from '../services/apiClient';
import type { Services } from '../services/services';
import { reachedServer, slowCallsChanged } from './connection.slice';
import { signedOut } from './session.slice';

const SLOW_MS = 700;

// Not the store's own type, which is inferred from the cache that calls this.
export type Dispatch = ThunkDispatch<unknown, Services, UnknownAction>;

/** Makes a call, and notes what its fate says about the connection and the session. */
export const callServer =
  <N extends TeamCall>(name: N, input: Input<N>, options?: CallOptions) =>
  async (dispatch: Dispatch, _: unknown, { api }: Services): Promise<Output<N>> => {
    let wasSlow = false;
    const timer = setTimeout(() => {
      wasSlow = true;
      dispatch(slowCallsChanged(1));
    }, SLOW_MS);

    try {
      const output = await api.call(name, input, options);
      dispatch(reachedServer(true));
      return output;
    } catch (error) {
      const { code } = problemOf(error);
      if (!options?.signal?.aborted) dispatch(reachedServer(code !== 'UNREACHABLE'));
      if (code === 'NOT_SIGNED_IN' && teamTable[name].access !== 'anyone') dispatch(signedOut());
      throw error;
    } finally {
      clearTimeout(timer);
      if (wasSlow) dispatch(slowCallsChanged(-1));
    }
  };
