import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { useSessionStore } from '@/session/sessionStore';
import { getQueryCacheKey } from '@/session/userStorage';

import { ApiError } from './errors';

const CACHE_MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;
// Android cannot read back an AsyncStorage value above 2 MB.
const MAX_PERSISTED_LENGTH = 1_500_000;

function shouldRetry(failureCount: number, error: Error): boolean {
  // After a timeout the user has waited long enough, and gets the retry button.
  const isRetryable = error instanceof ApiError && error.isTransient && error.code !== 'timeout';
  return isRetryable && failureCount < 1;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Requests fail offline instead of pausing, so that no screen loads forever.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        gcTime: CACHE_MAX_AGE_MS,
        retry: shouldRetry,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Keeps the newest queries that fit in MAX_PERSISTED_LENGTH, without their last error. */
function serializeCache(client: PersistedClient): string {
  const newestFirst = [...client.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries: typeof newestFirst = [];
  let totalLength = 0;
  for (const query of newestFirst) {
    const length = JSON.stringify(query).length;
    if (totalLength + length > MAX_PERSISTED_LENGTH) continue;
    totalLength += length;
    queries.push({ ...query, state: { ...query.state, status: 'success', error: null } });
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function createPersistOptions(
  userId: string,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  const storage = {
    getItem: AsyncStorage.getItem,
    removeItem: AsyncStorage.removeItem,
    // Writes are throttled, and one that lands after sign-out would bring the cache back.
    async setItem(key: string, value: string): Promise<void> {
      if (useSessionStore.getState().session?.userId !== userId) return;
      await AsyncStorage.setItem(key, value);
    },
  };
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: getQueryCacheKey(userId),
      serialize: serializeCache,
    }),
    maxAge: CACHE_MAX_AGE_MS,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && meta?.persist !== false,
    },
  };
}
