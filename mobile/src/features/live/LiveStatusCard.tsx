import { useNavigation } from '@react-navigation/native';

import type { LiveView, StrategyResponse } from '@/api/generated/types.gen';
import { Banner, ListCard, ListRow } from '@/components';
import { AlertChannelWarning } from '@/features/alerts/AlertChannelWarning';
import { formatPair, getBaseAsset } from '@/features/market/symbols';
import { summarizeScope } from '@/features/rules';
import { describePauseReason } from '@/features/strategies/status';

import { describeSchedule } from './liveText';

interface LiveStatusProps {
  strategy: StrategyResponse;
  view: LiveView | undefined;
}

function describeInterruption({ strategy, view }: LiveStatusProps): string | null {
  if (!strategy.isAllowedOnPlan)
    return 'It uses 30m, which needs Platinum. Edit it to use it again.';
  if (view?.state === 'stale') {
    return `${getBaseAsset(strategy.symbol)}'s candles have stopped arriving. No alerts are sent until they resume.`;
  }
  if (view?.state === 'waitingForMarket') {
    return 'Waiting for the market data that its filters need. It is checked as soon as that arrives.';
  }
  return describePauseReason(strategy);
}

export function LiveStatusCard({ strategy, view }: LiveStatusProps) {
  const navigation = useNavigation();
  const { symbol, direction, timeframe, status } = strategy;
  const interruption = describeInterruption({ strategy, view });
  return (
    <>
      {interruption && <Banner tone="warning" message={interruption} />}
      {status === 'live' && <AlertChannelWarning />}
      <ListCard>
        <ListRow
          title={summarizeScope(formatPair(symbol), direction, [timeframe])}
          subtitle={view && describeSchedule(view)}
          value="Chart"
          onPress={() => navigation.navigate('CoinDetail', { symbol, timeframe })}
        />
      </ListCard>
    </>
  );
}
