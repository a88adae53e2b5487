import type { ContractTable } from '../api/contract';

export const messageContracts = {} as const satisfies ContractTable;
