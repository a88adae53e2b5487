import { assignEdit, uploadFinal } from '../../../test/support/edits';
import { addFinal, plainPhoto } from '../../../test/support/media';
import type { Studio } from '../../../test/support/studio';
import { eventually, refusalOf, testServer } from './support/server';

const server = testServer();
let studio: Studio;
beforeEach(async () => void (studio = await server.studio()));

const assign = (draft = {}) => assignEdit(studio, server, draft);
const codeOf = async (call) => (await refusalOf(call)).code;
const read = ({ id }) => studio.owner.call('getTask', { id });
const update = ({ id }, changes) => studio.owner.call('updateTask', { id, ...changes });
const commit = ({ id }, committedAt) => studio.editor.call('commitTask', { id, committedAt });
const decline = ({ id }, by = studio.editor) => by.call('declineTask', { id, reason: 'Away' });
const complete = ({ id }, by = studio.editor) => by.call('completeTask', { id });
const finish = (task) => uploadFinal(studio.editor, task).then(() => complete(task));
const inbox = async (person) =>
  (await person.call('listNotifications')).items.map(({ title }) => title).reverse();

async function pushedTo({ email }) {
  await server.work();
  return server.mail.to(email).map(({ subject }) => subject);
}

async function move({ jobId: id }, to) {
  const { updatedAt } = await studio.owner.call('getJob', { id });
  return studio.owner.call('moveJob', { id, to, updatedAt });
}

test('acceptance 4: a job with an open edit cannot move to edited: edits not done', async () => {
  const task = await assign();
  await move(task, 'shot');
  expect(await refusalOf(move(task, 'edited'))).toMatchObject({
    code: 'EDITS_NOT_DONE',
    message: expect.stringContaining('edits not done'),
  });
  await finish(task);
  expect((await move(task, 'edited')).stage).toBe('edited');
});

describe('assigning', () => {
  test('tells the editor, and reaches the team’s devices', async () => {
    const { heard } = await server.listen(studio.photographer);
    const { id: taskId, jobId, state } = await assign();
    expect(state).toBe('assigned');
    expect((await studio.editor.call('listNotifications')).items).toMatchObject([
      { title: 'New edit for you', body: '1 Oak St, due Wed, Jun 2, 8:00 AM EDT' },
    ]);
    expect(await pushedTo(studio.editor)).toEqual(['New edit for you']);
    await eventually(() =>
      expect(heard).toContainEqual({ type: 'task.updated', data: { taskId, jobId } }),
    );
  });

  test('takes a future deadline, and an editor or an owner', async () => {
    expect(await codeOf(assign({ deadline: server.ctx.now() }))).toBe('DEADLINE_PASSED');
    expect(await codeOf(assign({ editorId: studio.photographer.id }))).toBe('NOT_AN_EDITOR');
    expect(await codeOf(assign({ editorId: (await server.studio()).editor.id }))).toBe('NOT_FOUND');
    expect((await assign({ editorId: studio.owner.id })).editorName).toBe('Olive Marsh');
  });

  test('a promise outlasts new notes, but not an earlier deadline or another editor', async () => {
    const task = await assign();
    await commit(task, '2027-06-02T10:00:00Z');
    expect((await update(task, { notes: 'Blue skies' })).state).toBe('committed');
    const unpromised = { state: 'assigned', committedAt: null, notes: 'Blue skies' };
    expect(await update(task, { deadline: '2027-06-02T09:00:00Z' })).toMatchObject(unpromised);
    await commit(task, '2027-06-02T09:00:00Z');
    expect(await update(task, { editorId: studio.owner.id })).toMatchObject(unpromised);
    expect(await inbox(studio.editor)).toEqual([
      'New edit for you',
      'Edit notes changed',
      'Edit deadline moved',
      'Edit taken off your list',
    ]);
  });
});

