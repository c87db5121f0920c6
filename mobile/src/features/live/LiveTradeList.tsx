import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { LiveView } from '@/api/generated/types.gen';
import { SectionLabel, Text } from '@/components';
import { TradeRow } from '@/features/backtests/TradeRow';
import { convertClosedTrade } from '@/features/backtests/trades';
import { useMarketTime } from '@/features/market/marketTime';

export function LiveTradeList({ view: { strategyId, record } }: { view: LiveView }) {
  const navigation = useNavigation();
  const marketTime = useMarketTime();
  const { trades, tradeCount } = record;
  return (
    <>
      <SectionLabel>
        {tradeCount > trades.length ? `Last ${trades.length} live trades` : 'Live trades'}
      </SectionLabel>
      <View>
        {trades.map((trade) => (
          <TradeRow
            key={trade.entryTime}
            trade={convertClosedTrade(trade)}
            endTime={marketTime}
            onPress={() =>
              navigation.navigate('LiveTrade', { strategyId, entryTime: trade.entryTime })
            }
          />
        ))}
        {trades.length === 0 && (
          <Text color="textTertiary">None yet. A trade appears here once it has closed.</Text>
        )}
      </View>
    </>
  );
}
