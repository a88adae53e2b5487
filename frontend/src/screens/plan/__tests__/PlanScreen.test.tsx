import { fireEvent, screen } from '@testing-library/react-native';
import { meAs, pipelineOf } from '../../../../../test/support/records';
import { openApp } from '../../../../jest/openApp';

test('with a store, an owner subscribes and the read-only banner goes', async () => {
  const me = meAs('owner', { plan: 'expired' });
  const billing = {
    status: async () => me.company.plan,
    async purchase() {
      me.company.plan = 'active';
      realtime.emit({ type: 'company.updated', data: {} });
    },
  };
  const { realtime } = openApp('/settings/plan', { getMe: () => me }, { billing });

  fireEvent.press(await screen.findByText('Subscribe'));
  expect(await screen.findByText('Gable Media has all of Dormer.')).toBeOnTheScreen();
  expect(screen.queryByText(/read-only/)).toBeNull();
});

test('after the trial, the crew are told whom to ask', async () => {
  const me = meAs('editor', { plan: 'trial', trialEndsAt: '2020-01-01T00:00:00.000Z' });
  openApp('', { getMe: () => me, getPipeline: () => pipelineOf([]) });
  expect(await screen.findByText(/read-only. Ask an owner/)).toBeOnTheScreen();
  expect(screen.queryByText('See plan')).toBeNull();
});
