import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { aJob, meAs } from '../../../../../test/support/records';
import { microphone } from '../../../../jest/expoAudio';
import { openApp } from '../../../../jest/openApp';
import { recorded, serving } from '../../../store/__tests__/fieldDay';

const pass = (seconds: number) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

async function openShoot({ granted = true, sound = 'Mind the step' } = {}) {
  Object.assign(microphone, { granted, finish: () => recorded(sound) });
  const me = meAs('photographer');
  const job = aJob({ photographerId: me.member.id });
  const { api } = openApp(`/jobs/${job.id}`, { ...serving([job]).answers, getMe: () => me });
  return { api, job, button: await screen.findByLabelText('Record a voice note') };
}

test('holding records, with a timer, and letting go saves', async () => {
  const { job, button } = await openShoot();
  fireEvent(button, 'longPress');
  await pass(12.3);
  expect(screen.getByText('0:12 of 5:00')).toBeOnTheScreen();
  fireEvent(screen.getByLabelText('Release to save'), 'pressOut');
  await waitFor(() => expect(job.voiceNotes).toMatchObject([{ seconds: 12 }]));
  await pass(1);
  expect(screen.getAllByLabelText(/^Play voice note/)).toHaveLength(1);
});

test('a recording stops and is saved at five minutes', async () => {
  const { job, button } = await openShoot();
  fireEvent.press(button);
  await pass(301);
  await waitFor(() => expect(job.voiceNotes).toMatchObject([{ seconds: 300 }]));
  expect(screen.getByText('Hold to record')).toBeOnTheScreen();
});

test('going back while recording saves the note', async () => {
  const { job, button } = await openShoot();
  fireEvent.press(button);
  await pass(4);
  fireEvent.press(screen.getByLabelText('Back'));
  await waitFor(() => expect(screen.queryByText('Voice notes')).toBeNull());
  await waitFor(() => expect(job.voiceNotes).toMatchObject([{ seconds: 4 }]));
});

test('when the recorder leaves an empty file, the user is told and nothing is queued', async () => {
  const { api, button } = await openShoot({ sound: '' });
  fireEvent.press(button);
  await pass(10);
  fireEvent.press(screen.getByLabelText('Stop and save'));
  expect(await screen.findByText(/The recording failed: no sound/)).toBeOnTheScreen();
  expect([screen.queryByLabelText(/^Play voice note/), api.uploads.size]).toEqual([null, 0]);
});

test('a denied microphone leads to settings', async () => {
  const { button } = await openShoot({ granted: false });
  fireEvent.press(button);
  fireEvent.press(await screen.findByText('Open settings'));
  expect(Linking.openSettings).toHaveBeenCalled();
});
