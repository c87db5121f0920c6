import type { UseQueryResult } from '@tanstack/react-query';

import { useIsOnline } from '@/api';
import { Banner, OfflineBanner, Screen, StackHeader, StatusPill } from '@/components';
import { JobFailure } from '@/features/jobs/JobFailure';
import { JobProgress } from '@/features/jobs/JobProgress';
import { formatCount } from '@/formatting';
import type { RootScreenProps } from '@/navigation/routes';

import { PeriodPicker } from './PeriodPicker';
import { useBacktestRun, useOpenCoinBacktest, useStartBacktest, type BacktestRun } from './queries';
import { ResultActions } from './ResultActions';
import { ResultList } from './ResultList';
import { ResultSummary } from './ResultSummary';
import { RunHeading } from './RunHeading';
import { getAvailableRun, RunUnavailable } from './RunUnavailable';

const TITLE = 'Backtest';

export function BacktestResultScreen({ route }: RootScreenProps<'BacktestResult'>) {
  const query = useBacktestRun(route.params.runId);
  const run = getAvailableRun(query);
  if (run) return <RunScreen key={run.id} run={run} query={query} />;
  return (
    <Screen header={<StackHeader title={TITLE} />}>
      <RunUnavailable query={query} />
    </Screen>
  );
}

function RunScreen({ run, query }: { run: BacktestRun; query: UseQueryResult<BacktestRun> }) {
  const isOnline = useIsOnline();
  const startBacktest = useStartBacktest();
  const openCoinBacktest = useOpenCoinBacktest();
  const { strategyId, sourceRunId, symbol, months } = run;
  const isStarting = startBacktest.isPending || openCoinBacktest.isPending;

  function runAgain() {
    if (isStarting) return;
    if (sourceRunId) openCoinBacktest.mutate({ sourceRunId, symbol });
    else startBacktest.mutate({ strategyId, months });
  }

  const period = sourceRunId ? (
    <StatusPill label={formatCount(months, 'month')} />
  ) : (
    <PeriodPicker
      months={months}
      onChange={(choice) => startBacktest.mutate({ strategyId, months: choice })}
      isLoading={isStarting}
      disabled={!isOnline}
    />
  );
  const header = <StackHeader title={TITLE} trailing={period} />;

  if (run.status !== 'done') {
    return (
      <Screen header={header}>
        <RunHeading run={run} />
        {run.status === 'failed' ? (
          <JobFailure title="The backtest failed" reason={run.error} onRetry={runAgain} />
        ) : (
          <JobProgress title="Simulating trades" job={run} query={query} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      scroll={false}
      header={header}
      footer={<ResultActions run={run} onRunAgain={runAgain} isStarting={isStarting} />}
    >
      <ResultList run={run} onRefresh={query.refetch}>
        <OfflineBanner message="You're offline. Testing again and going live need a connection." />
        <RunHeading run={run} />
        {run.isOutdated && (
          <Banner tone="warning" message="Outdated: the strategy was edited after this backtest." />
        )}
        <ResultSummary run={run} />
      </ResultList>
    </Screen>
  );
}
