import { onlineManager, useMutation, useQueryClient } from '@tanstack/react-query';

import { isNotFoundError, requestData, sendRequest } from '@/api';
import type { StrategyResponse } from '@/api/generated/types.gen';
import { zStrategyResponse } from '@/api/generated/zod.gen';
import { showRequestError } from '@/components';

import {
  DRAFT_MUTATION_SCOPE,
  isDeferrable,
  uploadDraft,
  useDrafts,
  type Draft,
} from './drafts/drafts';
import { useUnsavedEdits } from './editor/unsavedEdits';
import { cacheStrategy, evictStrategy, STRATEGIES_QUERY_KEY, strategiesQuery } from './queries';

export function useStatusMutation(action: 'live' | 'pause') {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (strategyId: string) =>
      requestData(zStrategyResponse, {
        method: 'POST',
        url: `/strategies/${strategyId}/${action}`,
      }),
    onSuccess: (strategy) => cacheStrategy(queryClient, strategy),
    onError: showRequestError,
  });
}

async function uploadIfReachable(draft: Draft): Promise<StrategyResponse | null> {
  if (!onlineManager.isOnline()) return null;
  try {
    return await uploadDraft(draft);
  } catch (error) {
    if (isDeferrable(error)) return null;
    throw error;
  }
}

/** Resolves to the server's strategy, or to null when the save was kept as a draft instead. */
export function useSaveStrategy() {
  const queryClient = useQueryClient();
  const { store } = useDrafts();
  return useMutation({
    scope: DRAFT_MUTATION_SCOPE,
    async mutationFn(draft: Draft) {
      const strategy = await uploadIfReachable(draft);
      if (strategy) {
        cacheStrategy(queryClient, strategy);
        await store.remove(draft.id);
      } else {
        await store.put(draft);
      }
      return strategy;
    },
    // A refusal can mean that the server has a newer version or status than the cache.
    onError: () => queryClient.invalidateQueries({ queryKey: STRATEGIES_QUERY_KEY }),
  });
}

async function deleteRemoteStrategy(strategyId: string): Promise<void> {
  try {
    await sendRequest({ method: 'DELETE', url: `/strategies/${strategyId}` });
  } catch (error) {
    if (!isNotFoundError(error)) throw error;
  }
}

export function useDeleteStrategy(onDeleted: () => void) {
  const queryClient = useQueryClient();
  const drafts = useDrafts();
  const unsavedEdits = useUnsavedEdits();
  return useMutation({
    scope: DRAFT_MUTATION_SCOPE,
    async mutationFn(strategyId: string) {
      const strategies = queryClient.getQueryData(strategiesQuery.queryKey);
      if (strategies?.some(({ id }) => id === strategyId)) {
        await deleteRemoteStrategy(strategyId);
        evictStrategy(queryClient, strategyId);
      }
      await drafts.store.remove(strategyId);
      await unsavedEdits.store.remove(strategyId);
    },
    onSuccess: onDeleted,
  });
}
