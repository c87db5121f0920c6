import { View } from 'react-native';

import { Row, Text } from '@/components';
import { formatCount, formatSignedPercent } from '@/formatting';
import { createThemedStyles, radii, spacing, useTheme } from '@/theme';

import { createHistogram, findBinIndex, type HistogramBin } from './histogram';

interface ReturnHistogramProps {
  pcts: number[];
  ownPct: number;
  ownBase: string;
}

const MAX_BAR_HEIGHT = 84;
const MIN_BAR_HEIGHT = 2;
// A label at 0 this close to either end would overlap that end's label.
const MIN_ZERO_LABEL_FRACTION = 0.24;

function formatEdge(pct: number): string {
  return formatSignedPercent(pct, Number.isInteger(pct) ? 0 : 1);
}

function describeBins(bins: HistogramBin[]): string {
  const descriptions = bins.map(({ fromPct, toPct, count }, index) => {
    const range =
      index === bins.length - 1 ? `above ${formatEdge(fromPct)}` : `up to ${formatEdge(toPct)}`;
    return count > 0 ? [`${formatCount(count, 'coin')} ${range}`] : [];
  });
  return `Histogram of returns: ${descriptions.flat().join(', ')}`;
}

export function ReturnHistogram({ pcts, ownPct, ownBase }: ReturnHistogramProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const bins = createHistogram(pcts);
  const ownIndex = findBinIndex(bins, ownPct);
  const maxCount = Math.max(...bins.map((bin) => bin.count));
  const zeroFraction = bins.filter((bin) => bin.toPct <= 0).length / bins.length;
  const minPct = bins[0]?.fromPct ?? 0;
  const maxPct = bins.at(-1)?.toPct ?? 0;

  return (
    <View accessible role="img" aria-label={describeBins(bins)} style={styles.histogram}>
      <View style={styles.bars}>
        {bins.map(({ toPct, count }, index) => (
          <View key={toPct} style={styles.column}>
            {count > 0 && (
              <Text variant="dataTiny" color="textTertiary" allowFontScaling={false} align="center">
                {count}
              </Text>
            )}
            <View
              style={[
                styles.bar,
                {
                  height: count && Math.max((MAX_BAR_HEIGHT * count) / maxCount, MIN_BAR_HEIGHT),
                  backgroundColor: toPct > 0 ? colors.positive : colors.negative,
                },
              ]}
            />
            <View style={styles.axis}>{index === ownIndex && <View style={styles.ownMark} />}</View>
          </View>
        ))}
      </View>
      <Row justify="space-between">
        <Text variant="dataTiny" color="textTertiary">
          {(Math.min(...pcts) < minPct ? '≤ ' : '') + formatEdge(minPct)}
        </Text>
        {Math.min(zeroFraction, 1 - zeroFraction) >= MIN_ZERO_LABEL_FRACTION && (
          <Text
            variant="dataTiny"
            color="textTertiary"
            align="center"
            style={[styles.zeroLabel, { left: `${100 * zeroFraction}%` }]}
          >
            0%
          </Text>
        )}
        <Text variant="dataTiny" color="textTertiary">
          {(Math.max(...pcts) > maxPct ? '≥ ' : '') + formatEdge(maxPct)}
        </Text>
      </Row>
      <Row wrap justify="space-between">
        <Text variant="caption" color="textTertiary">
          Coins by total return
        </Text>
        <Row gap="xs">
          <View style={styles.ownMark} />
          <Text variant="dataSmall" color="textSecondary">
            {`${ownBase} ${formatSignedPercent(ownPct, 1)}`}
          </Text>
        </Row>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  histogram: { gap: 2 },
  bars: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1 },
  bar: { marginHorizontal: 1.5, borderTopLeftRadius: 3, borderTopRightRadius: 3, opacity: 0.85 },
  axis: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    height: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
  ownMark: { width: 8, height: 8, borderRadius: radii.full, backgroundColor: colors.selection },
  zeroLabel: { position: 'absolute', width: 40, marginLeft: -20 },
}));
