import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { View } from 'react-native';

import type { ScreenerRow, Timeframe } from '@/api/generated/types.gen';
import { Icon, IconButton, Row, Sparkline, Tag, Text, Touchable } from '@/components';
import { useLivePrice, type LivePrice } from '@/features/market/livePrices';
import { useIsStale } from '@/features/market/marketTime';
import { PriceColumn } from '@/features/market/PriceColumn';
import { useAllowedTimeframes } from '@/features/market/timeframes';
import { TrendTag } from '@/features/market/TrendTag';
import { formatInteger, formatPercent, formatPrice, formatSignedPercent } from '@/formatting';
import { createThemedStyles, getChangeColor, spacing, useIsNarrowWindow } from '@/theme';

import { getReading } from './selectRows';

interface CoinRowProps {
  row: ScreenerRow;
  timeframe: Timeframe;
  isFavorite: boolean;
  /** False for a cached row, whose age says nothing about the feed. */
  isCurrent: boolean;
  onOpen: (symbol: string) => void;
  /** Adds a button that starts a strategy on this coin. */
  onCreateStrategy?: (symbol: string) => void;
}

// What three trend tags and a price leave over in a narrow window.
const NARROW_SPARKLINE_WIDTH = 40;

function describePrice({ lastPrice, change24hPct }: LivePrice): string {
  return `${formatPrice(lastPrice)}, ${formatSignedPercent(change24hPct)} in 24 hours`;
}

export const CoinRow = memo(function CoinRow({
  row,
  timeframe,
  isFavorite,
  isCurrent,
  onOpen,
  onCreateStrategy,
}: CoinRowProps) {
  const styles = useStyles();
  const { coin } = row;
  const price = useLivePrice(coin);
  const isStale = useIsStale(coin.lastCloseTime, timeframe) && isCurrent;
  const isNarrow = useIsNarrowWindow();
  // A cached row can still hold a timeframe that a downgrade has locked.
  const allowedTimeframes = useAllowedTimeframes();
  const readings = row.readings.filter((reading) => allowedTimeframes.includes(reading.timeframe));
  const rsi = `RSI ${formatInteger(getReading(row, timeframe)?.rsi)}`;
  const progress = formatPercent(100 * coin.backfillProgress, 0);

  const description = [
    coin.base,
    describePrice(price),
    ...readings.map((reading) => `${reading.timeframe} ${reading.label}`),
    rsi,
    isFavorite && 'favorite',
    isStale && 'stale',
    !coin.historyReady && `history loading, ${progress}`,
  ];

  function renderMiddleColumn() {
    if (isStale) return <Tag label="STALE" tone="warning" />;
    if (!coin.historyReady) return <Tag label={isNarrow ? progress : `LOADING ${progress}`} />;
    if (isNarrow && onCreateStrategy) return null;
    return (
      <Sparkline
        values={row.sparkline}
        color={getChangeColor(price.change24hPct)}
        width={isNarrow && readings.length > 2 ? NARROW_SPARKLINE_WIDTH : undefined}
      />
    );
  }

  return (
    <Row gap="xs" style={styles.row}>
      <Touchable
        aria-label={description.filter(Boolean).join(', ')}
        onPress={() => onOpen(coin.symbol)}
        style={styles.content}
      >
        <View style={styles.summary}>
          <Row wrap style={styles.title}>
            <Text variant="dataStrong">{coin.base}</Text>
            <Text variant="dataSmall" color="textTertiary">
              {rsi}
            </Text>
            {isFavorite && <Icon icon={Star} size={12} color="selection" filled />}
          </Row>
          <Row gap="xs" wrap>
            {readings.map((reading) => (
              <TrendTag
                key={reading.timeframe}
                label={reading.label}
                timeframe={reading.timeframe}
              />
            ))}
          </Row>
        </View>
        {renderMiddleColumn()}
        <PriceColumn price={price} />
      </Touchable>
      {onCreateStrategy && (
        <View style={styles.action}>
          <IconButton
            icon={Plus}
            label={`Create this strategy on ${coin.base}`}
            onPress={() => onCreateStrategy(coin.symbol)}
          />
        </View>
      )}
    </Row>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { marginHorizontal: spacing.lg, borderBottomWidth: 1, borderBottomColor: colors.divider },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 60,
    paddingVertical: spacing.sm,
  },
  summary: { flex: 1, gap: 3 },
  title: { rowGap: 0 },
  action: { marginRight: -spacing.xs },
}));
