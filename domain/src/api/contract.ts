import * as z from 'zod';
import type { Role } from '../schemas/member.schema';
import type { Topic } from './events';

/**
 * Who may call:
 * - a list of roles: members of a company
 * - `account`: anyone signed in to the team app, with or without a company
 * - `client`, `visitor`: someone on the portal that `:slug` names, signed in or not
 * - `link`: whoever holds an address that the server signed
 * - `anyone`
 */
type Access = readonly Role[] | 'account' | 'client' | 'visitor' | 'link' | 'anyone';

export const TEAM = ['owner', 'photographer', 'editor'] as const;
export const OWNERS = ['owner'] as const;
export const SHOOTERS = ['owner', 'photographer'] as const;
export const EDITORS = ['owner', 'editor'] as const;

export interface Contract {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  /** The path's parameters and, beside them, the query of a GET or the body of anything else. */
  input: z.ZodObject;
  /** Replies pass through it, so a field that it does not name is never sent. */
  output: z.ZodType;
  /** What a read shows or a write changes. It keeps the front ends' caches fresh. */
  topics?: readonly Topic[];
  /** A write that still works once the trial has ended. */
  afterTrial?: true;
  /** It cannot be one transaction: it waits on something slow, or must count a failure. */
  notAtomic?: true;
  /** For a reply that quotes short-lived data: how long an `Idempotency-Key` may keep it. */
  replyKeptDays?: number;
  /** The body is raw bytes, not JSON. */
  rawBody?: true;
}

export type ContractTable = Record<string, Contract>;

export const API_ROOT = '/api/v1';

export const noInput = z.object({});
export const noOutput = z.void();
/** The output of a call that answers with a file in place of JSON. */
export const fileOutput = z.file();

export const pathParameters = (path: string) =>
  path.split('/').flatMap((part) => (part.startsWith(':') ? [part.slice(1)] : []));
