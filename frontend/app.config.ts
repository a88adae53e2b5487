import type { ConfigContext, ExpoConfig } from 'expo/config';

// A phone build learns its server's address here. The rest of the configuration is in app.json.
const withServerAddress = ({ config }: ConfigContext): Partial<ExpoConfig> => ({
  ...config,
  extra: { serverAddress: process.env.PUBLIC_URL },
});

export default withServerAddress;
