import { teamTable, unreachable } from '@dormer/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { releases } from '../../../../test/support/releases';
import { openApp } from '../../../jest/openApp';
import { recordings } from '../../services/recordings';

test.each(releases)(
  'what release $version saved on a device opens whole, with no network',
  async ({ read }) => {
    const { at, job, rows } = JSON.parse(read('device.json'));
    jest.setSystemTime(Date.parse(at));
    await AsyncStorage.multiSet(rows);
    jest
      .spyOn(recordings, 'find')
      .mockResolvedValue({ name: 'note.m4a', bytes: 1, uri: '', contentType: '' });
    const noAnswers = Object.keys(teamTable).map((name) => [
      name,
      () => Promise.reject(unreachable()),
    ]);
    openApp(`/jobs/${job.id}`, Object.fromEntries(noAnswers));

    expect(await screen.findByText('Mark as edited')).toBeOnTheScreen();
    expect(screen.getByText(job.accessNotes)).toBeOnTheScreen();
    expect(await screen.findByText('2 waiting')).toBeOnTheScreen();
  },
);
