import type { ContractTable } from '../api/contract';

export const reelScriptContracts = {} as const satisfies ContractTable;
