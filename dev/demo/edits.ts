import { addDays, addMinutes, instantAt, usualDeadline } from '@dormer/domain';
import type { MemberContext } from '../../backend/src/context';
import type { JobRow } from '../../backend/src/models/job.model';
import { getClient } from '../../backend/src/services/client.service';
import { listFinals } from '../../backend/src/services/final.service';
import { requestRevision } from '../../backend/src/services/revision.service';
import { createTask } from '../../backend/src/services/task.service';
import { commitTask, completeTask, declineTask } from '../../backend/src/services/taskWork.service';
import { companyToday } from '../../backend/src/utils/companyDays';
import { after, cycle, type Demo } from './demo';

const NOTES = [
  'Blend the brackets and pull the window views. Keep the whites neutral.',
  'Blue skies on every exterior, and green up the front lawn a little.',
  'Straighten the verticals, and take the tripod out of the bathroom mirror.',
  'Bright and airy, like this agent’s last listing. Light the fireplace.',
];

const assign = (
  owner: MemberContext,
  job: JobRow,
  editor: MemberContext,
  deadline: string,
  notes: string,
) => createTask(after(owner, job, 1), { id: job.id, editorId: editor.member.id, deadline, notes });

async function seedFinished({ owner, editors, jobs }: Demo) {
  const edited = jobs.filter(({ stage }) => ['edited', 'invoiced', 'delivered'].includes(stage));
  for (const [index, { job }] of edited.entries()) {
    const editor = cycle(editors, index);
    const deadline = usualDeadline(job, job.endAt, owner.company.timeZone);
    const { id } = await assign(owner, job, editor, deadline, cycle(NOTES, index));
    // The gallery is already there, so its finals are credited to the task.
    await owner.db
      .updateTable('mediaFiles')
      .set({ editTaskId: id })
      .where('jobId', '=', job.id)
      .execute();
    await completeTask(after(editor, job, 6), { id });
  }
}

async function seedOpen({ owner, editors, jobs }: Demo) {
  const { timeZone } = owner.company;
  const at = (days: number, time: string) =>
    instantAt(addDays(companyToday(owner), days), time, timeZone);
  const laterToday = (time: string) => at(0, at(0, time) > owner.now() ? time : '23:55');
  const shot = jobs.filter(({ stage }) => stage === 'shot').map(({ job }) => job);
  const give = (
    index: number,
    editor: MemberContext,
    deadline: string,
    notes = cycle(NOTES, index),
  ) => assign(owner, cycle(shot, index), editor, deadline, notes);
  const [first, second] = [cycle(editors, 0), cycle(editors, 1)];

  await give(0, second, at(-1, '17:00'));
  await give(1, first, laterToday('17:00'));
  await give(1, first, at(1, '12:00'), 'Cut a 30-second vertical reel from the walk-through.');

  const { id, deadline } = await give(2, first, laterToday('15:00'));
  await commitTask(after(first, cycle(shot, 2), 2), { id, committedAt: addMinutes(deadline, -30) });

  const declined = await give(3, second, at(1, '09:00'));
  await declineTask(second, { id: declined.id, reason: 'I am still behind on the last one.' });
}

export async function seedEdits(demo: Demo) {
  await seedFinished(demo);
  await seedOpen(demo);
}

/** Comes after the jobs are moved, since an open edit would hold its job at shot. */
export async function seedRevision({ owner, jobs }: Demo) {
  const delivered = jobs.findLast(({ stage }) => stage === 'delivered');
  const [photo] = delivered ? await listFinals(owner, delivered.job.id) : [];
  const notes = 'Could you make the sky a little warmer in this one?';
  if (!delivered || !photo) return;
  const client = await getClient(owner, delivered.job.clientId);
  await requestRevision({ ...owner, client }, { id: photo.jobId, fileId: photo.id, notes });
}
