import type { ContractTable } from '../api/contract';

export const taskContracts = {} as const satisfies ContractTable;
