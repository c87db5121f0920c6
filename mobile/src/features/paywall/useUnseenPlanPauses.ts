import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';

import type { StrategyResponse } from '@/api/generated/types.gen';
import { useStrategies } from '@/features/strategies/queries';
import { getUserStorageKey, parseStoredJson, useSession } from '@/session';

const SEEN_IDS_QUERY_KEY = ['seenPlanPauses'];

function isPausedByPlan({ pauseReason }: StrategyResponse): boolean {
  return pauseReason === 'planLimit' || pauseReason === 'timeframe';
}

function useSeenIds(): [string[] | undefined, (ids: string[]) => void] {
  const queryClient = useQueryClient();
  const storageKey = getUserStorageKey(useSession().userId, 'seenPlanPauses');
  const { data: seenIds } = useQuery({
    queryKey: SEEN_IDS_QUERY_KEY,
    queryFn: async (): Promise<string[]> =>
      parseStoredJson(z.string().array(), await AsyncStorage.getItem(storageKey)) ?? [],
    staleTime: 'static',
    meta: { persist: false },
  });
  const { mutate: saveSeenIds } = useMutation({
    onMutate: (ids: string[]) => queryClient.setQueryData(SEEN_IDS_QUERY_KEY, ids),
    mutationFn: (ids) => AsyncStorage.setItem(storageKey, JSON.stringify(ids)),
  });
  return [seenIds, saveSeenIds];
}

/** Returns the strategies that a downgrade paused and that this device has not reported yet. */
export function useUnseenPlanPauses(): { strategies: StrategyResponse[]; markAsSeen: () => void } {
  const allStrategies = useStrategies().data;
  const [seenIds, saveSeenIds] = useSeenIds();
  const paused = allStrategies?.filter(isPausedByPlan) ?? [];

  // A strategy that went live again is reported again by the next downgrade.
  useEffect(() => {
    if (!allStrategies || !seenIds) return;
    const liveIds = allStrategies.filter(({ status }) => status === 'live').map(({ id }) => id);
    const remainingIds = seenIds.filter((id) => !liveIds.includes(id));
    if (remainingIds.length < seenIds.length) saveSeenIds(remainingIds);
  }, [allStrategies, saveSeenIds, seenIds]);

  return {
    strategies: seenIds ? paused.filter(({ id }) => !seenIds.includes(id)) : [],
    markAsSeen: () => saveSeenIds(paused.map(({ id }) => id)),
  };
}
