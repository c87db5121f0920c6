import { useQueryClient } from '@tanstack/react-query';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState } from 'react';

import { useIsOnline } from '@/api';
import {
  EmptyState,
  ErrorState,
  Header,
  Logo,
  PauseWhileCovered,
  Screen,
  Skeleton,
  SkeletonGroup,
  SkeletonList,
} from '@/components';
import { FeedStatusPill } from '@/features/market/FeedStatusPill';
import { DEFAULT_TIMEFRAME, useAllowedTimeframe } from '@/features/market/timeframes';
import { MIN_TOUCH_SIZE, radii } from '@/theme';

import { CoinList } from './CoinList';
import { FeedNotices } from './FeedNotices';
import { MarketTiles } from './MarketTiles';
import { useScreenerRows } from './queries';

export function ScreenerScreen() {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const rowsQuery = useScreenerRows();
  const [selectedTimeframe, setSelectedTimeframe] = useState(DEFAULT_TIMEFRAME);
  const timeframe = useAllowedTimeframe(selectedTimeframe);
  const { data: rows, error } = rowsQuery;

  function refetchAll(): Promise<void> {
    return queryClient.refetchQueries({ type: 'active' });
  }

  const header = (
    <Header
      title="Wickline"
      leading={<Logo size={24} />}
      trailing={<FeedStatusPill timeframe={timeframe} />}
    />
  );

  if (rows?.length) {
    return (
      <Screen header={header} scroll={false}>
        <PauseWhileCovered>
          <CoinList
            rows={rows}
            isCurrent={isOnline && !rowsQuery.isStale}
            timeframe={timeframe}
            onTimeframeChange={setSelectedTimeframe}
            onRefresh={refetchAll}
            notices={<FeedNotices rowsQuery={rowsQuery} timeframe={timeframe} />}
          />
        </PauseWhileCovered>
      </Screen>
    );
  }
  return (
    <Screen header={header} onRefresh={refetchAll}>
      {error && <ErrorState title="Couldn't load the market" error={error} onRetry={refetchAll} />}
      {!error && (rows ? <NoCoinsYet /> : <ScreenerSkeleton />)}
    </Screen>
  );
}

function NoCoinsYet() {
  return (
    <EmptyState
      icon={Hourglass}
      title="Waiting for market data"
      message="The server is fetching its first candles. The coins will appear here by themselves."
    />
  );
}

function ScreenerSkeleton() {
  return (
    <>
      <MarketTiles />
      <SkeletonGroup label="Loading the filters">
        <Skeleton height={MIN_TOUCH_SIZE} radius={radii.md} />
        <Skeleton height={34} width="70%" radius={radii.full} />
      </SkeletonGroup>
      <SkeletonList rowCount={8} label="Loading coins" />
    </>
  );
}
