import { withoutPersonalData } from '@dormer/domain';

let capture: ((error: unknown) => void) | undefined;

/** Without a DSN, Sentry is not even loaded. */
export async function startCrashReports(dsn?: string) {
  if (!dsn) return;
  const Sentry = await import('@sentry/node');
  Sentry.initWithoutDefaultIntegrations({
    dsn,
    integrations: [Sentry.onUncaughtExceptionIntegration()],
    beforeSend: withoutPersonalData,
  });
  capture = Sentry.captureException;
}

export const reportCrash = (error: unknown) => capture?.(error);
