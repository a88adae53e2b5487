import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { aJob, meAs, pipelineOf } from '../../../../../test/support/records';
import { openApp } from '../../../../jest/openApp';
import { JobCard } from '../../jobs/JobCard';

jest.mock('../../jobs/JobCard', () => {
  const real = jest.requireActual('../../jobs/JobCard');
  return { ...real, JobCard: jest.fn(real.JobCard) };
});

// Every card is redrawn when the minute changes.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-06-10T12:00:00Z') }));

const settle = () => act(() => jest.advanceTimersByTimeAsync(500));
const column = (label) =>
  within(screen.UNSAFE_getAllByProps({ role: 'region', 'aria-label': label })[0]).UNSAFE_getByType(
    FlatList,
  );
const idsIn = (label) => column(label).props.data.map(({ id }) => id);

async function openBoard(count: number) {
  const me = meAs('owner');
  const jobs = Array.from({ length: count }, (_, n) =>
    aJob({ startAt: new Date(Date.UTC(2027, 5, 15, n)).toISOString() }),
  );
  function pageOf({ stage = undefined, limit, cursor = '0' }) {
    const all = jobs.filter((job) => job.stage === stage);
    const end = Number(cursor) + limit;
    return { items: all.slice(Number(cursor), end), nextCursor: all[end] ? String(end) : null };
  }
  const { api, realtime } = openApp('', {
    getMe: () => me,
    listJobs: pageOf,
    getPipeline: ({ limit }) => ({
      columns: pipelineOf(jobs).columns.map((each) => ({ ...each, ...pageOf({ ...each, limit }) })),
    }),
  });
  fireEvent(await screen.findByText(/^Pending/), 'layout', {
    nativeEvent: { layout: { width: 360 } },
  });
  await settle();

  async function move(job) {
    Object.assign(job, { stage: 'shot', updatedAt: '2027-06-10T12:00:00.000Z' });
    act(() => realtime.emit({ type: 'job.stage_changed', data: { ...job, jobId: job.id } }));
    await settle();
  }
  return { api, jobs, move };
}

test('one event redraws one card', async () => {
  const { jobs, move } = await openBoard(60);
  const drawn = () => JobCard.mock.calls.map(([{ job }]) => job.id);
  const showing = drawn();
  expect(showing.length).toBeLessThan(20);

  JobCard.mockClear();
  await move(jobs[1]);
  expect(idsIn('Shot')).toEqual([jobs[1].id]);
  const comingIntoView = jobs.find(({ id }) => !showing.includes(id));
  expect(drawn()).toEqual([comingIntoView.id, jobs[1].id]);
});

test('a long column keeps what scrolling has brought while its cards move', async () => {
  const { api, jobs, move } = await openBoard(450);
  for (const length of [200, 400, 450]) {
    fireEvent(column('Pending'), 'endReached');
    await waitFor(() => expect(idsIn('Pending')).toHaveLength(length));
  }
  const pending = () => jobs.filter(({ stage }) => stage === 'pending').map(({ id }) => id);

  await move(jobs[0]);
  expect(idsIn('Pending')).toEqual(pending());

  api.answers.listJobs = () => new Promise(() => undefined);
  await move(jobs[300]);
  expect(idsIn('Pending')).toEqual(pending());
  expect(idsIn('Shot')).toEqual([jobs[0].id, jobs[300].id]);
});
