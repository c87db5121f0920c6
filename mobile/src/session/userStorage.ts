import AsyncStorage from '@react-native-async-storage/async-storage';

/** Returns the AsyncStorage key of one user's value. `eraseUserStorage` removes all of them. */
export function getUserStorageKey(userId: string, name: string): string {
  return `wickline.user.${userId}.${name}`;
}

export function getQueryCacheKey(userId: string): string {
  return getUserStorageKey(userId, 'queries');
}

export async function eraseUserStorage(userId: string): Promise<void> {
  const prefix = getUserStorageKey(userId, '');
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefix)));
}
