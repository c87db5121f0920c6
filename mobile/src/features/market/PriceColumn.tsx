import { StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { formatPrice, formatSignedPercent } from '@/formatting';
import { getChangeColor, spacing } from '@/theme';

import type { LivePrice } from './livePrices';

/** The last price above its 24h change, for the end of a list row. */
export function PriceColumn({ price }: { price: LivePrice }) {
  return (
    <View style={styles.column}>
      <Text variant="data">{formatPrice(price.lastPrice)}</Text>
      <Text variant="dataSmall" color={getChangeColor(price.change24hPct)}>
        {formatSignedPercent(price.change24hPct)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // Wide enough for ten characters, so that the column before it lines up in most rows.
  column: { minWidth: 86, alignItems: 'flex-end', gap: spacing.xs },
});
