import type { Label, ScreenerRow, Timeframe, TimeframeReading } from '@/api/generated/types.gen';
import type { LivePrices } from '@/features/market/livePrices';
import { searchCoins } from '@/features/market/searchCoins';

export type LabelFilter = 'all' | Exclude<Label, 'neutral'>;
export type SortOrder =
  'rank' | 'changeDescending' | 'changeAscending' | 'rsiDescending' | 'rsiAscending';

export interface RowFilters {
  searchText: string;
  label: LabelFilter;
  onlyFavorites: boolean;
}

export const NO_ROW_FILTERS: RowFilters = { searchText: '', label: 'all', onlyFavorites: false };

interface FilterContext {
  timeframe: Timeframe;
  favorites: ReadonlySet<string>;
  /** The symbols that the active scan matched; null without a scan. */
  scanMatches: ReadonlySet<string> | null;
}

interface FilteredRows {
  rows: readonly ScreenerRow[];
  /** How many rows each label filter would show, with the other filters as they are. */
  counts: Record<LabelFilter, number>;
}

export function getReading(row: ScreenerRow, timeframe: Timeframe): TimeframeReading | undefined {
  return row.readings.find((reading) => reading.timeframe === timeframe);
}

export function filterRows(
  rows: readonly ScreenerRow[],
  { searchText, label, onlyFavorites }: RowFilters,
  { timeframe, favorites, scanMatches }: FilterContext,
): FilteredRows {
  const all = searchCoins(rows, searchText, (row) => row.coin)
    .filter(({ coin }) => !onlyFavorites || favorites.has(coin.symbol))
    .filter(({ coin }) => !scanMatches || scanMatches.has(coin.symbol));
  const bullish = all.filter((row) => getReading(row, timeframe)?.label === 'bullish');
  const bearish = all.filter((row) => getReading(row, timeframe)?.label === 'bearish');
  return {
    rows: { all, bullish, bearish }[label],
    counts: { all: all.length, bullish: bullish.length, bearish: bearish.length },
  };
}

export function isSortedByChange(order: SortOrder): boolean {
  return order === 'changeDescending' || order === 'changeAscending';
}

/** `rank` keeps the given order: the server's ranking, or a search's best match first. */
export function sortScreenerRows(
  rows: readonly ScreenerRow[],
  order: SortOrder,
  timeframe: Timeframe,
  prices: LivePrices,
): readonly ScreenerRow[] {
  if (order === 'rank') return rows;
  const sign = order === 'changeAscending' || order === 'rsiAscending' ? 1 : -1;

  function getSortKey(row: ScreenerRow): number {
    const value = isSortedByChange(order)
      ? (prices[row.coin.symbol] ?? row.coin).change24hPct
      : getReading(row, timeframe)?.rsi;
    // A missing value comes last in both directions, so that it never reads as oversold.
    return value === null || value === undefined ? Number.MAX_VALUE : sign * value;
  }

  return [...rows].sort((first, second) => getSortKey(first) - getSortKey(second));
}
