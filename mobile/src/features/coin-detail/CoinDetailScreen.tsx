import SearchX from 'lucide-react-native/icons/search-x';

import { hasErrorCode } from '@/api';
import {
  EmptyState,
  ErrorState,
  Row,
  Screen,
  Skeleton,
  SkeletonGroup,
  StackHeader,
  StatusPill,
  Text,
} from '@/components';
import { FavoriteButton } from '@/features/market/FavoriteButton';
import { FeedStatusPill } from '@/features/market/FeedStatusPill';
import { useCoin } from '@/features/market/queries';
import { SampleDataTag } from '@/features/market/SampleDataTag';
import { getBaseAsset, QUOTE_ASSET } from '@/features/market/symbols';
import { useAllowedTimeframe } from '@/features/market/timeframes';
import { TimeframeSwitch } from '@/features/market/TimeframeSwitch';
import type { RootScreenProps } from '@/navigation/routes';

import { ChartOptionsButton } from './ChartOptionsButton';
import { CoinBanners } from './CoinBanners';
import { ChartSkeleton, CoinChart } from './CoinChart';
import { CoinPrice } from './CoinPrice';
import { StrategyButtons } from './StrategyButtons';
import { useCandles } from './useCandles';

export function CoinDetailScreen({ route, navigation }: RootScreenProps<'CoinDetail'>) {
  const symbol = route.params.symbol.toUpperCase();
  const timeframe = useAllowedTimeframe(route.params.timeframe);
  const coinQuery = useCoin(symbol);
  const coin = coinQuery.data?.coin;
  const candlesQuery = useCandles(symbol, timeframe, coin);
  const refetchAll = () => Promise.all([coinQuery.refetch(), candlesQuery.refetch()]);

  const header = (
    <StackHeader
      title={<PairTitle symbol={symbol} />}
      trailing={
        coin && (
          <Row gap="xs">
            <ChartOptionsButton />
            <FavoriteButton symbol={symbol} />
          </Row>
        )
      }
    />
  );
  if (!coin) {
    return (
      <Screen header={header}>
        <MissingCoin error={coinQuery.error} onRetry={refetchAll} onLeave={navigation.goBack} />
      </Screen>
    );
  }

  const footer = coin.active && <StrategyButtons symbol={symbol} timeframe={timeframe} />;
  return (
    <Screen header={header} footer={footer} onRefresh={refetchAll}>
      <Row wrap gap="xs" justify="space-between">
        <CoinPrice coin={coin} />
        <TimeframeSwitch
          compact
          value={timeframe}
          onChange={(value) => navigation.setParams({ timeframe: value })}
        />
      </Row>
      <Row wrap gap="xs">
        {coin.active ? (
          <FeedStatusPill timeframe={timeframe} lastCloseTime={coin.lastCloseTime} />
        ) : (
          <StatusPill tone="warning" label="DELISTED" />
        )}
        <SampleDataTag />
      </Row>
      <CoinBanners
        coin={coin}
        timeframe={timeframe}
        updatedAt={coinQuery.dataUpdatedAt}
        isOutdated={coinQuery.isStale}
      />
      <CoinChart label={`${coin.base} ${timeframe} chart`} query={candlesQuery} />
    </Screen>
  );
}

function PairTitle({ symbol }: { symbol: string }) {
  return (
    <Text role="heading" variant="dataLarge" numberOfLines={1}>
      {getBaseAsset(symbol)}
      <Text variant="caption" color="textTertiary">{` / ${QUOTE_ASSET}`}</Text>
    </Text>
  );
}

interface MissingCoinProps {
  error: Error | null;
  onRetry: () => void;
  onLeave: () => void;
}

function MissingCoin({ error, onRetry, onLeave }: MissingCoinProps) {
  if (hasErrorCode(error, 'unknown_coin')) {
    return (
      <EmptyState
        icon={SearchX}
        title="Coin not found"
        message="Wickline has no prices for this coin. Pick one from the Screener."
        action={{ label: 'Go back', onPress: onLeave }}
      />
    );
  }
  if (error) return <ErrorState error={error} onRetry={onRetry} />;
  return (
    <>
      <SkeletonGroup label="Loading price">
        <Skeleton width={160} height={36} />
        <Skeleton width={90} height={14} />
      </SkeletonGroup>
      <ChartSkeleton />
    </>
  );
}
