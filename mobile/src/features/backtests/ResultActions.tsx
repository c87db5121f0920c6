import { useNavigation } from '@react-navigation/native';

import { useIsOnline } from '@/api';
import { Button } from '@/components';
import { getBaseAsset } from '@/features/market/symbols';
import { LiveToggleButton } from '@/features/strategies/LiveToggleButton';
import { useStrategy } from '@/features/strategies/queries';

import type { BacktestRun } from './queries';
import { useCopyToCoin } from './useCopyToCoin';

interface ResultActionsProps {
  run: BacktestRun;
  onRunAgain: () => void;
  isStarting: boolean;
}

export function ResultActions({ run, onRunAgain, isStarting }: ResultActionsProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const copyToCoin = useCopyToCoin(run);
  const { data: strategy } = useStrategy(run.strategyId);
  // Rules that never entered have no result to go live on.
  const needsEdit = run.trades === 0 && !run.openTrade && !run.isOutdated;

  function editRules() {
    const previousRoute = navigation.getState()?.routes.at(-2);
    if (previousRoute?.name === 'StrategyEditor') navigation.goBack();
    else navigation.navigate('StrategyEditor', { strategyId: run.strategyId });
  }

  if (run.sourceRunId) {
    const label = `Copy strategy to ${getBaseAsset(run.symbol)}`;
    return <Button grow label={label} onPress={() => copyToCoin(run.symbol)} />;
  }
  return (
    <>
      <Button
        grow
        variant={needsEdit ? 'primary' : 'secondary'}
        label="Edit rules"
        onPress={editRules}
      />
      {/* Going live beside an outdated result would start rules that it doesn't describe. */}
      {run.isOutdated ? (
        <Button
          grow
          label="Test again"
          onPress={onRunAgain}
          isLoading={isStarting}
          disabled={!isOnline}
        />
      ) : (
        strategy && <LiveToggleButton strategy={strategy} isSecondary={needsEdit} />
      )}
    </>
  );
}
