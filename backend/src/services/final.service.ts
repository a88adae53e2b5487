import {
  finalKindOf,
  found,
  isOwner,
  MAX_FINALS,
  mayRemoveFinal,
  plural,
  Refusal,
  worksTask,
  type Parsed,
} from '@dormer/domain';
import { fileTypeFromStream } from 'file-type/node';
import type { CompanyContext, MemberContext } from '../context';
import * as finalModel from '../models/final.model';
import type { FinalRow } from '../models/final.model';
import { takeTurn } from '../models/query';
import { getJob } from './job.service';
import { queueMeasuring, queueSizing } from './sizing.service';
import { discardFile, readFile } from './storedFile.service';
import { claimUpload } from './upload.service';
import { announce, write } from './write';

export const listFinals = finalModel.listForJob;

export const getFinal = async (ctx: CompanyContext, id: string) =>
  found(await finalModel.find(ctx, id), 'file');

export const idsOf = (finals: FinalRow[]) => finals.map(({ id }) => id);

/** The job's finals that are named, or all of them. A name that is not among them is refused. */
export async function pickFinals(ctx: CompanyContext, jobId: string, fileIds?: string[]) {
  const finals = await listFinals(ctx, jobId);
  const byId = new Map(finals.map((final) => [final.id, final]));
  return fileIds ? [...new Set(fileIds)].map((id) => found(byId.get(id), 'file')) : finals;
}

/** A write to a job's files. They take turns, and the team hears of each. */
export function changeFiles<C extends CompanyContext, T>(
  ctx: C,
  jobId: string,
  change: (tx: C) => Promise<T>,
) {
  return write(ctx, async (tx) => {
    await takeTurn(tx, `files ${(await getJob(tx, jobId)).id}`);
    await announce(tx, 'file.updated', { jobId });
    return change(tx);
  });
}

/** An editor who names no task is taken to mean their own on that job. */
async function taskFor(tx: MemberContext, jobId: string, taskId?: string | null) {
  if (!taskId && isOwner(tx.member)) return null;
  const tasks = await finalModel.listTasks(tx, jobId);
  const named = tasks.find(({ id }) => id === taskId);
  const own = (taskId ? [found(named, 'edit')] : tasks).find((task) => worksTask(tx.member, task));
  if (own) return own.id;
  throw new Refusal('NOT_ALLOWED', 'You can upload finals only to an edit that is yours.');
}

export function addFinal(ctx: MemberContext, { id: jobId, ...given }: Parsed<'addFinal'>) {
  return changeFiles(ctx, jobId, async (tx) => {
    const editTaskId = await taskFor(tx, jobId, given.editTaskId);
    const { count, lastPosition } = await finalModel.extentOf(tx, jobId);
    if (count >= MAX_FINALS) {
      throw new Refusal('TOO_MANY_FILES', `A job can have at most ${plural(MAX_FINALS, 'final')}.`);
    }

    const upload = await claimUpload(tx, given.fileKey);
    // From a stream, since the first few kilobytes do not tell a TIFF from a camera's RAW.
    const contentType = (await fileTypeFromStream(readFile(tx, upload)))?.mime ?? '';
    const kind = finalKindOf(contentType);
    const final = await finalModel.insert(tx, {
      jobId,
      editTaskId,
      fileKey: upload.id,
      name: upload.name,
      bytes: upload.bytes,
      contentType,
      kind,
      status: kind === 'photo' ? 'processing' : 'ready',
      position: lastPosition + 1,
    });
    if (kind === 'photo') await queueSizing(tx, final);
    if (kind === 'video') await queueMeasuring(tx, final);
    return final;
  });
}

export function removeFinals(ctx: MemberContext, { id: jobId, fileIds }: Parsed<'removeFinals'>) {
  return changeFiles(ctx, jobId, async (tx) => {
    const finals = await pickFinals(tx, jobId, fileIds);
    const tasks = await finalModel.listTasks(tx, jobId);
    if (!finals.every((final) => mayRemoveFinal(tx.member, final, tasks))) {
      throw new Refusal(
        'NOT_ALLOWED',
        'You can delete only your own finals, until they are published or the edit is done.',
      );
    }
    await finalModel.remove(tx, idsOf(finals));
    for (const { fileKey } of finals) await discardFile(tx, fileKey);
  });
}
