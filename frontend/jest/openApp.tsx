import { render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createLocalRealtime } from '../../dev/app/localRealtime';
import { createFakeApi, type Answers } from '../../test/support/fakeApi';
import { buildApp } from '../src/buildApp';
// Compiled now, or the first test would time out waiting for its screen.
import '../src/screens';
import type { Services } from '../src/services/services';

/** Draws the whole phone app at an address, such as /jobs/…, over the fake API. */
export function openApp(path: string, answers: Answers, services: Partial<Services> = {}) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`dormer://app${path}`);
  const api = createFakeApi(answers);
  const realtime = createLocalRealtime();
  const App = buildApp({ origin: 'http://localhost', api, realtime, ...services });
  return { ...render(<App />), api, realtime };
}
