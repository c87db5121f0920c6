import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { requestData } from '@/api';
import type {
  FinderJobListItem,
  FinderJobRequest,
  FinderJobResponse,
  FinderQuota,
} from '@/api/generated/types.gen';
import { zFinderJobResponse, zFinderQuota, zListFinderJobsResponse } from '@/api/generated/zod.gen';
import { isUnfinished, JOB_POLL_INTERVAL_MS } from '@/features/jobs/jobStatus';

const LIST_POLL_INTERVAL_MS = 2000;

const QUOTA_QUERY_KEY = ['finder', 'quota'] as const;
const JOB_LIST_QUERY_KEY = ['finder', 'jobs'] as const;

function getJobQueryKey(jobId: string) {
  return ['finder', 'job', jobId] as const;
}

export function useFinderQuota(): UseQueryResult<FinderQuota> {
  return useQuery({
    queryKey: QUOTA_QUERY_KEY,
    queryFn: ({ signal }) => requestData(zFinderQuota, { url: '/finder/quota', signal }),
  });
}

/** Reloads the quota when `failedCount` changes, because a failed job returns its search. */
function useQuotaRefresh(failedCount: number): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    if (failedCount > 0) void queryClient.invalidateQueries({ queryKey: QUOTA_QUERY_KEY });
  }, [failedCount, queryClient]);
}

export function useFinderJobs(): UseQueryResult<FinderJobListItem[]> {
  const query = useQuery({
    queryKey: JOB_LIST_QUERY_KEY,
    queryFn: ({ signal }) => requestData(zListFinderJobsResponse, { url: '/finder/jobs', signal }),
    refetchInterval: ({ state }) =>
      state.data?.some((job) => isUnfinished(job.status)) ? LIST_POLL_INTERVAL_MS : false,
  });
  useQuotaRefresh(query.data?.filter((job) => job.status === 'failed').length ?? 0);
  return query;
}

export function useFinderJob(jobId: string): UseQueryResult<FinderJobResponse> {
  const query = useQuery({
    queryKey: getJobQueryKey(jobId),
    queryFn: ({ signal }) =>
      requestData(zFinderJobResponse, { url: `/finder/jobs/${jobId}`, signal }),
    refetchInterval: ({ state: { data, error } }) =>
      !error && isUnfinished(data?.status) ? JOB_POLL_INTERVAL_MS : false,
  });
  useQuotaRefresh(query.data?.status === 'failed' ? 1 : 0);
  return query;
}

export function useCreateFinderJob(): UseMutationResult<
  FinderJobResponse,
  Error,
  FinderJobRequest
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (data) =>
      requestData(zFinderJobResponse, { url: '/finder/jobs', method: 'post', data }),
    onSuccess: (job) => queryClient.setQueryData(getJobQueryKey(job.id), job),
    // A request that timed out may still have created its job.
    onSettled: () => {
      void queryClient.invalidateQueries({ queryKey: QUOTA_QUERY_KEY });
      void queryClient.invalidateQueries({ queryKey: JOB_LIST_QUERY_KEY });
    },
  });
}
