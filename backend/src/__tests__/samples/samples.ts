import type { CallName } from '@dormer/domain';
import type { Studio } from '../../../../test/support/studio';
import type { TestServer } from '../support/server';

/**
 * For each endpoint, sets up what it needs and gives an input with which it succeeds: for the
 * owner on a team call, for `studio.client` on a portal call. For a `link` call, gives the address.
 */
export type Samples = Partial<Record<CallName, (studio: Studio, server: TestServer) => unknown>>;

export const none = () => ({});
