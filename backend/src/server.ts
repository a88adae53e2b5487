import { productionAdapters } from './adapters/production';
import { startBackend } from './backend';
import { startCrashReports } from './config/crashReports';
import { runProgram } from './config/program';

await runProgram(async (settings) => {
  await startCrashReports(settings.SENTRY_DSN);
  const backend = await startBackend(settings, productionAdapters(settings));
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await backend.stop();
});
