import type { ContractTable } from '../api/contract';

export const portalInvoiceContracts = {} as const satisfies ContractTable;
