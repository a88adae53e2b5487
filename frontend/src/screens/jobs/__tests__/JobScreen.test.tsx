import { Refusal } from '@dormer/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { aJob, meAs, pipelineOf } from '../../../../../test/support/records';
import { openApp } from '../../../../jest/openApp';

function openJob(role, answers = {}) {
  const [job, me] = [aJob(), meAs(role)];
  return {
    job,
    ...openApp(`/jobs/${job.id}`, {
      getMe: () => me,
      getJob: () => job,
      getPipeline: () => pipelineOf([job]),
      ...answers,
    }),
  };
}

test('someone else’s move shows without a touch', async () => {
  const { job, realtime } = openJob('editor');
  await screen.findByText('Mark as shot');
  expect(screen.queryByText('Edit job')).toBeNull();

  Object.assign(job, { stage: 'shot', updatedAt: '2027-06-02T00:00:00.000Z' });
  act(() => realtime.emit({ type: 'job.stage_changed', data: { ...job, jobId: job.id } }));
  expect(await screen.findByText('Mark as edited')).toBeOnTheScreen();
});

test('a refused move springs back and says why', async () => {
  openJob('owner', {
    moveJob: () => Promise.reject(new Refusal('JOB_CHANGED', 'Job changed elsewhere; refreshed')),
  });
  fireEvent.press(await screen.findByText('Mark as shot'));
  expect(await screen.findByText(/Job changed elsewhere; refreshed/)).toBeOnTheScreen();
  expect(await screen.findByText('Mark as shot')).toBeOnTheScreen();
});

test('with no server and nothing saved, the app offers a retry and signs nobody out', async () => {
  const { api } = openJob('owner', { getMe: () => Promise.reject(new Refusal('UNREACHABLE', '')) });
  const retry = await screen.findByText('Retry');
  api.answers.getMe = jest.fn().mockReturnValue(meAs('owner'));
  fireEvent.press(retry);
  expect(await screen.findByText('Edit job')).toBeOnTheScreen();
});
