import { useNavigation } from '@react-navigation/native';

import type { Timeframe } from '@/api/generated/types.gen';
import { Button } from '@/components';
import { useIsNarrowWindow } from '@/theme';

const BUILD_LABEL = 'Build strategy on this coin';
// In a narrower window the full label would push its button onto a second row, over the chart.
const MIN_FULL_LABEL_WIDTH = 390;

export function StrategyButtons({ symbol, timeframe }: { symbol: string; timeframe: Timeframe }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow(MIN_FULL_LABEL_WIDTH);
  return (
    <>
      <Button
        grow
        variant="secondary"
        label="Find strategy"
        onPress={() => navigation.navigate('Finder', { symbol, timeframe })}
      />
      <Button
        grow
        label={isNarrow ? 'Build strategy' : BUILD_LABEL}
        aria-label={BUILD_LABEL}
        onPress={() => navigation.navigate('StrategyEditor', { symbol })}
      />
    </>
  );
}
