import type { ContractTable } from '../api/contract';

export const numbersContracts = {} as const satisfies ContractTable;
