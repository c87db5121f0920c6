import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryOptions, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { ZodType } from 'zod';

import { getUserStorageKey, parseStoredJson, useSession } from '@/session';

interface StoredRecord {
  id: string;
}

interface RecordStore<Item> {
  load: () => Promise<Item[]>;
  put: (item: Item) => Promise<void>;
  remove: (id: string) => Promise<void>;
}

// Part of each key. Raise it for an incompatible schema, and migrate the older keys' records.
const FORMAT_VERSION = 1;
const NO_RECORDS: never[] = [];

async function readRecords<Item>(keyPrefix: string, schema: ZodType<Item>): Promise<Item[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const entries = await AsyncStorage.multiGet(keys);
  // A record that cannot be parsed stays on the device, and does not hide the others.
  return entries.flatMap(([, json]) => parseStoredJson(schema, json) ?? []);
}

/** Each record has its own key, so that two browser tabs cannot overwrite each other's records. */
function createRecordStore<Item extends StoredRecord>(
  queryClient: QueryClient,
  keyPrefix: string,
  schema: ZodType<Item>,
) {
  const query = queryOptions({
    queryKey: ['storedRecords', keyPrefix],
    queryFn: () => readRecords(keyPrefix, schema),
    staleTime: 'static',
    meta: { persist: false },
  });
  const load = () => queryClient.ensureQueryData(query);

  async function replaceInCache(id: string, replacements: Item[]): Promise<void> {
    await load();
    queryClient.setQueryData(query.queryKey, (items: Item[] = []) => [
      ...replacements,
      ...items.filter((item) => item.id !== id),
    ]);
  }

  const store: RecordStore<Item> = {
    load,
    async put(item) {
      await AsyncStorage.setItem(keyPrefix + item.id, JSON.stringify(item));
      await replaceInCache(item.id, [item]);
    },
    async remove(id) {
      await AsyncStorage.removeItem(keyPrefix + id);
      await replaceInCache(id, []);
    },
  };
  return { query, store };
}

/** Keeps the signed-in user's records on the device, across restarts and sign-outs. */
export function useStoredRecords<Item extends StoredRecord>(name: string, schema: ZodType<Item>) {
  const queryClient = useQueryClient();
  const keyPrefix = getUserStorageKey(useSession().userId, `${name}.v${FORMAT_VERSION}.`);
  const { query, store } = useMemo(
    () => createRecordStore(queryClient, keyPrefix, schema),
    [queryClient, keyPrefix, schema],
  );
  const { data, isPending } = useQuery(query);
  const records: Item[] = data ?? NO_RECORDS;
  return { records, isPending, store };
}
