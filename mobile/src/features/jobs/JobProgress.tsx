import type { UseQueryResult } from '@tanstack/react-query';

import type { JobStatus } from '@/api/generated/types.gen';
import { ErrorState } from '@/components';

import { ProgressCard } from './ProgressCard';
import { ResultSkeleton } from './ResultSkeleton';

interface JobProgressProps {
  title: string;
  job: { status: JobStatus; progress: number };
  /** The query that polls `job`. */
  query: Pick<UseQueryResult, 'error' | 'refetch'>;
}

export function JobProgress({ title, job, query }: JobProgressProps) {
  if (query.error) {
    return (
      <ErrorState title="Couldn't check the progress" error={query.error} onRetry={query.refetch} />
    );
  }
  return (
    <>
      <ProgressCard
        title={title}
        fraction={job.progress}
        statusText={job.status === 'queued' ? 'Starting' : undefined}
        note="It keeps running if you leave this screen."
      />
      <ResultSkeleton label="Waiting for the result" />
    </>
  );
}
