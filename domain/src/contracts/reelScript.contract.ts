import { noOutput, type ContractTable } from '../api/contract';
import { byId, id } from '../schemas/common.schema';
import { reelBrief, reelScript, reelScriptDraft } from '../schemas/reelScript.schema';

const WRITERS = ['owner', 'photographer'] as const;

export const reelScriptContracts = {
  draftReelScript: {
    method: 'POST',
    path: '/jobs/:id/reel-scripts/draft',
    summary: 'Have the assistant write a hook and shots. Nothing is saved',
    access: WRITERS,
    input: byId.extend({ answers: reelBrief }),
    output: reelScript.pick({ hook: true, shots: true, flags: true }),
    notAtomic: true,
  },
  createReelScript: {
    method: 'POST',
    path: '/jobs/:id/reel-scripts',
    summary:
      'Save a script whose shots add up to its length, as an owner or the job’s photographer',
    access: WRITERS,
    input: reelScriptDraft.extend({ id }),
    output: reelScript,
    topics: ['reel_script'],
  },
  updateReelScript: {
    method: 'PUT',
    path: '/reel-scripts/:id',
    summary: 'Replace a saved script',
    access: WRITERS,
    input: reelScriptDraft.extend({ id }),
    output: reelScript,
    topics: ['reel_script'],
  },
  removeReelScript: {
    method: 'DELETE',
    path: '/reel-scripts/:id',
    summary: 'Delete a saved script',
    access: WRITERS,
    input: byId,
    output: noOutput,
    topics: ['reel_script'],
  },
} as const satisfies ContractTable;
