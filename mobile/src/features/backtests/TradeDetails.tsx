import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CandlestickChart, getChartHeight } from '@/chart';
import { ErrorState, MetricTile, Row, Skeleton, SkeletonGroup, Text } from '@/components';
import { getBaseAsset } from '@/features/market/symbols';
import { useAllowedTimeframes } from '@/features/market/timeframes';
import { EXIT_REASON_NAMES } from '@/features/rules';
import { formatFullDateTime, formatPrice, formatSignedPercent } from '@/formatting';
import { getChangeColor, spacing } from '@/theme';

import { createTradeChartLayout, type TradeSource } from './tradeChart';
import type { ListedTrade } from './trades';
import { useCandleRange } from './useCandleRange';

interface TradeProps {
  run: TradeSource;
  trade: ListedTrade;
}

/** A trade's result and fills, above a chart that marks them. */
export function TradeDetails({ run, trade }: TradeProps) {
  return (
    <>
      <TradeSummary run={run} trade={trade} />
      <TradeCandles key={trade.entryTime} run={run} trade={trade} />
    </>
  );
}

function FillTile({ label, price, time }: { label: string; price: string; time?: number }) {
  return (
    <MetricTile label={label} value={formatPrice(price)}>
      {time !== undefined && (
        <Text variant="caption" color="textTertiary">
          {formatFullDateTime(time)}
        </Text>
      )}
    </MetricTile>
  );
}

function TradeSummary({ run, trade }: TradeProps) {
  return (
    <>
      <Row wrap justify="space-between">
        <Text variant="dataDisplay" color={getChangeColor(trade.pct)}>
          {formatSignedPercent(trade.pct)}
        </Text>
        <Text color="textSecondary">
          {`${trade.exit ? EXIT_REASON_NAMES[trade.exit.reason] : 'Still open'} · after fees`}
        </Text>
      </Row>
      <Row align="stretch">
        <FillTile label="Entry" price={trade.entryPrice} time={trade.entryTime} />
        <FillTile
          label={trade.exit ? 'Exit' : 'Last close'}
          price={trade.finalPrice}
          time={trade.exit?.time ?? run.period?.endTime}
        />
      </Row>
    </>
  );
}

function TradeCandles({ run, trade }: TradeProps) {
  const allowedTimeframes = useAllowedTimeframes();
  const { timeframe, loadedRange, ...chartProps } = useMemo(
    () => createTradeChartLayout(run, trade, allowedTimeframes),
    [run, trade, allowedTimeframes],
  );
  const { data: candles, error, refetch } = useCandleRange(run.symbol, timeframe, loadedRange);

  if (!candles && error) {
    return <ErrorState title="Couldn't load the chart" error={error} onRetry={refetch} />;
  }
  if (!candles) {
    return (
      <SkeletonGroup label="Loading the chart">
        <Skeleton height={getChartHeight(chartProps.panes)} />
      </SkeletonGroup>
    );
  }
  return (
    <>
      {timeframe !== run.timeframe && (
        <Text variant="caption" color="textTertiary">
          {`Shown on ${timeframe} candles. The trade was simulated on ${run.timeframe} candles.`}
        </Text>
      )}
      <View style={styles.fullWidth}>
        <CandlestickChart
          label={`${getBaseAsset(run.symbol)} ${timeframe} chart of the trade`}
          candles={candles}
          {...chartProps}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ fullWidth: { marginHorizontal: -spacing.lg } });
