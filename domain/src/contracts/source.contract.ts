import type { ContractTable } from '../api/contract';

export const sourceContracts = {} as const satisfies ContractTable;
