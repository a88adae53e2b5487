import type { Input, Output, TeamCall } from '@dormer/domain';

export interface CallOptions {
  idempotencyKey?: string;
  signal?: AbortSignal;
}

export type Chunk = Blob | Uint8Array<ArrayBuffer>;

/** Every method rejects with a `Refusal`. */
export interface ApiClient {
  call<N extends TeamCall>(name: N, input: Input<N>, options?: CallOptions): Promise<Output<N>>;
  /** Resolves to the number of bytes that the server now holds. */
  sendChunk(uploadId: string, offset: number, chunk: Chunk, signal: AbortSignal): Promise<number>;
  signIn(email: string, code: string): Promise<void>;
  signOut(): Promise<void>;
}
