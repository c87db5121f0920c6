import { useIsOnline } from '@/api';
import type { CoinSummary, Timeframe } from '@/api/generated/types.gen';
import { Banner } from '@/components';
import { ProgressCard } from '@/features/jobs/ProgressCard';
import { useIsStale } from '@/features/market/marketTime';
import { OfflinePricesBanner } from '@/features/market/OfflinePricesBanner';
import { formatAsOf } from '@/formatting';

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

  if (!isOnline) return <OfflinePricesBanner cachedAt={updatedAt} />;
  if (!coin.active) {
    const message = `${coin.base} is no longer traded on the exchange. These are its last candles.`;
    return <Banner tone="warning" message={message} />;
  }
  if (!coin.historyReady) {
    return (
      <ProgressCard
        title={`Loading ${coin.base}'s history`}
        fraction={coin.backfillProgress}
        note="Until it's done, values may change slightly, and backtests and searches wait."
      />
    );
  }
  if (isStale && !isOutdated && coin.lastCloseTime) {
    const message = `No new candles since ${formatAsOf(coin.lastCloseTime)}. Indicators and alerts wait until they resume.`;
    return <Banner tone="warning" message={message} />;
  }
  return null;
}
