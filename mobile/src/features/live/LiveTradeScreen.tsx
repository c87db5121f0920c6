import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';

import type { StrategyResponse } from '@/api/generated/types.gen';
import { EmptyState, ErrorState, Screen, SkeletonList, StackHeader } from '@/components';
import { TradeDetails } from '@/features/backtests/TradeDetails';
import { convertClosedTrade } from '@/features/backtests/trades';
import type { RootScreenProps } from '@/navigation/routes';

import { StrategyLoader } from './StrategyLoader';
import { useLiveView } from './useLiveView';

export function LiveTradeScreen({ route }: RootScreenProps<'LiveTrade'>) {
  const { strategyId, entryTime } = route.params;
  return (
    <StrategyLoader strategyId={strategyId}>
      {(strategy) => (
        <Screen header={<StackHeader title="Live trade" />}>
          <LiveTrade strategy={strategy} entryTime={entryTime} />
        </Screen>
      )}
    </StrategyLoader>
  );
}

function LiveTrade({ strategy, entryTime }: { strategy: StrategyResponse; entryTime: number }) {
  const { data: view, error, refetch } = useLiveView(strategy);
  const closedTrade = view?.record.trades.find((trade) => trade.entryTime === entryTime);
  const trade = useMemo(() => closedTrade && convertClosedTrade(closedTrade), [closedTrade]);
  const run = useMemo(() => ({ ...strategy, rules: strategy, period: null }), [strategy]);

  if (trade) return <TradeDetails run={run} trade={trade} />;
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!view) return <SkeletonList rowCount={3} label="Loading trade" />;
  return (
    <EmptyState
      icon={SearchX}
      title="No such trade"
      message="Go back to the strategy and choose a trade from its list."
    />
  );
}
