import { StyleSheet, View } from 'react-native';

import type { CoinSummary } from '@/api/generated/types.gen';
import { Text } from '@/components';
import { useLivePrice } from '@/features/market/livePrices';
import { formatPrice, formatSignedPercent } from '@/formatting';
import { getChangeColor, useIsNarrowWindow } from '@/theme';

/** A component of its own, so that a price tick re-renders nothing else. */
export function CoinPrice({ coin }: { coin: CoinSummary }) {
  const { lastPrice, change24hPct } = useLivePrice(coin);
  const isNarrow = useIsNarrowWindow();
  return (
    <View accessible>
      <Text variant="dataDisplay" style={isNarrow && styles.narrowPrice}>
        {formatPrice(lastPrice)}
      </Text>
      <Text variant="dataSmall" color={getChangeColor(change24hPct)}>
        {`${formatSignedPercent(change24hPct)} 24h`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // Ten characters fit beside the timeframe switch at 320 pt.
  narrowPrice: { fontSize: 20, lineHeight: 28 },
});
