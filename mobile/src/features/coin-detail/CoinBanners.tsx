import { useIsOnline } from '@/api';
import type { CoinSummary, Timeframe } from '@/api/generated/types.gen';
import { Banner, OfflineBanner, ProgressBar } from '@/components';
import { usePricesUpdatedAt } from '@/features/market/livePrices';
import { useIsStale } from '@/features/market/marketTime';
import { formatAsOf, formatPercent } from '@/formatting';

interface CoinBannersProps {
  coin: CoinSummary;
  timeframe: Timeframe;
  /** When `coin` was fetched. */
  updatedAt: number;
  /** Whether `coin` comes from the cache and has not been confirmed since. */
  isOutdated: boolean;
}

/** Says why the figures on screen may not be current or complete. */
export function CoinBanners({ coin, timeframe, updatedAt, isOutdated }: CoinBannersProps) {
  const isOnline = useIsOnline();
  const isStale = useIsStale(coin.lastCloseTime, timeframe);

  if (!isOnline) return <OfflinePricesBanner updatedAt={updatedAt} />;
  if (!coin.active) {
    const message = `${coin.base} is no longer traded on the exchange. These are its last candles.`;
    return <Banner tone="warning" message={message} />;
  }
  if (!coin.historyReady) {
    const progress = formatPercent(coin.backfillProgress * 100, 0);
    return (
      <>
        <Banner
          message={`Still loading ${coin.base}'s history: ${progress}. Until it's done, values may change slightly, and backtests and searches wait.`}
        />
        <ProgressBar fraction={coin.backfillProgress} label="History loaded" />
      </>
    );
  }
  if (isStale && !isOutdated && coin.lastCloseTime) {
    const message = `No new candles since ${formatAsOf(coin.lastCloseTime)}. Indicators and alerts wait until they resume.`;
    return <Banner tone="warning" message={message} />;
  }
  return null;
}

function OfflinePricesBanner({ updatedAt }: { updatedAt: number }) {
  const asOf = formatAsOf(usePricesUpdatedAt(updatedAt));
  return <OfflineBanner message={`You're offline. Showing prices as of ${asOf}.`} />;
}
