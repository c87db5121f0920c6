import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api';
import { CandlestickChart, getChartHeight } from '@/chart';
import { Banner, EmptyState, ErrorState, Skeleton, SkeletonGroup } from '@/components';
import { spacing } from '@/theme';

import { useChartPreferences } from './chartPreferences';
import { IndicatorStateList } from './IndicatorStateList';
import { LabelExplanation } from './LabelExplanation';
import type { useCandles } from './useCandles';

interface CoinChartProps {
  label: string;
  query: ReturnType<typeof useCandles>;
}

export function ChartSkeleton() {
  return (
    <SkeletonGroup label="Loading chart">
      <Skeleton height={getChartHeight()} />
    </SkeletonGroup>
  );
}

/** The chart, and the explanations of its newest candle. */
export function CoinChart({ label, query }: CoinChartProps) {
  const { overlays, panes } = useChartPreferences();
  const isOnline = useIsOnline();
  const { data: candles, error, refetch, fetchNextPage } = query;

  if (!candles) {
    if (!error) return <ChartSkeleton />;
    return <ErrorState title="Couldn't load the chart" error={error} onRetry={refetch} />;
  }
  const newestCandle = candles.at(-1);
  if (!newestCandle) {
    return (
      <EmptyState
        icon={ChartCandlestick}
        title="No candles yet"
        message="The chart appears when the first candle on this timeframe has closed."
      />
    );
  }

  function loadOlderCandles() {
    if (query.hasNextPage && !query.isFetching && isOnline && !error) void fetchNextPage();
  }

  return (
    <>
      {error && isOnline && (
        <Banner
          tone="warning"
          message={`Couldn't load ${query.isFetchNextPageError ? 'older' : 'the newest'} candles.`}
          action={{
            label: 'Try again',
            onPress: () => void (query.isFetchNextPageError ? fetchNextPage() : refetch()),
          }}
        />
      )}
      <View style={styles.edgeToEdge}>
        <CandlestickChart
          key={label}
          label={label}
          candles={candles}
          overlays={overlays}
          panes={panes}
          onReachStart={loadOlderCandles}
        />
      </View>
      <LabelExplanation candle={newestCandle} />
      <IndicatorStateList candle={newestCandle} candleCount={candles.length} />
    </>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -spacing.lg, marginBottom: -spacing.md },
});
