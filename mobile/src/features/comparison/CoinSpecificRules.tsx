import { useNavigation } from '@react-navigation/native';
import Ruler from 'lucide-react-native/icons/ruler';

import { Button, EmptyState, SectionLabel, Text } from '@/components';
import type { BacktestRun } from '@/features/backtests/queries';
import { getBaseAsset } from '@/features/market/symbols';
import { ConditionRow } from '@/features/rules';

export function CoinSpecificRules({ run }: { run: BacktestRun }) {
  const navigation = useNavigation();
  const base = getBaseAsset(run.symbol);
  return (
    <>
      <EmptyState
        icon={Ruler}
        title={`These rules only fit ${base}`}
        message={`They compare a price, MACD or volume with a fixed number. A number that suits ${base} means nothing on a coin that trades at another level.`}
      />
      <SectionLabel>What to change</SectionLabel>
      {run.coinSpecificConditions.map((condition, index) => (
        <ConditionRow key={index} condition={condition} />
      ))}
      <Text color="textSecondary">
        Compare a price with an indicator, such as EMA 200. Compare MACD with 0 or its signal line.
        For volume, use relative volume. Then run the backtest again.
      </Text>
      <Button
        label="Edit rules"
        onPress={() => navigation.navigate('StrategyEditor', { strategyId: run.strategyId })}
      />
    </>
  );
}
