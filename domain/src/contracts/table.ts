import type * as z from 'zod';
import { portalTable } from './portalTable';
import { teamTable } from './teamTable';

/** Every endpoint. Validation, both typed clients and the OpenAPI document come from here. */
export const contracts = { ...teamTable, ...portalTable };

export type Contracts = typeof contracts;
export type CallName = keyof Contracts;
export type TeamCall = keyof typeof teamTable;
export type PortalCall = keyof typeof portalTable;

/** What a caller sends. */
export type Input<N extends CallName> = z.input<Contracts[N]['input']>;
/** The same, once it has been checked and tidied. */
export type Parsed<N extends CallName> = z.output<Contracts[N]['input']>;
export type Output<N extends CallName> = z.output<Contracts[N]['output']>;
