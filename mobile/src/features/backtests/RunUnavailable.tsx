import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import FileX from 'lucide-react-native/icons/file-x';

import { EmptyState, ErrorState, Row, Skeleton, SkeletonGroup } from '@/components';
import { radii } from '@/theme';

import { isNotFoundError, type BacktestRun } from './queries';

/** Returns the run, even a cached one, unless the server says that it no longer exists. */
export function getAvailableRun(query: UseQueryResult<BacktestRun>): BacktestRun | undefined {
  return isNotFoundError(query.error) ? undefined : query.data;
}

export function ResultSkeleton({ label }: { label: string }) {
  return (
    <SkeletonGroup label={label}>
      <Skeleton height={210} radius={radii.lg} />
      <Row justify="space-between">
        {[0, 1, 2].map((index) => (
          <Skeleton key={index} width="31%" height={64} radius={radii.md} />
        ))}
      </Row>
      <Skeleton height={110} radius={radii.lg} />
    </SkeletonGroup>
  );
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
          label: 'Open Strategies',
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
