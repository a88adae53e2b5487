import type { CompanyEvent } from '@dormer/domain';
import type { Realtime, RealtimeListener } from '@dormer/frontend/src/services/realtime';

/** The realtime channel in one process, for screen tests. */
export function createLocalRealtime() {
  const listeners = new Set<RealtimeListener>();
  const realtime: Realtime = {
    join(listener) {
      listeners.add(listener);
      listener.onJoined();
      return () => listeners.delete(listener);
    },
    wake: () => listeners.forEach((listener) => listener.onJoined()),
  };
  return {
    ...realtime,
    emit: (event: CompanyEvent) => listeners.forEach((listener) => listener.onEvent(event)),
  };
}
