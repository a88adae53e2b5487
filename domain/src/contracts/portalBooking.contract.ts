import type { ContractTable } from '../api/contract';

export const portalBookingContracts = {} as const satisfies ContractTable;
