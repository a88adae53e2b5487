import type { ContractTable } from '../api/contract';

export const portalGalleryContracts = {} as const satisfies ContractTable;
