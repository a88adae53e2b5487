import type { Readable } from 'node:stream';
import type { CallName, Contracts, fileOutput, Output, Parsed } from '@dormer/domain';
import type { Request, Response } from 'express';
import type { ByteRange } from '../adapters/storage.adapter';
import type {
  AccountContext,
  ClientContext,
  CompanyContext,
  Context,
  MemberContext,
  VisitorContext,
} from '../context';

export interface FileReply {
  contentType: string;
  /** The name to save it under. Without one, the browser shows it. */
  downloadAs?: string;
  bytes?: number;
  /** Whether `open` can start part way through. It needs `bytes`. */
  ranges?: boolean;
  /** Changes whenever the content does, so that a browser can keep its copy after asking. */
  version?: string;
  open(range?: ByteRange): Readable | Promise<Readable>;
}

interface ContextByAccess {
  anyone: Context;
  account: AccountContext;
  link: CompanyContext;
  visitor: VisitorContext;
  client: ClientContext;
}

type ContextOf<A> = A extends keyof ContextByAccess ? ContextByAccess[A] : MemberContext;
type Reply<N extends CallName> = Contracts[N]['output'] extends typeof fileOutput
  ? FileReply
  : Output<N>;

/** By the time it runs, the caller is known and allowed, and the input is valid. */
export type Controller<N extends CallName> = (
  ctx: ContextOf<Contracts[N]['access']>,
  input: Parsed<N>,
  http: { req: Request; res: Response },
) => Reply<N> | Promise<Reply<N>>;
