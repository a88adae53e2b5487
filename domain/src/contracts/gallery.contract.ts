import type { ContractTable } from '../api/contract';

export const galleryContracts = {} as const satisfies ContractTable;
