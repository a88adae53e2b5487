import { withoutPersonalData } from '@dormer/domain';
import Constants from 'expo-constants';

/** Starts Sentry, and gives the function that reports to it. Without a DSN it is not even loaded. */
export function startCrashReports() {
  const dsn: unknown = Constants.expoConfig?.extra?.sentryDsn;
  if (typeof dsn !== 'string' || !dsn) return undefined;

  const started = import('@sentry/react-native').then((Sentry) => {
    Sentry.init({
      dsn,
      beforeSend: withoutPersonalData,
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      // The native layer sends its reports by itself, with a device id and without `beforeSend`.
      enableNative: false,
    });
    return Sentry;
  });
  return (error: unknown) => void started.then((Sentry) => Sentry.captureException(error));
}
