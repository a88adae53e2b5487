import { assignEdit, uploadFinal } from '../../../../test/support/edits';
import { none, type Samples } from './samples';

const besideTask = (studio, server) => assignEdit(studio, server).then(none);
const onTask =
  (input = {}) =>
  async (studio, server) => ({ id: (await assignEdit(studio, server)).id, ...input });

export const taskSamples: Samples = {
  getEditQueue: besideTask,
  listTasks: besideTask,
  getTask: onTask(),
  createTask: async ({ book, editor }) => ({
    id: (await book()).id,
    editorId: editor.id,
    deadline: '2027-07-01T21:00:00Z',
  }),
  updateTask: onTask({ notes: 'Blue skies' }),
  removeTask: onTask(),
  async commitTask(studio, server) {
    const { id, deadline } = await assignEdit(studio, server);
    return { id, committedAt: deadline };
  },
  declineTask: onTask({ reason: 'Away' }),
  async completeTask(studio, server) {
    const task = await assignEdit(studio, server);
    await uploadFinal(studio.editor, task);
    return { id: task.id };
  },
};
