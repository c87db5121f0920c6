import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildAccessToken, USER_ID } from '@/testing/accounts';

import { endSession, restoreSession, startSession, useSessionStore } from './sessionStore';
import { readToken, writeToken } from './tokenStorage';
import { eraseUserStorage, getQueryCacheKey, getUserStorageKey } from './userStorage';

const DRAFTS_KEY = getUserStorageKey(USER_ID, 'drafts');

test("a stored token restores the session with the token's plan", async () => {
  await writeToken(buildAccessToken({ plan: 'pro' }));

  await restoreSession();

  expect(useSessionStore.getState().session).toMatchObject({ userId: USER_ID, plan: 'pro' });
});

test('an expired token is discarded', async () => {
  await writeToken(buildAccessToken({ exp: 1_000_000_000 }));

  await restoreSession();

  expect(useSessionStore.getState()).toMatchObject({ session: null, endReason: 'expired' });
  expect(await readToken()).toBeNull();
});

test('ending a session removes the token and the cache, and keeps the drafts', async () => {
  await startSession(buildAccessToken());
  await AsyncStorage.setItem(getQueryCacheKey(USER_ID), '{}');
  await AsyncStorage.setItem(DRAFTS_KEY, '[]');

  await endSession('expired');

  expect(await readToken()).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([DRAFTS_KEY]);
});

test("erasing a user's storage leaves other users' values", async () => {
  const otherKey = getUserStorageKey('another-user', 'drafts');
  await AsyncStorage.setItem(DRAFTS_KEY, '[]');
  await AsyncStorage.setItem(otherKey, '[]');

  await eraseUserStorage(USER_ID);

  expect(await AsyncStorage.getAllKeys()).toEqual([otherKey]);
});
