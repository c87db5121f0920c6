import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import FileX from 'lucide-react-native/icons/file-x';

import { isNotFoundError } from '@/api';
import { EmptyState, ErrorState } from '@/components';
import { ResultSkeleton } from '@/features/jobs/ResultSkeleton';

import type { BacktestRun } from './queries';

/** Returns the run, even a cached one, unless the server says that it no longer exists. */
export function getAvailableRun(query: UseQueryResult<BacktestRun>): BacktestRun | undefined {
  return isNotFoundError(query.error) ? undefined : query.data;
}

/** The loading, error or deleted state of a screen whose run is not available. */
export function RunUnavailable({ query }: { query: UseQueryResult<BacktestRun> }) {
  const navigation = useNavigation();
  if (isNotFoundError(query.error)) {
    return (
      <EmptyState
        icon={FileX}
        title="This backtest is gone"
        message="Its strategy was deleted, or a newer backtest replaced it."
        action={{
          label: 'Open strategies',
          onPress: () => navigation.navigate('Tabs', { screen: 'Strategies' }, { pop: true }),
        }}
      />
    );
  }
  if (query.error) {
    return (
      <ErrorState title="Couldn't load the backtest" error={query.error} onRetry={query.refetch} />
    );
  }
  return <ResultSkeleton label="Loading the backtest" />;
}
