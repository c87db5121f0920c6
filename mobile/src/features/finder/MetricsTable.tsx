import { StyleSheet, View } from 'react-native';

import type { FinderCandidate, Metrics } from '@/api/generated/types.gen';
import { Text, type TextProps } from '@/components';
import { formatCount, formatInteger, formatPercent, formatSignedPercent } from '@/formatting';
import { COMPACT_MAX_FONT_SCALE, getChangeColor, spacing, type ColorName } from '@/theme';

interface Column {
  heading: string;
  flex: number;
  formatValue: (metrics: Metrics) => string;
  getColor?: (metrics: Metrics) => ColorName;
}

const COLUMNS: Column[] = [
  { heading: 'Trades', flex: 4.2, formatValue: ({ trades }) => formatInteger(trades) },
  { heading: 'Win', flex: 3.3, formatValue: ({ winRate }) => formatPercent(winRate, 0) },
  {
    heading: 'Drawdown',
    flex: 6.7,
    formatValue: ({ maxDrawdownPct }) => formatSignedPercent(-maxDrawdownPct, 1),
  },
  {
    heading: 'Return',
    flex: 5.8,
    formatValue: ({ totalPct }) => formatSignedPercent(totalPct, 1),
    getColor: ({ totalPct }) => getChangeColor(totalPct),
  },
];

function describeMetrics(period: string, metrics: Metrics): string {
  const figures = [
    formatCount(metrics.trades, 'trade'),
    `win rate ${formatPercent(metrics.winRate, 0)}`,
    `drawdown ${formatPercent(metrics.maxDrawdownPct)}`,
    `return ${formatSignedPercent(metrics.totalPct, 1)}`,
  ];
  return `${period}: ${figures.join(', ')}`;
}

/** Shrinks large system text to its column, which is too narrow to wrap in. */
function Cell(props: TextProps) {
  return (
    <Text
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      {...props}
    />
  );
}

function MetricsRow({ period, metrics }: { period: string; metrics: Metrics }) {
  return (
    <View accessible role="group" aria-label={describeMetrics(period, metrics)} style={styles.row}>
      <Cell variant="caption" color="textSecondary" style={styles.period}>
        {period}
      </Cell>
      {COLUMNS.map(({ heading, flex, formatValue, getColor }) => (
        <Cell
          key={heading}
          variant="dataSmall"
          align="right"
          color={getColor?.(metrics)}
          style={{ flex }}
        >
          {formatValue(metrics)}
        </Cell>
      ))}
    </View>
  );
}

export function MetricsTable({ candidate }: { candidate: FinderCandidate }) {
  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.row}>
        <View style={styles.period} />
        {COLUMNS.map(({ heading, flex }) => (
          <Cell
            key={heading}
            variant="dataTiny"
            color="textTertiary"
            align="right"
            style={{ flex }}
          >
            {heading}
          </Cell>
        ))}
      </View>
      <MetricsRow period="Training" metrics={candidate.train} />
      <MetricsRow period="Unseen" metrics={candidate.validation} />
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  period: { flex: 5 },
});
