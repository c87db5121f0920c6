import { StyleSheet, View } from 'react-native';

import type { FinderCandidate, Metrics } from '@/api/generated/types.gen';
import { Row, Text } from '@/components';
import { formatCount, formatInteger, formatPercent, formatSignedPercent } from '@/formatting';
import { getChangeColor, spacing } from '@/theme';

function MetricsRow({ period, metrics }: { period: string; metrics: Metrics }) {
  const winRate = formatPercent(metrics.winRate, 0);
  const totalReturn = formatSignedPercent(metrics.totalPct, 1);
  const spokenText = `${period}: ${formatCount(metrics.trades, 'trade')}, win rate ${winRate}, return ${totalReturn}`;
  return (
    <Row accessible role="group" aria-label={spokenText} gap="xs">
      <Text variant="caption" color="textSecondary" style={styles.wideCell}>
        {period}
      </Text>
      <Text variant="dataSmall" align="right" style={styles.cell}>
        {formatInteger(metrics.trades)}
      </Text>
      <Text variant="dataSmall" align="right" style={styles.cell}>
        {winRate}
      </Text>
      <Text
        variant="dataSmall"
        align="right"
        color={getChangeColor(metrics.totalPct)}
        style={styles.wideCell}
      >
        {totalReturn}
      </Text>
    </Row>
  );
}

export function MetricsTable({ candidate }: { candidate: FinderCandidate }) {
  const headingProps = { variant: 'dataSmall', color: 'textTertiary', align: 'right' } as const;
  return (
    <View style={styles.table}>
      <Row aria-hidden gap="xs">
        <View style={styles.wideCell} />
        <Text {...headingProps} style={styles.cell}>
          Trades
        </Text>
        <Text {...headingProps} style={styles.cell}>
          Win
        </Text>
        <Text {...headingProps} style={styles.wideCell}>
          Return
        </Text>
      </Row>
      <MetricsRow period="Training" metrics={candidate.train} />
      <MetricsRow period="Unseen" metrics={candidate.validation} />
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.xs },
  cell: { flex: 3 },
  wideCell: { flex: 4 },
});
