import type { ContractTable } from '../api/contract';

export const portalJobContracts = {} as const satisfies ContractTable;
