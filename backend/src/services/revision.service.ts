import {
  addMinutes,
  DAY_MINUTES,
  Refusal,
  REVISION_DAYS,
  taskDraft,
  withContact,
  type Parsed,
} from '@dormer/domain';
import type { ClientContext, CompanyContext } from '../context';
import type { FinalRow } from '../models/final.model';
import type { TaskRow } from '../models/task.model';
import { checkPublished } from './delivery.service';
import { changeFiles, getFinal } from './final.service';
import { lockClientJob } from './portalJob.service';
import { addTask, checkNotCancelled, listTasksOfJob, lockTask, saveTask } from './task.service';
import { tellEditors, tellOwners } from './taskNotice.service';

export const listOpenRevisions = async (ctx: CompanyContext, jobId: string) =>
  (await listTasksOfJob(ctx, jobId)).flatMap(({ id, state, revisionFileId, revisionNotes }) =>
    revisionFileId && state !== 'done' ? { id, fileId: revisionFileId, notes: revisionNotes } : [],
  );

const openRevision = (tx: CompanyContext, photo: FinalRow, notes: string) =>
  addTask(tx, {
    jobId: photo.jobId,
    notes,
    state: 'unassigned',
    deadline: addMinutes(tx.now(), REVISION_DAYS * DAY_MINUTES),
    revisionFileId: photo.id,
    revisionFileName: photo.name,
    revisionNotes: notes,
  });

async function addToRevision(tx: CompanyContext, before: TaskRow, more: string) {
  const extended = (notes: string | null) => (notes ? `${notes}\n${more}` : more);
  const notes = extended(before.notes);
  if (!taskDraft.shape.notes.safeParse(notes).success) {
    const message = withContact('This request has no room for more.', tx.company);
    throw Refusal.ofField('NOTES_FULL', 'notes', message);
  }
  const task = await saveTask(tx, before.id, {
    notes,
    revisionNotes: extended(before.revisionNotes),
  });
  await tellEditors(tx, before, task);
  return task;
}

/** A client's wish for one photo. A photo has one open request, which later wishes are added to. */
export function requestRevision(
  ctx: ClientContext,
  { id: jobId, fileId, notes }: Omit<Parsed<'askForRevision'>, 'slug'>,
) {
  return changeFiles(ctx, jobId, async (tx) => {
    const job = await lockClientJob(tx, jobId);
    const photo = await getFinal(tx, fileId);
    checkPublished(job, photo);
    checkNotCancelled(job);
    if (photo.kind !== 'photo') {
      throw new Refusal('NOT_A_PICTURE', 'A change can be asked for only on a photo.');
    }

    const seen = (await listOpenRevisions(tx, jobId)).find((each) => each.fileId === fileId);
    const earlier = seen && (await lockTask(tx, seen.id));
    const isNew = !earlier || earlier.state === 'done';
    const task = await (isNew ? openRevision(tx, photo, notes) : addToRevision(tx, earlier, notes));
    await tellOwners(tx, task, {
      title: isNew ? 'A client asked for a change' : 'A client added to their request',
      body: `${task.address}, ${photo.name}: ${notes}`,
      urgent: isNew,
    });
  });
}
