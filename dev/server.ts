// The server's dev entry point: the real backend, with stand-ins handed in.
import { productionAdapters } from '../backend/src/adapters/production';
import { startBackend } from '../backend/src/backend';
import { cannedAssistant } from '../test/assistant/cannedAssistant';
import { loggingPush } from './loggingPush';
import { devSettings } from './settings';

const real = productionAdapters(devSettings);
await startBackend(devSettings, {
  ...real,
  push: loggingPush,
  assistant: real.assistant ?? cannedAssistant,
});
