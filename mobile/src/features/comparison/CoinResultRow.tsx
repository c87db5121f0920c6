import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { ActivityIndicator, View } from 'react-native';

import type { ComparisonRow } from '@/api/generated/types.gen';
import { IconButton, Row, Tag, Text, Touchable } from '@/components';
import { formatPeriod } from '@/features/backtests/describeRun';
import { getBaseAsset } from '@/features/market/symbols';
import { formatCount, formatPercent, formatSignedPercent } from '@/formatting';
import { createThemedStyles, getChangeColor, MIN_TOUCH_SIZE, spacing, useTheme } from '@/theme';

interface CoinResultRowProps {
  row: ComparisonRow;
  isOwnCoin: boolean;
  isOpening: boolean;
  onOpen: () => void;
  onCopy: () => void;
}

function describeTrades({ trades, winRate }: ComparisonRow): string {
  if (winRate === null) return 'No closed trades';
  return `${formatCount(trades, 'trade')} · ${formatPercent(winRate, 0)} won`;
}

export function CoinResultRow({ row, isOwnCoin, isOpening, onOpen, onCopy }: CoinResultRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const base = getBaseAsset(row.symbol);
  return (
    <Row gap="xs" style={styles.row}>
      <Touchable
        accessibilityHint="Opens this coin's backtest"
        aria-busy={isOpening}
        onPress={onOpen}
        style={styles.content}
      >
        <Row justify="space-between">
          <Row style={styles.name}>
            <Text variant="dataStrong" numberOfLines={1}>
              {base}
            </Text>
            {isOwnCoin && <Tag label="YOUR COIN" tone="selection" />}
          </Row>
          <Text variant="dataStrong" color={getChangeColor(row.totalPct)} style={styles.figure}>
            {formatSignedPercent(row.totalPct, 1)}
          </Text>
        </Row>
        <Row justify="space-between">
          <Text variant="caption" color="textTertiary">
            {describeTrades(row)}
          </Text>
          <Text variant="dataSmall" color="textTertiary" style={styles.figure}>
            {`Hold ${formatSignedPercent(row.holdPct, 1)}`}
          </Text>
        </Row>
        {row.period.isPartial && (
          <Text variant="caption" color="textSecondary">
            {`Only ${formatPeriod(row.period)}`}
          </Text>
        )}
      </Touchable>
      <View style={styles.action}>
        {isOpening && <ActivityIndicator aria-hidden color={colors.textSecondary} />}
        {!isOpening && !isOwnCoin && (
          <IconButton
            icon={CopyPlus}
            variant="plain"
            label={`Copy strategy to ${base}`}
            onPress={onCopy}
          />
        )}
      </View>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { borderTopWidth: 1, borderTopColor: colors.divider },
  content: { flex: 1, gap: 2, paddingVertical: spacing.sm },
  name: { flexShrink: 1 },
  figure: { flexShrink: 0 },
  action: { width: MIN_TOUCH_SIZE, marginRight: -spacing.md, alignItems: 'center' },
}));
