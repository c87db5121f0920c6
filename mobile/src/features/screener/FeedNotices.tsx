import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useIsOnline } from '@/api';
import type { ScreenerRow, Timeframe } from '@/api/generated/types.gen';
import { Banner, Card, ProgressBar, Row, Text } from '@/components';
import { usePricesUpdatedAt } from '@/features/market/livePrices';
import { useIsStale, useMarketTime } from '@/features/market/marketTime';
import { useMarket } from '@/features/market/queries';
import { floorTime } from '@/features/market/timeframes';
import { formatAsOf, formatPercent } from '@/formatting';

interface FeedNoticesProps {
  rowsQuery: UseQueryResult<ScreenerRow[]>;
  timeframe: Timeframe;
}

/** Says why the list may not be current. The most pressing reason hides the others. */
export function FeedNotices({ rowsQuery, timeframe }: FeedNoticesProps) {
  const isOnline = useIsOnline();
  const market = useMarket();
  const lastCloseTime = market.data?.lastCloseTime;
  const isFeedStale = useIsStale(lastCloseTime, timeframe) && !market.isStale;

  if (!isOnline) return <OfflineNotice cachedAt={rowsQuery.dataUpdatedAt} />;
  if (rowsQuery.isError) {
    return (
      <Banner
        tone="negative"
        message={`Couldn't refresh. Showing the list as of ${formatAsOf(rowsQuery.dataUpdatedAt)}.`}
        action={{ label: 'Try again', onPress: rowsQuery.refetch }}
      />
    );
  }
  if (isFeedStale && lastCloseTime) {
    return <StaleNotice closeTime={floorTime(lastCloseTime, timeframe)} />;
  }
  if (market.data?.historyReady === false) {
    return <BackfillNotice progress={market.data.backfillProgress} />;
  }
  return null;
}

function OfflineNotice({ cachedAt }: { cachedAt: number }) {
  const asOf = formatAsOf(usePricesUpdatedAt(cachedAt));
  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      message={`You're offline. Showing prices as of ${asOf}.`}
    />
  );
}

function StaleNotice({ closeTime }: { closeTime: number }) {
  const asOf = formatAsOf(closeTime, useMarketTime());
  return (
    <Banner
      tone="warning"
      message={`The market feed has stalled. Labels are as of ${asOf}, and alerts wait until it recovers.`}
    />
  );
}

function BackfillNotice({ progress }: { progress: number }) {
  return (
    <Card>
      <Row justify="space-between">
        <Text variant="bodyStrong">Loading price history</Text>
        <Text variant="dataSmall" color="textSecondary">
          {formatPercent(100 * progress, 0)}
        </Text>
      </Row>
      <ProgressBar fraction={progress} label="Price history loaded" />
      <Text variant="caption" color="textSecondary">
        Prices are live. Each coin can be scanned and backtested once its history is in.
      </Text>
    </Card>
  );
}
