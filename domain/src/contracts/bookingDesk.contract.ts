import type { ContractTable } from '../api/contract';

export const bookingDeskContracts = {} as const satisfies ContractTable;
