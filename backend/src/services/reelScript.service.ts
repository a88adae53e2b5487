import {
  found,
  MAX_SCRIPTS_PER_JOB,
  numberShots,
  Refusal,
  runningTime,
  type Parsed,
} from '@dormer/domain';
import type { MemberContext } from '../context';
import * as reelScriptModel from '../models/reelScript.model';
import { getOwnShoot } from './job.service';
import { announce, write } from './write';

export const listReelScripts = reelScriptModel.listForJob;

function contentOf({ answers, hook, shots }: Parsed<'createReelScript'>) {
  const total = runningTime(shots);
  if (total === answers.seconds) return { answers, hook, shots: numberShots(shots) };
  throw new Refusal(
    'SHOTS_DO_NOT_ADD_UP',
    `The shots add up to ${total} seconds, and the reel is ${answers.seconds}.`,
  );
}

async function getOwnScript(ctx: MemberContext, id: string) {
  const script = found(await reelScriptModel.find(ctx, id), 'script');
  await getOwnShoot(ctx, script.jobId);
  return script;
}

export function createReelScript(ctx: MemberContext, draft: Parsed<'createReelScript'>) {
  return write(ctx, async (tx) => {
    const { id: jobId } = await getOwnShoot(tx, draft.id);
    if ((await listReelScripts(tx, jobId)).length >= MAX_SCRIPTS_PER_JOB) {
      throw new Refusal(
        'TOO_MANY_SCRIPTS',
        `A job can have at most ${MAX_SCRIPTS_PER_JOB} scripts.`,
      );
    }
    await announce(tx, 'reel_script.updated', { jobId });
    return reelScriptModel.insert(tx, { ...contentOf(draft), jobId, createdAt: tx.now() });
  });
}

export function updateReelScript(ctx: MemberContext, draft: Parsed<'updateReelScript'>) {
  return write(ctx, async (tx) => {
    const { id, jobId } = await getOwnScript(tx, draft.id);
    await announce(tx, 'reel_script.updated', { jobId });
    return found(await reelScriptModel.update(tx, id, contentOf(draft)), 'script');
  });
}

export function removeReelScript(ctx: MemberContext, id: string) {
  return write(ctx, async (tx) => {
    const { jobId } = await getOwnScript(tx, id);
    await reelScriptModel.remove(tx, id);
    await announce(tx, 'reel_script.updated', { jobId });
  });
}
