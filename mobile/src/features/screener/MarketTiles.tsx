import { View } from 'react-native';

import type { MarketStateSummary, SentimentSummary, Trend } from '@/api/generated/types.gen';
import { MetricTile, Row, Skeleton, SkeletonGroup, Text } from '@/components';
import { useMarket } from '@/features/market/queries';
import { formatDateTime, formatPercent, MISSING_VALUE } from '@/formatting';
import { createThemedStyles, fonts, radii, spacing, type ColorName } from '@/theme';

const FEAR_BELOW = 45;
const GREED_ABOVE = 55;
const TILE_HEIGHT = 84;

const TREND_STYLES: Record<Trend, { text: string; color: ColorName }> = {
  up: { text: '▲ Up', color: 'positive' },
  down: { text: '▼ Down', color: 'negative' },
  flat: { text: '– Flat', color: 'textSecondary' },
};

export function MarketTiles() {
  const { data: market, isPending } = useMarket();
  if (isPending) {
    return (
      <SkeletonGroup label="Loading the market state">
        <Skeleton height={TILE_HEIGHT} radius={radii.md} />
      </SkeletonGroup>
    );
  }
  return (
    <Row align="stretch">
      <TrendTile state={market?.state} />
      <SentimentTile sentiment={market?.sentiment} />
      <BreadthTile state={market?.state} />
    </Row>
  );
}

interface StateProps {
  state: MarketStateSummary | null | undefined;
}

function describeCloseTime(state: StateProps['state']): string {
  return state
    ? `As of the 4h close on ${formatDateTime(state.time)}.`
    : 'No reading is available yet.';
}

function TileCaption({ children }: { children: string | null }) {
  const styles = useStyles();
  return (
    <Text variant="label" style={styles.caption}>
      {children}
    </Text>
  );
}

function TrendTile({ state }: StateProps) {
  const style = state && TREND_STYLES[state.btcTrend];
  const explanation =
    "Up when Bitcoin's last 4-hour candle closed above its EMA 50, the average price of about " +
    'the last 8 days, and down when it closed below. Most coins tend to follow Bitcoin.';
  return (
    <MetricTile
      label="BTC trend"
      value={style?.text ?? MISSING_VALUE}
      color={style?.color}
      explanation={`${explanation}\n\n${describeCloseTime(state)}`}
    >
      <TileCaption>4h vs EMA 50</TileCaption>
    </MetricTile>
  );
}

function getSentimentName(fearGreed: number): string {
  if (fearGreed < FEAR_BELOW) return 'Fear';
  return fearGreed > GREED_ABOVE ? 'Greed' : 'Mixed';
}

function SentimentTile({ sentiment }: { sentiment: SentimentSummary | null | undefined }) {
  const explanation =
    "The fear and greed index rates the market's mood once a day, from 0 (extreme fear) to 100 " +
    `(extreme greed). Below ${FEAR_BELOW} counts as fear and above ${GREED_ABOVE} as greed.`;
  const source = sentiment
    ? [`Published ${formatDateTime(sentiment.time)}`, sentiment.credit].filter(Boolean).join(' · ')
    : "There is no recent reading, so a strategy's sentiment filter doesn't pass.";
  return (
    <MetricTile
      label="Sentiment"
      value={
        sentiment
          ? `${sentiment.fearGreed} ${getSentimentName(sentiment.fearGreed)}`
          : MISSING_VALUE
      }
      explanation={`${explanation}\n\n${source}`}
    >
      <TileCaption>{sentiment ? sentiment.credit : 'No reading'}</TileCaption>
    </MetricTile>
  );
}

function BreadthTile({ state }: StateProps) {
  const styles = useStyles();
  const upPct = state?.breadthUpPct ?? null;
  const downPct = state?.breadthDownPct ?? null;
  const explanation =
    'The share of coins labelled bullish on 4h. The bar shows bullish coins on the left and ' +
    'bearish coins on the right. Above 50% on either side, most of the market is moving together.';
  const shares =
    upPct === null
      ? ''
      : `${formatPercent(upPct, 0)} bullish, ${formatPercent(downPct, 0)} bearish. `;
  return (
    <MetricTile
      label="Breadth"
      value={upPct === null ? MISSING_VALUE : `${formatPercent(upPct, 0)} up`}
      explanation={`${explanation}\n\n${shares}${describeCloseTime(state)}`}
    >
      <View aria-hidden style={styles.track}>
        <View style={[styles.bullish, { width: `${upPct ?? 0}%` }]} />
        <View style={[styles.bearish, { width: `${downPct ?? 0}%` }]} />
      </View>
    </MetricTile>
  );
}

const useStyles = createThemedStyles((colors) => ({
  caption: { fontFamily: fonts.regular, letterSpacing: 0, textTransform: 'none' },
  track: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    height: 5,
    marginTop: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.divider,
  },
  bullish: { backgroundColor: colors.positive },
  bearish: { backgroundColor: colors.negative },
}));
