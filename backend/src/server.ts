import { productionAdapters } from './adapters/production';
import { startBackend } from './backend';
import { startCrashReports } from './config/crashReports';
import { runProgram } from './config/program';

await runProgram(async (settings) => {
  await startCrashReports(settings.SENTRY_DSN);
  const backend = await startBackend(settings, productionAdapters(settings));
  await new Promise((resolve, reject) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
    void backend.workerEnded?.finally(() => reject(new Error('The worker has given up.')));
  });
  await backend.stop();
});
