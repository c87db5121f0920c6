import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'wickline.accessToken';

export function readToken(): Promise<string | null> {
  return SecureStore.getItemAsync(TOKEN_KEY);
}

export function writeToken(token: string): Promise<void> {
  return SecureStore.setItemAsync(TOKEN_KEY, token, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

export function deleteToken(): Promise<void> {
  return SecureStore.deleteItemAsync(TOKEN_KEY);
}

/** Only a browser has other tabs that share the token. */
export function subscribeToTokenChanges(_handler: () => void): () => void {
  return () => {};
}
