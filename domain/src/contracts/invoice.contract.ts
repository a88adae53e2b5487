import type { ContractTable } from '../api/contract';

export const invoiceContracts = {} as const satisfies ContractTable;
