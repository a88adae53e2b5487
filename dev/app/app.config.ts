import type { ExpoConfig } from 'expo/config';
import shipped from '../../frontend/app.json';

const config = JSON.parse(
  JSON.stringify(shipped.expo).replaceAll('./assets/', '../../frontend/assets/'),
) as ExpoConfig;

// Other identifiers, so that it can be installed beside the real app.
export default {
  ...config,
  name: 'Dormer Dev',
  scheme: 'dormer-dev',
  ios: { ...config.ios, bundleIdentifier: 'app.dormer.team.dev' },
  android: { ...config.android, package: 'app.dormer.team.dev' },
  extra: { serverAddress: process.env.PUBLIC_URL ?? 'http://localhost:4000' },
} satisfies ExpoConfig;
