import { teamTable, unreachable } from '@dormer/domain';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aJob, meAs } from '../../../../../test/support/records';
import { openApp } from '../../../../jest/openApp';
import { serving } from '../../../store/__tests__/fieldDay';

const NO_NETWORK = Object.fromEntries(
  Object.keys(teamTable).map((name) => [name, () => Promise.reject(unreachable())]),
);
const pass = (seconds: number) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

/** Glances at the home screen with a signal, then opens a job without one and moves it. */
async function moveInBasement() {
  const me = meAs('photographer');
  const job = aJob({ photographerId: me.member.id, accessNotes: 'Lockbox 4471' });
  const answers = { ...serving([job]).answers, getMe: () => me };
  openApp('/', answers);
  await screen.findAllByText('Pending');
  await pass(2);
  await pass(2);
  screen.unmount();

  const { api } = openApp(`/jobs/${job.id}`, NO_NETWORK);
  fireEvent.press(await screen.findByText('Mark as shot'));
  await screen.findByText('Shot, waiting');
  return { api, job, answers };
}

test('a phone opens with no network, shows a job it never opened, and catches up later', async () => {
  const { api, job, answers } = await moveInBasement();
  expect(screen.getByText('Lockbox 4471')).toBeOnTheScreen();
  expect(screen.getByText(/^No connection\./)).toBeOnTheScreen();
  expect(screen.getByText('1 waiting')).toBeOnTheScreen();
  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ reachabilityUrl: 'http://localhost/health' }),
  );

  for (const name of Object.keys(NO_NETWORK)) api.answers[name] = answers[name];
  await pass(11);
  await waitFor(() => expect(screen.queryByText(/waiting|No connection/)).toBeNull());
  expect(job.stage).toBe('shot');
});

test('signing out asks first while a change is waiting', async () => {
  await moveInBasement();
  screen.unmount();
  openApp('/settings', NO_NETWORK);
  fireEvent.press(await screen.findByText('Sign out'));
  expect(await screen.findByText('1 change is still waiting')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Sign out anyway'));
  expect(await screen.findByText('E-mail me a code')).toBeOnTheScreen();
});
