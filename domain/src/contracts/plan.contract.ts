import * as z from 'zod';
import { noInput, OWNERS, type ContractTable } from '../api/contract';

// No call sets a plan. That is the operator's command.
export const planContracts = {
  getOperator: {
    method: 'GET',
    path: '/operator',
    summary: 'Whom to contact about the company’s plan',
    access: OWNERS,
    input: noInput,
    output: z.object({ email: z.string() }),
  },
} as const satisfies ContractTable;
