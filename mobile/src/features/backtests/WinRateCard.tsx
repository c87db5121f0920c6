import { View } from 'react-native';

import { Banner, Card, ExplanationButton, Row, Text } from '@/components';
import { formatCount, formatPercent } from '@/formatting';
import { createThemedStyles, radii } from '@/theme';

import type { BacktestRun } from './queries';
import { LOW_SAMPLE_TRADE_COUNT } from './trades';

const MARKER_WIDTH = 3;

function describeLowSample(tradeCount: number): string {
  const verb = tradeCount === 1 ? 'is' : 'are';
  return `Low sample: ${formatCount(tradeCount, 'trade')} ${verb} too few to rely on.`;
}

export function WinRateCard({ run }: { run: BacktestRun }) {
  const styles = useStyles();
  const { trades, winRate, ciLow, ciHigh } = run;
  const hasRange = winRate !== null && ciLow !== null && ciHigh !== null;
  return (
    <Card aria-label="Win rate">
      <Row justify="space-between">
        <Row>
          <Text variant="label">Win rate</Text>
          <ExplanationButton title="Win rate">
            The share of closed trades that made money after fees. The blue bar is the 95%
            confidence range: where the true rate plausibly lies, given how many trades there were.
            Fewer trades give a wider range. A high win rate can still lose money if the losses are
            larger than the wins.
          </ExplanationButton>
        </Row>
        <Text variant="dataLarge">{formatPercent(winRate)}</Text>
      </Row>
      {hasRange && (
        <>
          <View aria-hidden style={styles.track}>
            <View style={[styles.range, { left: `${ciLow}%`, width: `${ciHigh - ciLow}%` }]} />
            <View style={[styles.marker, { left: `${winRate}%` }]} />
          </View>
          <Text variant="caption" color="textSecondary">
            {'95% confidence range '}
            <Text variant="dataSmall" color="textSecondary">
              {`${formatPercent(ciLow)} – ${formatPercent(ciHigh)}`}
            </Text>
          </Text>
        </>
      )}
      {trades !== null && trades < LOW_SAMPLE_TRADE_COUNT && (
        <Banner tone="warning" message={describeLowSample(trades)} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 8, borderRadius: radii.full, backgroundColor: colors.divider },
  range: { position: 'absolute', height: '100%', backgroundColor: colors.selection, opacity: 0.65 },
  marker: {
    position: 'absolute',
    top: -2,
    bottom: -2,
    width: MARKER_WIDTH,
    marginLeft: -MARKER_WIDTH / 2,
    borderRadius: radii.full,
    backgroundColor: colors.textPrimary,
  },
}));
