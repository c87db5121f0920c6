import { View } from 'react-native';

import type { CoinSummary } from '@/api/generated/types.gen';
import { Text } from '@/components';
import { useLivePrice } from '@/features/market/livePrices';
import { formatPrice, formatSignedPercent } from '@/formatting';
import { getChangeColor } from '@/theme';

/** A component of its own, so that a price tick re-renders nothing else. */
export function CoinPrice({ coin }: { coin: CoinSummary }) {
  const { lastPrice, change24hPct } = useLivePrice(coin);
  return (
    <View accessible>
      <Text variant="dataDisplay">{formatPrice(lastPrice)}</Text>
      <Text variant="dataSmall" color={getChangeColor(change24hPct)}>
        {`${formatSignedPercent(change24hPct)} 24h`}
      </Text>
    </View>
  );
}
