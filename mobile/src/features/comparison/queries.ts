import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { requestData } from '@/api';
import type { ComparisonResponse } from '@/api/generated/types.gen';
import { zComparisonResponse } from '@/api/generated/zod.gen';
import { isUnfinished, JOB_POLL_INTERVAL_MS } from '@/features/jobs/jobStatus';

export interface ComparisonQuery {
  query: UseQueryResult<ComparisonResponse>;
  /** Submits a failed comparison again. */
  restart: () => void;
}

/** Submits the run's comparison, which returns the existing one if there is one, and polls it. */
export function useComparison(runId: string): ComparisonQuery {
  const queryClient = useQueryClient();
  const queryKey = ['comparisons', runId];
  const query = useQuery({
    queryKey,
    queryFn: ({ signal }) =>
      requestData(zComparisonResponse, {
        url: `/backtests/${runId}/comparison`,
        method: queryClient.getQueryData(queryKey) ? 'GET' : 'POST',
        signal,
      }),
    // A finished comparison never changes.
    staleTime: ({ state }) => (state.data?.status === 'done' ? Infinity : 0),
    refetchInterval: ({ state }) =>
      !state.error && isUnfinished(state.data?.status) ? JOB_POLL_INTERVAL_MS : false,
  });
  return { query, restart: () => void queryClient.resetQueries({ queryKey }) };
}