test('an editor commits to a coming time, at or before the deadline', async () => {
  const task = await assign();
  expect(await codeOf(commit(task, '2027-06-02T12:00:00.001Z'))).toBe('AFTER_DEADLINE');
  expect(await codeOf(commit(task, '2027-06-01T11:00:00Z'))).toBe('TIME_PASSED');
  expect(await commit(task, '2027-06-02T19:00:00+07:00')).toMatchObject({
    state: 'committed',
    committedAt: task.deadline,
  });
});

test('an editor cannot work on another’s task', async () => {
  const task = await assign({ editorId: studio.owner.id });
  for (const work of [decline, complete, () => commit(task, task.deadline)]) {
    expect(await codeOf(work(task))).toBe('NOT_ALLOWED');
  }
});

describe('declining', () => {
  test('leaves the task unassigned, keeps who and why, and tells the owner', async () => {
    const task = await assign();
    await commit(task, task.deadline);
    await decline(task);
    expect(await read(task)).toMatchObject({
      state: 'declined',
      editorId: null,
      committedAt: null,
      declinedByName: 'Edie Tran',
      declineReason: 'Away',
    });
    expect((await studio.owner.call('listNotifications')).items).toMatchObject([
      { title: 'Edie Tran declined an edit', body: '1 Oak St: Away' },
    ]);
    expect(await pushedTo(studio.owner)).toEqual(['Edie Tran declined an edit']);
  });

  test('blocks edited until the task is given out again and done, or removed', async () => {
    const first = await assign();
    const second = await assign({ id: first.jobId });
    await Promise.all([decline(first), decline(second), move(first, 'shot')]);
    expect(await codeOf(complete(first, studio.owner))).toBe('TASK_UNASSIGNED');

    await finish(await update(first, { editorId: studio.editor.id }));
    expect(await codeOf(move(first, 'edited'))).toBe('EDITS_NOT_DONE');
    await studio.owner.call('removeTask', { id: second.id });
    expect((await move(first, 'edited')).stage).toBe('edited');
  });

  test('and completing at the same moment let only one through', async () => {
    const task = await assign();
    await uploadFinal(studio.editor, task);
    const codes = await Promise.all([decline(task), complete(task), decline(task)].map(codeOf));
    expect(codes.filter((code) => code === 'ACCEPTED')).toHaveLength(1);
    expect(await inbox(studio.owner)).toHaveLength(1);
  });
});

describe('completing', () => {
  test('needs a final on this very task, and one that failed does not count', async () => {
    const task = await assign();
    await uploadFinal(studio.editor, await assign({ id: task.jobId }));
    expect(await codeOf(complete(task))).toBe('NO_FINALS');

    const { id } = await uploadFinal(studio.editor, task);
    await server.ctx.db
      .updateTable('mediaFiles')
      .set({ status: 'failed' })
      .where('id', '=', id)
      .execute();
    expect(await codeOf(complete(task))).toBe('NO_FINALS');
  });

  const brokenFinal = async ({ id, jobId }) =>
    addFinal(studio.editor, jobId, 'cut.jpg', (await plainPhoto()).subarray(0, 100), id);

  test('is undone when the last final then fails, and the editor and owner are told', async () => {
    const [empty, sound] = [await assign(), await assign()];
    for (const task of [empty, empty, sound]) await brokenFinal(task);
    expect((await complete(empty)).state).toBe('done');
    await finish(sound);
    await server.work();

    expect(await read(empty)).toMatchObject({ state: 'assigned', completedAt: null });
    expect((await read(sound)).state).toBe('done');
    expect((await inbox(studio.owner)).slice(2)).toEqual(['An edit is open again']);
    expect(await pushedTo(studio.editor)).toContain('An edit is open again');
    expect((await finish(empty)).state).toBe('done');
  });

  test('is undone into an unassigned task if its editor has left meanwhile', async () => {
    const task = await assign();
    await brokenFinal(task);
    await complete(task);
    await studio.owner.call('removeMember', { id: studio.editor.id });
    expect(await pushedTo(studio.owner)).toEqual(['An edit is open again']);
    expect(await read(task)).toMatchObject({ state: 'unassigned', editorId: null });
  });

  test('hands the finals over: the editor can then delete only one that failed', async () => {
    const task = await assign();
    const [sound, broken] = [await uploadFinal(studio.editor, task), await brokenFinal(task)];
    await complete(task);
    await server.work();
    const remove = ({ id }, by) =>
      codeOf(by.call('removeFinals', { id: task.jobId, fileIds: [id] }));
    expect(await remove(sound, studio.editor)).toBe('NOT_ALLOWED');
    expect(await remove(broken, studio.editor)).toBe('ACCEPTED');
    expect(await remove(sound, studio.owner)).toBe('ACCEPTED');
  });

  test('tells the owner and closes the task, and removing it keeps its finals', async () => {
    const task = await finish(await assign());
    expect(task).toMatchObject({ state: 'done', finalCount: 1, completedAt: server.ctx.now() });
    expect(await inbox(studio.owner)).toEqual(['Edie Tran finished an edit']);
    expect(await codeOf(decline(task))).toBe('TASK_DONE');
    expect(await codeOf(update(task, { notes: 'More' }))).toBe('TASK_DONE');

    await studio.owner.call('removeTask', { id: task.id });
    expect(await studio.owner.call('getJob', { id: task.jobId })).toMatchObject({
      editTasks: [],
      files: [{ editTaskId: null }],
    });
  });
});

