import {
  queryOptions,
  useQuery,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { requestData } from '@/api';
import type { StrategyResponse } from '@/api/generated/types.gen';
import { zListStrategiesResponse } from '@/api/generated/zod.gen';

export const STRATEGIES_QUERY_KEY = ['strategies'] as const;

// The live state is polled, because a stalled feed sends no event.
export const LIVE_POLL_INTERVAL_MS = 60_000;

export const strategiesQuery = queryOptions({
  queryKey: STRATEGIES_QUERY_KEY,
  queryFn: ({ signal }) => requestData(zListStrategiesResponse, { url: '/strategies', signal }),
});

export function useStrategies(): UseQueryResult<StrategyResponse[]> {
  return useQuery(strategiesQuery);
}

/** The query's data is null when the user has no strategy with `strategyId`. */
export function useStrategy(
  strategyId: string | null | undefined,
): UseQueryResult<StrategyResponse | null> {
  return useQuery({
    ...strategiesQuery,
    select: (strategies) => strategies.find(({ id }) => id === strategyId) ?? null,
  });
}

function updateCache(
  queryClient: QueryClient,
  update: (strategies: StrategyResponse[]) => StrategyResponse[],
): void {
  queryClient.setQueryData(strategiesQuery.queryKey, (strategies = []) => update(strategies));
  // Replaces any request in flight, whose older response would undo the update.
  void queryClient.invalidateQueries({ queryKey: STRATEGIES_QUERY_KEY });
}

export function cacheStrategy(queryClient: QueryClient, strategy: StrategyResponse): void {
  updateCache(queryClient, (strategies) =>
    strategies.some(({ id }) => id === strategy.id)
      ? strategies.map((cached) => (cached.id === strategy.id ? strategy : cached))
      : [strategy, ...strategies],
  );
}

export function evictStrategy(queryClient: QueryClient, strategyId: string): void {
  updateCache(queryClient, (strategies) => strategies.filter(({ id }) => id !== strategyId));
}
