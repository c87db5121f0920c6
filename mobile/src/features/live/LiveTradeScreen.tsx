import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';

import type { StrategyResponse } from '@/api/generated/types.gen';
import {
  EmptyState,
  ErrorState,
  Screen,
  SkeletonList,
  StackHeader,
  StatusPill,
} from '@/components';
import { TradeDetails } from '@/features/backtests/TradeDetails';
import { convertClosedTrade } from '@/features/backtests/trades';
import { getBaseAsset } from '@/features/market/symbols';
import { summarizeScope } from '@/features/rules';
import type { RootScreenProps } from '@/navigation/routes';

import { StrategyLoader } from './StrategyLoader';
import { useLiveView } from './useLiveView';

export function LiveTradeScreen({ route }: RootScreenProps<'LiveTrade'>) {
  const { strategyId, entryTime } = route.params;
  return (
    <StrategyLoader strategyId={strategyId}>
      {(strategy) => (
        <Screen header={<LiveTradeHeader strategy={strategy} />}>
          <LiveTrade strategy={strategy} entryTime={entryTime} />
        </Screen>
      )}
    </StrategyLoader>
  );
}

function LiveTradeHeader({ strategy }: { strategy: StrategyResponse }) {
  const scope = summarizeScope(getBaseAsset(strategy.symbol), strategy.direction, [
    strategy.timeframe,
  ]);
  return <StackHeader title="Live trade" trailing={<StatusPill label={scope} />} />;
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
