import type { ContractTable } from '../api/contract';

export const notificationContracts = {} as const satisfies ContractTable;
