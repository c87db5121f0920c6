import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { endSession, getQueryCacheKey, startSession } from '@/session';
import { buildAccessToken, USER_ID } from '@/testing/accounts';

import { createPersistOptions } from './queryCache';

let queryClient;

function createClient() {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
}

function saveCache() {
  return persistQueryClientSave({ queryClient, ...createPersistOptions(USER_ID) });
}

async function restoreCache(userId = USER_ID) {
  const restoredClient = createClient();
  await persistQueryClientRestore({ queryClient: restoredClient, ...createPersistOptions(userId) });
  return restoredClient;
}

beforeEach(async () => {
  await startSession(buildAccessToken());
  queryClient = createClient();
  queryClient.setQueryData(['coins'], ['BTC']);
});

test('data whose last refetch failed is restored without the error', async () => {
  await queryClient.prefetchQuery({ queryKey: ['coins'], queryFn: () => Promise.reject('failed') });
  await saveCache();

  const state = (await restoreCache()).getQueryState(['coins']);

  expect(state).toMatchObject({ data: ['BTC'], status: 'success', error: null });
});

test("another user restores nothing of this user's cache", async () => {
  await saveCache();

  expect((await restoreCache('another-user')).getQueryData(['coins'])).toBeUndefined();
});

test('the older of two large queries is left out when both do not fit', async () => {
  const largeData = 'x'.repeat(1_000_000);
  queryClient.setQueryData(['older'], largeData, { updatedAt: Date.now() - 2000 });
  queryClient.setQueryData(['newer'], largeData, { updatedAt: Date.now() - 1000 });
  await saveCache();

  const queries = (await restoreCache()).getQueryCache().getAll();

  expect(queries.map(({ queryKey }) => queryKey)).toEqual([['coins'], ['newer']]);
});

test('a write that lands after sign-out is dropped', async () => {
  await endSession('signedOut');

  await saveCache();

  expect(await AsyncStorage.getItem(getQueryCacheKey(USER_ID))).toBeNull();
});
