import type { ContractTable } from '../api/contract';

export const briefingContracts = {} as const satisfies ContractTable;
