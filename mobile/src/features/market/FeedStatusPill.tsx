import { useIsOnline, useIsSocketConnected } from '@/api';
import type { Timeframe } from '@/api/generated/types.gen';
import { StatusPill } from '@/components';
import { formatDuration } from '@/formatting';
import { useIsNarrowWindow } from '@/theme';

import { useIsStale, useMarketTime } from './marketTime';
import { useMarket } from './queries';
import { floorTime, TIMEFRAME_DURATIONS_MS } from './timeframes';

interface FeedStatusPillProps {
  timeframe: Timeframe;
  /** One coin's last close; by default the newest of any coin. */
  lastCloseTime?: number | null;
}

export function FeedStatusPill({ timeframe, lastCloseTime }: FeedStatusPillProps) {
  const market = useMarket();
  const marketTime = useMarketTime();
  const isOnline = useIsOnline();
  const isConnected = useIsSocketConnected();
  const isNarrow = useIsNarrowWindow();
  const closeTime = lastCloseTime ?? market.data?.lastCloseTime;
  const isStale = useIsStale(closeTime, timeframe);

  if (!isOnline) return <StatusPill tone="warning" label="OFFLINE" />;
  // An old close in an outdated response says nothing about the feed.
  if (isStale && !market.isStale) return <StatusPill tone="warning" label="STALE" />;
  if (isStale || !isConnected || !closeTime)
    return <StatusPill tone="neutral" label="CONNECTING" />;
  const nextCloseTime = floorTime(marketTime, timeframe) + TIMEFRAME_DURATIONS_MS[timeframe];
  const countdown = formatDuration(nextCloseTime - marketTime);
  const detail = isNarrow ? `${countdown} left` : `next close ${countdown}`;
  return <StatusPill tone="positive" label={`LIVE · ${detail}`} />;
}
