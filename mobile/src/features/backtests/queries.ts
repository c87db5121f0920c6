import { useNavigation } from '@react-navigation/native';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { requestData, useServerEvent } from '@/api';
import type { BacktestRequest, BacktestRunResponse } from '@/api/generated/types.gen';
import { zBacktestRunResponse } from '@/api/generated/zod.gen';
import { showRequestError } from '@/components';
import { isUnfinished, JOB_POLL_INTERVAL_MS } from '@/features/jobs/jobStatus';

export type BacktestRun = BacktestRunResponse;

interface CoinBacktestRequest {
  sourceRunId: string;
  symbol: string;
}

type RunMutation<Request> = UseMutationResult<BacktestRun, Error, Request>;

function getRunQueryKey(runId: string) {
  return ['backtests', runId] as const;
}

/** Polls until both the run and its significance test have finished. */
export function useBacktestRun(runId: string): UseQueryResult<BacktestRun> {
  const query = useQuery({
    queryKey: getRunQueryKey(runId),
    queryFn: ({ signal }) =>
      requestData(zBacktestRunResponse, { url: `/backtests/${runId}`, signal }),
    refetchInterval: ({ state: { data, error } }) =>
      !error && (isUnfinished(data?.status) || isUnfinished(data?.significanceStatus))
        ? JOB_POLL_INTERVAL_MS
        : false,
  });
  // An edit makes the run outdated, and deleting the strategy deletes the run.
  useServerEvent('strategiesChanged', () => void query.refetch());
  return query;
}

function useRunMutation<Request>(
  submitRequest: (request: Request) => Promise<BacktestRun>,
): RunMutation<Request> {
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  return useMutation<BacktestRun, Error, Request>({
    mutationFn: submitRequest,
    onSuccess(run) {
      queryClient.setQueryData(getRunQueryKey(run.id), run);
      navigation.navigate('BacktestResult', { runId: run.id });
    },
    onError: showRequestError,
  });
}

/** Submits a backtest of the strategy's saved rules, and shows it on the Backtest Result screen. */
export function useStartBacktest(): RunMutation<BacktestRequest> {
  return useRunMutation((data) =>
    requestData(zBacktestRunResponse, { url: '/backtests', method: 'POST', data }),
  );
}

/** Shows one coin of the comparison of `sourceRunId` on the Backtest Result screen. */
export function useOpenCoinBacktest(): RunMutation<CoinBacktestRequest> {
  return useRunMutation(({ sourceRunId, symbol }) =>
    requestData(zBacktestRunResponse, {
      url: `/backtests/${sourceRunId}/comparison/coins/${encodeURIComponent(symbol)}`,
      method: 'POST',
    }),
  );
}
