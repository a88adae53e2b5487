import { assignEdit, uploadFinal } from '../../../test/support/edits';
import type { Studio } from '../../../test/support/studio';
import { countEdits, listEditsDue } from '../services/editQueue.service';
import { testServer } from './support/server';

const server = testServer();
let studio: Studio;

// In New York, June 3 runs from 04:00Z to 04:00Z.
const DEADLINES = {
  yesterday: '2027-06-03T03:59:00Z',
  midnight: '2027-06-03T04:00:00Z',
  finished: '2027-06-03T10:00:00Z',
  promised: '2027-06-03T20:00:00Z',
  tonight: '2027-06-04T03:59:00Z',
  tomorrow: '2027-06-04T04:00:00Z',
  declined: '2027-06-09T12:00:00Z',
};

beforeEach(async () => {
  studio = await server.studio();
  const { owner, editor } = studio;
  const { id } = await studio.book();
  const tasks = {};
  for (const [notes, deadline] of Object.entries(DEADLINES)) {
    tasks[notes] = await assignEdit(studio, server, { id, notes, deadline });
  }
  await assignEdit(studio, server, {
    id,
    notes: 'owner’s',
    deadline: DEADLINES.promised,
    editorId: owner.id,
  });
  await editor.call('commitTask', { id: tasks.promised.id, committedAt: DEADLINES.promised });
  await editor.call('declineTask', { id: tasks.declined.id, reason: 'Away' });
  await uploadFinal(editor, tasks.finished);
  await editor.call('completeTask', { id: tasks.finished.id });
  server.setTime('2027-06-03T12:00:00Z');
});

/** Two at a time, so that every list also shows that its pages join up. */
async function listed(person, filter = {}, cursor = undefined) {
  const { items, nextCursor } = await person.call('listTasks', { ...filter, cursor, limit: 2 });
  const notes = items.map((task) => task.notes);
  return nextCursor ? [...notes, ...(await listed(person, filter, nextCursor))] : notes;
}

test('the queue has the unassigned first, then the overdue, assigned and committed', async () => {
  expect(await listed(studio.owner)).toEqual([
    'declined',
    'yesterday',
    'midnight',
    'owner’s',
    'tonight',
    'tomorrow',
    'promised',
  ]);
  expect(await listed(studio.owner, { group: 'overdue' })).toEqual(['yesterday', 'midnight']);
  expect(await listed(studio.owner, { group: 'done' })).toEqual(['finished']);
  expect(await listed(studio.owner, { editorId: studio.owner.id })).toEqual(['owner’s']);
});

test('the queue counts each group and each editor’s load', async () => {
  await studio.hire('editor', 'Ida Novak');
  expect(await studio.owner.call('getEditQueue')).toMatchObject({
    counts: { unassigned: 1, overdue: 2, assigned: 3, committed: 1 },
    editors: [
      { name: 'Edie Tran', open: 5, dueToday: 2, overdue: 2 },
      { name: 'Ida Novak', open: 0, dueToday: 0, overdue: 0 },
      { name: 'Olive Marsh', open: 1, dueToday: 1, overdue: 0 },
    ],
  });
});

test('an editor’s day is their own, in the company’s zone, and today also has what is overdue', async () => {
  const on = (day) => listed(studio.editor, { day, editorId: studio.owner.id });
  expect(await on('2027-06-02')).toEqual(['yesterday']);
  expect(await on('2027-06-03')).toEqual([
    'yesterday',
    'midnight',
    'promised',
    'tonight',
    'finished',
  ]);
  expect(await on('2027-06-04')).toEqual(['tomorrow']);
});

test('a briefing gets an editor’s open edits, and the owner’s counts', async () => {
  const ctx = { ...server.ctx, company: studio.company };
  const due = await listEditsDue(ctx, studio.editor.id, '2027-06-03');
  expect(due.map(({ notes }) => notes)).toEqual(['yesterday', 'midnight', 'promised', 'tonight']);
  expect(await countEdits(ctx, '2027-06-03')).toEqual({ due: 3, overdue: 2, unassigned: 1 });
});
