import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { meAs } from '../../../../../test/support/records';
import { openApp } from '../../../../jest/openApp';

function openGeneral(earlier = 0) {
  const me = meAs('editor');
  const messages = [];
  function post({ body, draftId = null }) {
    const number = messages.length + 1;
    const from = { memberId: me.member.id, memberName: 'Edie', sentAt: '2027-06-01T12:00:00.000Z' };
    messages.unshift({ ...from, id: `${number}`, threadId: 'general', number, body, draftId });
    return messages[0];
  }
  for (let count = 1; count <= earlier; count++) post({ body: `Message ${count}` });

  const app = openApp('/messages/general', {
    getMe: () => me,
    getThread: () => ({ id: 'general', title: 'General', unread: 0, latest: null }),
    sendMessage: post,
    listMessages({ cursor = 'Infinity' }) {
      const items = messages.filter(({ number }) => number < Number(cursor)).slice(0, 3);
      return { items, nextCursor: items.at(-1)?.number > 1 ? `${items.at(-1).number}` : null };
    },
  });
  return { ...app, messages, post };
}

test.each(['down', 'reply lost'] as const)(
  'with the network %s, a message stays with Retry, and arrives once',
  async (fate) => {
    const { api, messages } = openGeneral();
    await screen.findByText('No messages yet');
    api.network = () => fate;
    fireEvent.changeText(screen.getByLabelText('Message'), 'Running late');
    fireEvent.press(screen.getByLabelText('Send'));
    const retry = await screen.findByLabelText('Retry message');

    api.network = () => 'up';
    fireEvent.press(retry);
    await waitFor(() => expect(screen.queryByText(/Not sent|Sending/)).toBeNull());
    expect([screen.getAllByText('Running late').length, messages.length]).toEqual([1, 1]);
  },
);

test('a message that could not be sent goes by itself when the connection is back', async () => {
  const { api, messages } = openGeneral();
  await screen.findByText('No messages yet');
  api.network = () => 'down';
  fireEvent.changeText(screen.getByLabelText('Message'), 'The lockbox code is wrong');
  fireEvent.press(screen.getByLabelText('Send'));
  await screen.findByText('Your message will go once you are connected.');

  api.network = () => 'up';
  await act(() => jest.advanceTimersByTimeAsync(11_000));
  expect(messages).toMatchObject([{ body: 'The lockbox code is wrong' }]);
});

test('a new message reads only the latest page again', async () => {
  const { api, realtime, post } = openGeneral(9);
  fireEvent.press(await screen.findByText('Show earlier messages'));
  await screen.findByText('Message 4');

  api.calls.length = 0;
  const data = { threadId: 'general', messageId: post({ body: 'Message 10' }).id };
  act(() => realtime.emit({ type: 'message.created', data }));
  await screen.findByText('Message 10');
  expect(screen.getAllByText(/^Message \d/)).toHaveLength(7);
  expect(api.calls.filter(({ name }) => name === 'listMessages')).toEqual([
    { name: 'listMessages', input: { threadId: 'general' } },
  ]);
});
