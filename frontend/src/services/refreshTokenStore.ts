import * as SecureStore from 'expo-secure-store';

const KEY = 'refreshToken';
// An upload may need a new access token just after the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const refreshTokenStore = {
  isCookie: false,
  read: async () => (await SecureStore.getItemAsync(KEY, OPTIONS)) ?? undefined,
  write: (token: string | undefined) =>
    token
      ? SecureStore.setItemAsync(KEY, token, OPTIONS)
      : SecureStore.deleteItemAsync(KEY, OPTIONS),
};
