import type { ContractTable } from '../api/contract';

export const importContracts = {} as const satisfies ContractTable;
