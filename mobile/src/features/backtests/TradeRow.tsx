import { isSameYear } from 'date-fns/isSameYear';

import { Row, Text, Touchable } from '@/components';
import { EXIT_REASON_NAMES } from '@/features/rules';
import { formatDateTime, formatFullDateTime, formatPrice, formatSignedPercent } from '@/formatting';
import { createThemedStyles, getChangeColor, MIN_TOUCH_SIZE, spacing } from '@/theme';

import type { ListedTrade } from './trades';

interface TradeRowProps {
  trade: ListedTrade;
  /** The end of the tested period. An entry in an earlier year shows its year. */
  endTime: number;
  onPress: () => void;
}

function formatTradeTimes({ entryTime, exit }: ListedTrade, endTime: number): string {
  const entry = isSameYear(entryTime, endTime)
    ? formatDateTime(entryTime)
    : formatFullDateTime(entryTime);
  return exit ? `${entry} – ${formatDateTime(exit.time)}` : `Since ${entry}`;
}

export function TradeRow({ trade, endTime, onPress }: TradeRowProps) {
  const styles = useStyles();
  return (
    <Touchable accessibilityHint="Shows the trade on a chart" onPress={onPress} style={styles.row}>
      <Row justify="space-between">
        <Text variant="data">
          {`${formatPrice(trade.entryPrice)} → ${formatPrice(trade.finalPrice)}`}
        </Text>
        <Text variant="data" color={getChangeColor(trade.pct)} style={styles.trailing}>
          {formatSignedPercent(trade.pct)}
        </Text>
      </Row>
      <Row justify="space-between">
        <Text variant="caption" color="textTertiary">
          {formatTradeTimes(trade, endTime)}
        </Text>
        <Text variant="caption" color="textTertiary" style={styles.trailing}>
          {trade.exit ? EXIT_REASON_NAMES[trade.exit.reason] : 'Still open'}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    gap: 2,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  trailing: { flexShrink: 0 },
}));
