import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { openApp } from '../../../frontend/jest/openApp';
import { meAs, pipelineOf } from '../../../test/support/records';
import { localPush } from '../localPush';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const [[onNotifeeEvent]] = notifee.onForegroundEvent.mock.calls;

async function openWith(authorizationStatus: AuthorizationStatus) {
  notifee.requestPermission.mockResolvedValue({ authorizationStatus });
  const me = meAs('photographer');
  const app = openApp(
    '',
    {
      getMe: () => me,
      getPipeline: () => pipelineOf([]),
      getBriefing: () => ({ day: '2199-01-01', route: [], edits: [] }),
      updateMember: (changes) => Object.assign(me.member, changes),
      getNotification: ({ id }) => ({ id, title: 'Shoot moved', body: id, path: '/briefing' }),
    },
    { push: localPush },
  );
  await screen.findByText('Nothing is scheduled');
  return { ...app, member: me.member };
}

test('a denial turns notifications off, and the briefing stays on the home screen', async () => {
  const { member } = await openWith(AuthorizationStatus.DENIED);
  expect(await screen.findByText(/does not allow notifications/)).toBeOnTheScreen();
  expect(member.pushEnabled).toBe(false);
});

test('a browser’s undecided answer is not a denial', async () => {
  const { member } = await openWith(AuthorizationStatus.NOT_DETERMINED);
  expect(await localPush.register(member.id)).toEqual({ denied: false });
  expect(member.pushEnabled).toBe(true);
});

test('what was pushed is shown as its event arrives, and opens its screen when pressed', async () => {
  const { realtime } = await openWith(AuthorizationStatus.AUTHORIZED);
  const [quiet, urgent] = [crypto.randomUUID(), crypto.randomUUID()];
  for (const notificationId of [quiet, urgent]) {
    const data = { notificationId, pushed: notificationId === urgent };
    await act(async () => realtime.emit({ type: 'notification.created', data }));
  }
  await waitFor(() => expect(notifee.displayNotification).toHaveBeenCalledTimes(1));
  const [[notification]] = notifee.displayNotification.mock.calls;
  expect(notification).toMatchObject({ title: 'Shoot moved', body: urgent });

  await onNotifeeEvent({ type: EventType.PRESS, detail: { notification } });
  expect(Linking.openURL).toHaveBeenCalledWith('dormer-dev://app/briefing');
});
