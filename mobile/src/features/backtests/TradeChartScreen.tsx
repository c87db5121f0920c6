import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';

import { Button, EmptyState, Screen, StackHeader, StatusPill } from '@/components';
import type { RootScreenProps } from '@/navigation/routes';

import { summarizeRun } from './describeRun';
import { useBacktestRun } from './queries';
import { getAvailableRun, RunUnavailable } from './RunUnavailable';
import { TradeDetails } from './TradeDetails';
import { listTrades } from './trades';

export function TradeChartScreen({ route, navigation }: RootScreenProps<'TradeChart'>) {
  const { runId, tradeIndex } = route.params;
  const query = useBacktestRun(runId);
  const run = getAvailableRun(query);
  const trades = useMemo(() => (run ? listTrades(run) : []), [run]);
  const trade = trades[tradeIndex];

  if (!run || !trade) {
    return (
      <Screen header={<StackHeader title="Trade" />}>
        {run ? (
          <EmptyState
            icon={SearchX}
            title="No such trade"
            message="Go back to the backtest and choose a trade from its list."
          />
        ) : (
          <RunUnavailable query={query} />
        )}
      </Screen>
    );
  }

  const footer = (
    <>
      <Button
        grow
        variant="secondary"
        label="Earlier"
        aria-label="Earlier trade"
        disabled={tradeIndex === trades.length - 1}
        onPress={() => navigation.setParams({ tradeIndex: tradeIndex + 1 })}
      />
      <Button
        grow
        variant="secondary"
        label="Later"
        aria-label="Later trade"
        disabled={tradeIndex === 0}
        onPress={() => navigation.setParams({ tradeIndex: tradeIndex - 1 })}
      />
    </>
  );
  return (
    <Screen
      header={<StackHeader title="Trade" trailing={<StatusPill label={summarizeRun(run)} />} />}
      footer={footer}
    >
      <TradeDetails run={run} trade={trade} />
    </Screen>
  );
}
