import type { UseQueryResult } from '@tanstack/react-query';

import { useIsOnline } from '@/api';
import type { ScreenerRow, Timeframe } from '@/api/generated/types.gen';
import { Banner } from '@/components';
import { ProgressCard } from '@/features/jobs/ProgressCard';
import { useIsStale, useMarketTime } from '@/features/market/marketTime';
import { OfflinePricesBanner } from '@/features/market/OfflinePricesBanner';
import { useMarket } from '@/features/market/queries';
import { floorTime } from '@/features/market/timeframes';
import { formatAsOf } from '@/formatting';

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

  if (!isOnline) return <OfflinePricesBanner cachedAt={rowsQuery.dataUpdatedAt} />;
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
    return (
      <ProgressCard
        title="Loading price history"
        fraction={market.data.backfillProgress}
        note="Prices are live. Each coin can be scanned and backtested once its history is in."
      />
    );
  }
  return null;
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
