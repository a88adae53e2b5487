import { instantAt } from '@dormer/domain';
import { act, screen } from '@testing-library/react-native';
import { aJob, meAs, pipelineOf } from '../../../../../test/support/records';
import { openApp } from '../../../../jest/openApp';

const at = (day: string, time: string) => instantAt(day, time, 'America/New_York');

const stop = (day: string, hour: number, address: string) => ({
  ...aJob({ address, startAt: at(day, `${hour}:30`) }),
  endAt: at(day, `${hour + 1}:30`),
  leg: { driveMin: 25, leaveBy: at(day, `${hour}:05`), shortByMin: 0 },
});

function openOn(day: string, route: object[]) {
  const me = meAs('photographer');
  jest.useFakeTimers({ now: new Date(at(day, '07:30')) });
  return openApp('', {
    getMe: () => me,
    getPipeline: () => pipelineOf([]),
    getBriefing: () => ({ day, route, edits: [] }),
  });
}

async function skipTo(instant: string) {
  jest.setSystemTime(new Date(instant));
  await act(() => jest.advanceTimersByTimeAsync(5000));
}

afterEach(() => jest.useRealTimers());

test('the home screen follows the route through the day', async () => {
  const day = '2027-06-01';
  openOn(day, [stop(day, 10, '1 Oak St'), stop(day, 14, '2 Elm St')]);
  expect(await screen.findByText('10:30 AM: 1 Oak St')).toBeOnTheScreen();
  expect(screen.getByText('Leave by 10:05 AM, about 25 min drive')).toBeOnTheScreen();

  await skipTo(at(day, '10:45'));
  expect(screen.getByText('Now: 1 Oak St')).toBeOnTheScreen();
  await skipTo(at(day, '11:30'));
  expect(screen.getByText('2:30 PM: 2 Elm St')).toBeOnTheScreen();
  await skipTo(at(day, '16:00'));
  expect(screen.getByText('No more shoots today')).toBeOnTheScreen();
});

test('yesterday’s briefing is never passed off as today’s', async () => {
  const { api } = openOn('2027-06-01', [stop('2027-06-01', 10, '1 Oak St')]);
  await screen.findByText('10:30 AM: 1 Oak St');

  const day = '2027-06-02';
  api.answers.getBriefing = () => ({ day, route: [stop(day, 11, '2 Elm St')], edits: [] });
  api.network = () => 'down';
  await skipTo(at(day, '06:00'));
  expect(await screen.findByText('Your briefing did not load')).toBeOnTheScreen();

  api.network = () => 'up';
  await skipTo(at(day, '06:01'));
  expect(await screen.findByText('11:30 AM: 2 Elm St')).toBeOnTheScreen();
});
