import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { aJob, meAs, pipelineOf } from '../../../../../test/support/records';
import { openApp } from '../../../../jest/openApp';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 30.25581234, longitude: -97.7644 } }),
}));

async function pressUseMyLocation(status: string) {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ status });
  let job = { ...aJob(), lat: null, lng: null };
  const me = meAs('owner');
  openApp(`/jobs/${job.id}`, {
    getMe: () => me,
    getJob: () => job,
    getPipeline: () => pipelineOf([job]),
    setJobPin: ({ pin }) => (job = { ...job, ...pin }),
  });
  fireEvent.press(await screen.findByText('Set pin'));
  const locate = await screen.findByText('Use my location');
  await act(async () => fireEvent.press(locate));
}

test('a phone pins where it stands, and draws the map in a web view without scripts', async () => {
  await pressUseMyLocation('granted');
  await screen.findByDisplayValue('30.255812, -97.7644');
  fireEvent.press(screen.getByText('Save pin'));
  fireEvent(await screen.findByLabelText('Zoom in'), 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });
  await waitFor(() =>
    expect(screen.UNSAFE_getByType('WebView').props).toMatchObject({
      javaScriptEnabled: false,
      source: { html: expect.stringContaining('>Austin<') },
    }),
  );
});

test('a denied location leads to settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await pressUseMyLocation('denied');
  fireEvent.press(await screen.findByText('Open settings'));
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
});