describe('at its deadline', () => {
  test('a task becomes overdue, and can still be completed or declined', async () => {
    const [first, second] = [await assign(), await assign()];
    server.setTime('2027-06-02T11:59:59.999Z');
    expect((await read(first)).state).toBe('assigned');
    server.setTime(first.deadline);
    expect((await read(first)).state).toBe('overdue');
    expect(await codeOf(commit(first, first.deadline))).toBe('DEADLINE_PASSED');
    expect((await finish(first)).state).toBe('done');
    expect((await decline(second)).state).toBe('declined');
    expect(await codeOf(update(second, { editorId: studio.editor.id }))).toBe('DEADLINE_PASSED');
  });

  test('the owner is told once, however many servers look, and again for a new deadline', async () => {
    const task = await assign();
    await move(await assign(), 'cancelled');
    async function toldBy(time: string) {
      server.setTime(time);
      await Promise.all([1, 2].map(() => server.runScheduled('report_missed_deadlines')));
      return inbox(studio.owner);
    }

    expect(await toldBy('2027-06-02T11:59:00Z')).toEqual([]);
    expect(await toldBy('2027-06-02T12:00:00Z')).toEqual(['An edit is overdue']);
    await update(task, { notes: 'Any news?', deadline: task.deadline });
    expect(await toldBy('2027-06-03T12:00:00Z')).toHaveLength(1);
    expect((await update(task, { deadline: '2027-06-04T12:00:00Z' })).state).toBe('assigned');
    expect(await toldBy('2027-06-04T12:00:00Z')).toHaveLength(2);
  });
});

test('cancelling a job takes its open edits off the queue, and restoring brings them back', async () => {
  const task = await assign();
  await move(task, 'cancelled');
  expect((await studio.owner.call('listTasks')).items).toEqual([]);
  expect((await studio.editor.call('listTasks', { day: '2027-06-02' })).items).toEqual([]);
  expect((await studio.owner.call('getEditQueue')).counts.assigned).toBe(0);
  expect(await codeOf(decline(task))).toBe('JOB_CANCELLED');
  expect(await codeOf(assign({ id: task.jobId }))).toBe('JOB_CANCELLED');

  await move(task, 'pending');
  expect((await studio.owner.call('listTasks')).items).toEqual([task]);
});

test.each([
  ['removeMember', {}],
  ['updateMember', { role: 'photographer' }],
])('%s hands an editor’s open tasks back, and keeps their finished ones', async (call, input) => {
  const [open, done] = [await assign(), await finish(await assign())];
  await commit(open, open.deadline);
  await studio.owner.call(call, { id: studio.editor.id, ...input });
  expect(await read(open)).toMatchObject({
    state: 'unassigned',
    editorId: null,
    committedAt: null,
  });
  expect(await read(done)).toMatchObject({ state: 'done', editorName: 'Edie Tran' });
});
