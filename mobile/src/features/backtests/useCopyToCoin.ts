import { useNavigation } from '@react-navigation/native';

import type { BacktestRun } from './queries';

/** Returns a function that opens the editor on a new strategy with the run's rules. */
export function useCopyToCoin(run: BacktestRun): (symbol: string) => void {
  const navigation = useNavigation();
  return (symbol) =>
    navigation.navigate('StrategyEditor', {
      template: { ...run.rules, name: run.strategyName, symbol },
    });
}
