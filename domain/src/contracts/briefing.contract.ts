import * as z from 'zod';
import { TEAM, type ContractTable } from '../api/contract';
import { briefing } from '../schemas/briefing.schema';
import { day } from '../schemas/common.schema';

export const briefingContracts = {
  getBriefing: {
    method: 'GET',
    path: '/briefing',
    summary: 'The caller’s briefing for a day, by default today',
    access: TEAM,
    input: z.object({ day: day.optional() }),
    output: briefing,
    topics: ['job', 'client', 'member', 'task', 'invoice', 'company'],
  },
} as const satisfies ContractTable;
