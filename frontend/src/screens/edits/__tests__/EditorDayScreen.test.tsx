import { act, fireEvent, screen } from '@testing-library/react-native';
import { meAs } from '../../../../../test/support/records';
import { openApp } from '../../../../jest/openApp';

test('a phone shows an empty day, and hears of an edit for a later one', async () => {
  const me = meAs('editor');
  const later = [];
  const { realtime } = openApp('/my-edits', {
    getMe: () => me,
    listTasks: ({ day }) => ({ items: day ? [] : [...later], nextCursor: null }),
  });
  await screen.findByText('Nothing due today');
  fireEvent.press(screen.getByLabelText('Next day'));
  await screen.findByText('Nothing due this day');

  const [taskId, jobId] = [crypto.randomUUID(), crypto.randomUUID()];
  later.push({
    id: taskId,
    jobId,
    address: '1 Oak St',
    editorId: me.member.id,
    editorName: me.member.name,
    deadline: '2099-06-15T15:00:00.000Z',
    notes: '',
    state: 'assigned',
    committedAt: null,
    completedAt: null,
    declinedById: null,
    declinedByName: null,
    declineReason: null,
    revisionFileId: null,
    revisionFileName: null,
    finalCount: 0,
  });
  act(() => realtime.emit({ type: 'task.updated', data: { taskId, jobId } }));
  expect(await screen.findByText('Your next edit is due Mon, Jun 15.')).toBeOnTheScreen();
});
