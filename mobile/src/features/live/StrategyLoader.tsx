import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import type { StrategyResponse } from '@/api/generated/types.gen';
import { EmptyState, ErrorState, Screen, SkeletonList, StackHeader } from '@/components';
import { useStrategy } from '@/features/strategies/queries';

interface StrategyLoaderProps {
  strategyId: string;
  children: (strategy: StrategyResponse) => ReactNode;
}

/** Renders `children` with the strategy, or a whole screen that says why there is none. */
export function StrategyLoader({ strategyId, children }: StrategyLoaderProps) {
  const query = useStrategy(strategyId);
  if (query.data) return children(query.data);
  return (
    <Screen header={<StackHeader title="Strategy" />}>
      <MissingStrategy query={query} />
    </Screen>
  );
}

function MissingStrategy({ query }: { query: ReturnType<typeof useStrategy> }) {
  const navigation = useNavigation();
  // A cached list may predate the strategy, so only a fresh one proves that it was deleted.
  if (query.isFetching || query.isPending) {
    return <SkeletonList rowCount={5} rowHeight={64} label="Loading strategy" />;
  }
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return (
    <EmptyState
      icon={Trash}
      title="Strategy deleted"
      message="It sends no more alerts. The ones it sent stay in your history."
      action={{
        label: 'Open alerts',
        onPress: () => navigation.navigate('Tabs', { screen: 'Alerts' }, { pop: true }),
      }}
    />
  );
}
