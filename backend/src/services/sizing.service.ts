import { buffer } from 'node:stream/consumers';
import { Refusal, type SizedBytes } from '@dormer/domain';
import { DarkroomCrash } from '../adapters/darkroom.adapter';
import type { CompanyContext, Context } from '../context';
import { readVideoFacts } from '../media/videoFacts';
import * as finalModel from '../models/final.model';
import type { FinalChanges, FinalRow } from '../models/final.model';
import { sizedObject } from './finalContent.service';
import { discardFile, getFile, readFile, storeObjects, withLocalFile } from './storedFile.service';
import { holdTask, reopenIfEmpty } from './taskReopening.service';
import { announce, enqueue, write, type Work } from './write';

const AFTER_MAIL = 10;
const MAX_OPEN_TRIES = 3;

type FinalRef = Pick<FinalRow, 'id' | 'companyId'>;

export const sizePhotoWork: Work<FinalRef> = { name: 'size_photo' };
export const measureVideoWork: Work<FinalRef> = { name: 'measure_video' };

const queueing =
  (work: Work<FinalRef>) =>
  (tx: Context, { id, companyId }: FinalRef) =>
    enqueue(tx, work, { id, companyId }, { priority: AFTER_MAIL });

export const queueSizing = queueing(sizePhotoWork);
export const queueMeasuring = queueing(measureVideoWork);

const record = (ctx: CompanyContext, final: FinalRow, changes: FinalChanges) =>
  write(ctx, async (tx) => {
    const [kept] = await finalModel.update(tx, [final.id], changes);
    if (kept) await announce(tx, 'file.updated', { jobId: final.jobId });
    // It was deleted meanwhile, perhaps before its sizes were stored.
    else await discardFile(tx, final.fileKey);
  });

const recordFailure = (ctx: CompanyContext, final: FinalRow, failure: string) =>
  write(ctx, async (tx) => {
    const { editTaskId } = final;
    if (editTaskId) await holdTask(tx, editTaskId);
    await record(tx, final, { status: 'failed', failure });
    if (editTaskId) await reopenIfEmpty(tx, editTaskId);
  });

async function storeSizes(ctx: CompanyContext, final: FinalRow): Promise<FinalChanges> {
  // A picture that takes a process down with it must not do so for ever.
  if (final.openTries > MAX_OPEN_TRIES) {
    throw new Refusal('TOO_LARGE', 'This picture is too heavy to resize. Export a smaller JPEG.');
  }
  const { width, height, copies } = await withLocalFile(ctx, final.fileKey, ctx.darkroom.sizePhoto);
  await storeObjects(
    ctx,
    copies.map(({ size, jpeg }) => ({ key: sizedObject(ctx, final, size), content: jpeg })),
  );
  const lengths = copies.map(({ size, jpeg }) => [size, jpeg.length]);
  return { status: 'ready', width, height, sizedBytes: Object.fromEntries(lengths) as SizedBytes };
}

/** Only a refusal is the picture's fault. Anything else is thrown, for the queue to try again. */
export async function sizeFinal(ctx: CompanyContext, id: string) {
  const final = await finalModel.openTry(ctx, id);
  if (!final) return;
  try {
    await record(ctx, final, await storeSizes(ctx, final));
  } catch (error) {
    if (error instanceof Refusal) return recordFailure(ctx, final, error.message);
    if (!(error instanceof DarkroomCrash)) await finalModel.update(ctx, [id], { openTries: 0 });
    throw error;
  }
}

export async function measureFinal(ctx: CompanyContext, id: string) {
  const final = await finalModel.find(ctx, id);
  if (!final) return;
  const file = await getFile(ctx, final.fileKey);
  const facts = await readVideoFacts(file.bytes, (range) => buffer(readFile(ctx, file, range)));
  if (facts) await record(ctx, final, facts);
}
