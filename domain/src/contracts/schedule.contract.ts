import type { ContractTable } from '../api/contract';

export const scheduleContracts = {} as const satisfies ContractTable;
