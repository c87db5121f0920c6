import type { UseQueryResult } from '@tanstack/react-query';

import type { JobStatus } from '@/api/generated/types.gen';
import { Card, ErrorState, ProgressBar, Row, Text } from '@/components';
import { formatPercent } from '@/formatting';

import { ResultSkeleton } from './RunUnavailable';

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
      <Card>
        <Row justify="space-between">
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="dataSmall" color="textSecondary">
            {job.status === 'queued' ? 'Starting' : formatPercent(100 * job.progress, 0)}
          </Text>
        </Row>
        <ProgressBar fraction={job.progress} label={title} />
        <Text variant="caption" color="textTertiary">
          It keeps running if you leave this screen.
        </Text>
      </Card>
      <ResultSkeleton label="Waiting for the result" />
    </>
  );
}
