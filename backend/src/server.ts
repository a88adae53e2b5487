import { productionAdapters } from './adapters/production';
import { startBackend } from './backend';
import { runProgram } from './config/program';

await runProgram(async (settings) => {
  const backend = await startBackend(settings, productionAdapters(settings));
  await new Promise((resolve) => process.once('SIGINT', resolve).once('SIGTERM', resolve));
  await backend.stop();
});
