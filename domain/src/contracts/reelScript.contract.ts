import { noOutput, SHOOTERS, type ContractTable } from '../api/contract';
import { byId, id } from '../schemas/common.schema';
import { reelBrief, reelScript, reelScriptDraft } from '../schemas/reelScript.schema';

export const reelScriptContracts = {
  draftReelScript: {
    method: 'POST',
    path: '/jobs/:id/reel-scripts/draft',
    summary: 'Have the assistant write a hook and shots. Nothing is saved',
    access: SHOOTERS,
    input: byId.extend({ answers: reelBrief }),
    output: reelScript.pick({ hook: true, shots: true, flags: true }),
    notAtomic: true,
  },
  createReelScript: {
    method: 'POST',
    path: '/jobs/:id/reel-scripts',
    summary:
      'Save a script whose shots add up to its length, as an owner or the job’s photographer',
    access: SHOOTERS,
    input: reelScriptDraft.extend({ id }),
    output: reelScript,
    topics: ['reel_script'],
  },
  updateReelScript: {
    method: 'PUT',
    path: '/reel-scripts/:id',
    summary: 'Replace a saved script',
    access: SHOOTERS,
    input: reelScriptDraft.extend({ id }),
    output: reelScript,
    topics: ['reel_script'],
  },
  removeReelScript: {
    method: 'DELETE',
    path: '/reel-scripts/:id',
    summary: 'Delete a saved script',
    access: SHOOTERS,
    input: byId,
    output: noOutput,
    topics: ['reel_script'],
  },
} as const satisfies ContractTable;
