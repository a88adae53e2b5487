import type { ContractTable } from '../api/contract';

export const voiceNoteContracts = {} as const satisfies ContractTable;
