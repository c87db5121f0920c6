import type { ComponentProps } from 'react';

import { ErrorState, Screen, StackHeader, StatusPill } from '@/components';
import { useBacktestRun, type BacktestRun } from '@/features/backtests/queries';
import { RunHeading } from '@/features/backtests/RunHeading';
import { getAvailableRun, RunUnavailable } from '@/features/backtests/RunUnavailable';
import { JobFailure } from '@/features/jobs/JobFailure';
import { JobProgress } from '@/features/jobs/JobProgress';
import { ResultSkeleton } from '@/features/jobs/ResultSkeleton';
import { formatCount } from '@/formatting';
import type { RootScreenProps } from '@/navigation/routes';

import { CoinSpecificRules } from './CoinSpecificRules';
import { ComparisonList } from './ComparisonList';
import { useComparison, type ComparisonQuery } from './queries';

export function ComparisonScreen({ route }: RootScreenProps<'Comparison'>) {
  const query = useBacktestRun(route.params.runId);
  const run = getAvailableRun(query);
  if (run?.coinSpecificConditions.length === 0) return <ComparableRun run={run} />;
  return (
    <ComparisonLayout run={run}>
      {run ? <CoinSpecificRules run={run} /> : <RunUnavailable query={query} />}
    </ComparisonLayout>
  );
}

function ComparisonLayout({
  run,
  ...props
}: ComponentProps<typeof Screen> & { run?: BacktestRun }) {
  const period = run && <StatusPill label={formatCount(run.months, 'month')} />;
  return <Screen header={<StackHeader title="Test on all coins" trailing={period} />} {...props} />;
}

function ComparableRun({ run }: { run: BacktestRun }) {
  const comparison = useComparison(run.id);
  const result = comparison.query.data?.result;
  if (result) {
    return (
      <ComparisonLayout run={run} scroll={false}>
        <ComparisonList run={run} result={result} />
      </ComparisonLayout>
    );
  }
  return (
    <ComparisonLayout run={run}>
      <RunHeading run={run} subject="All coins" />
      <ComparisonStatus {...comparison} />
    </ComparisonLayout>
  );
}

function ComparisonStatus({ query, restart }: ComparisonQuery) {
  const { data: job, error } = query;
  if (job?.status === 'failed') {
    return <JobFailure title="The test failed" reason={job.error} onRetry={restart} />;
  }
  if (job) return <JobProgress title="Testing each coin" job={job} query={query} />;
  if (error) return <ErrorState title="Couldn't start the test" error={error} onRetry={restart} />;
  return <ResultSkeleton label="Starting the test" />;
}
