import Constants from 'expo-constants';

export function serverAddress(): string {
  const address: unknown = Constants.expoConfig?.extra?.serverAddress;
  if (typeof address !== 'string') throw new Error('Set PUBLIC_URL when building for a phone');
  return address.replace(/\/+$/, '');
}
