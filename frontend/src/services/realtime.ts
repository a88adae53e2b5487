import type { CompanyEvent } from '@dormer/domain';

export interface RealtimeListener {
  onEvent(event: CompanyEvent): void;
  /** Called on every join, because anything may have happened before it. */
  onJoined(): void;
}

export interface Realtime {
  /** Joins the company's channel, and stays joined until the returned function is called. */
  join(listener: RealtimeListener): () => void;
  /** Stops waiting out a back-off, because the network may be back. */
  wake(): void;
}
