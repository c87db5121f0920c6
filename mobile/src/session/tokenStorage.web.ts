// Browsers have no keychain, so the web client keeps the token in localStorage.
import AsyncStorage from '@react-native-async-storage/async-storage';

const TOKEN_KEY = 'wickline.accessToken';

export function readToken(): Promise<string | null> {
  return AsyncStorage.getItem(TOKEN_KEY);
}

export function writeToken(token: string): Promise<void> {
  return AsyncStorage.setItem(TOKEN_KEY, token);
}

export function deleteToken(): Promise<void> {
  return AsyncStorage.removeItem(TOKEN_KEY);
}

/** Calls `handler` when another tab writes or deletes the token. */
export function subscribeToTokenChanges(handler: () => void): () => void {
  function handleStorageEvent({ key }: StorageEvent): void {
    // `key` is null when the whole storage was cleared.
    if (key === TOKEN_KEY || key === null) handler();
  }
  window.addEventListener('storage', handleStorageEvent);
  return () => window.removeEventListener('storage', handleStorageEvent);
}
