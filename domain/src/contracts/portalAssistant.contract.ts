import type { ContractTable } from '../api/contract';

export const portalAssistantContracts = {} as const satisfies ContractTable;
