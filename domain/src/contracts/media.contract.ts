import type { ContractTable } from '../api/contract';

export const mediaContracts = {} as const satisfies ContractTable;
