import type { ContractTable } from '../api/contract';

export const exportContracts = {} as const satisfies ContractTable;
