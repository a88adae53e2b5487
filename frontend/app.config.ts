import type { ConfigContext, ExpoConfig } from 'expo/config';

// A build takes two settings from its environment. The rest of the configuration is in app.json.
const withSettings = ({ config }: ConfigContext): Partial<ExpoConfig> => ({
  ...config,
  extra: { serverAddress: process.env.PUBLIC_URL, sentryDsn: process.env.SENTRY_DSN },
});

export default withSettings;
