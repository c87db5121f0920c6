import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { ScreenerRow, Timeframe } from '@/api/generated/types.gen';
import { usePullToRefresh } from '@/components';
import { useFavorites } from '@/features/market/favorites';
import { useLivePrices } from '@/features/market/livePrices';
import { spacing } from '@/theme';

import { CoinRow } from './CoinRow';
import { ColumnHeadings } from './ColumnHeadings';
import { EmptyList } from './EmptyList';
import { MarketTiles } from './MarketTiles';
import { buildPresetTemplate } from './scan/presets';
import { ScanButton } from './scan/ScanButton';
import { ScanSummary } from './scan/ScanSummary';
import { useScan } from './scan/useScan';
import { ScreenerControls } from './ScreenerControls';
import {
  filterRows,
  isSortedByChange,
  NO_ROW_FILTERS,
  sortScreenerRows,
  type SortOrder,
} from './selectRows';

interface CoinListProps {
  rows: ScreenerRow[];
  /** False while `rows` come from the cache. */
  isCurrent: boolean;
  timeframe: Timeframe;
  onTimeframeChange: (timeframe: Timeframe) => void;
  onRefresh: () => Promise<unknown>;
  notices: ReactNode;
}

// By default FlashList scrolls to follow a row that a new sort order or filter moves.
const FIXED_SCROLL_POSITION = { disabled: true };

export function CoinList({
  rows,
  isCurrent,
  timeframe,
  onTimeframeChange,
  onRefresh,
  notices,
}: CoinListProps) {
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<ScreenerRow>>(null);
  useScrollToTop(listRef);
  const refreshControl = usePullToRefresh(onRefresh);
  const [filters, setFilters] = useState(NO_ROW_FILTERS);
  const [sortOrder, setSortOrder] = useState<SortOrder>('rank');
  const scan = useScan(timeframe);
  const favorites = new Set(useFavorites().data);
  const prices = useLivePrices(isSortedByChange(sortOrder));

  // Without the tiles, the first search results fit above the keyboard.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  const scanMatches = scan.active && new Set(scan.query.data?.symbols);
  const filtered = filterRows(rows, filters, { timeframe, favorites, scanMatches });

  // Both callbacks keep their identity, or every render would re-render the memoized rows.
  const openCoin = useCallback(
    (symbol: string) => navigation.navigate('CoinDetail', { symbol, timeframe }),
    [navigation, timeframe],
  );
  const preset = scan.active?.preset;
  const createStrategy = useMemo(() => {
    if (!preset) return undefined;
    return (symbol: string) =>
      navigation.navigate('StrategyEditor', {
        template: buildPresetTemplate(preset, timeframe, symbol),
      });
  }, [navigation, preset, timeframe]);

  const header = (
    <View style={styles.header}>
      {notices}
      {!isKeyboardVisible && <MarketTiles />}
      <View style={styles.controls}>
        <ScreenerControls
          timeframe={timeframe}
          onTimeframeChange={onTimeframeChange}
          filters={filters}
          onFiltersChange={setFilters}
          counts={filtered.counts}
          scanButton={<ScanButton scan={scan} timeframe={timeframe} />}
        />
        {scan.active && (
          <ScanSummary
            scan={scan.active}
            result={scan.query.data}
            onClear={scan.clear}
            onCreateStrategy={createStrategy}
          />
        )}
        <ColumnHeadings sortOrder={sortOrder} onSortOrderChange={setSortOrder} />
      </View>
    </View>
  );

  return (
    <FlashList
      ref={listRef}
      data={sortScreenerRows(filtered.rows, sortOrder, timeframe, prices)}
      keyExtractor={(row) => row.coin.symbol}
      renderItem={({ item: row }) => (
        <CoinRow
          row={row}
          timeframe={timeframe}
          isFavorite={favorites.has(row.coin.symbol)}
          isCurrent={isCurrent}
          onOpen={openCoin}
          onCreateStrategy={createStrategy}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyList
          filters={filters}
          timeframe={timeframe}
          hasFavorites={favorites.size > 0}
          scan={scan}
          onClearFilters={() => setFilters(NO_ROW_FILTERS)}
        />
      }
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  controls: { gap: spacing.sm },
});
