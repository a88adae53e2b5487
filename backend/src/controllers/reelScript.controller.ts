import { reelFlags, type ReelScript } from '@dormer/domain';
import type { MemberContext } from '../context';
import type { ReelScriptRow } from '../models/reelScript.model';
import {
  createReelScript,
  listReelScripts,
  removeReelScript,
  updateReelScript,
} from '../services/reelScript.service';
import { draftReelScript } from '../services/reelWriter.service';
import type { Controller } from './controller';

const showScript = (row: ReelScriptRow): ReelScript => ({ ...row, flags: reelFlags(row) });

export const reelScriptsOfJob = async (ctx: MemberContext, jobId: string) =>
  (await listReelScripts(ctx, jobId)).map(showScript);

export const draft: Controller<'draftReelScript'> = draftReelScript;

export const create: Controller<'createReelScript'> = async (ctx, input) =>
  showScript(await createReelScript(ctx, input));

export const update: Controller<'updateReelScript'> = async (ctx, input) =>
  showScript(await updateReelScript(ctx, input));

export const remove: Controller<'removeReelScript'> = (ctx, { id }) => removeReelScript(ctx, id);
