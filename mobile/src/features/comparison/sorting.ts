import type { ComparisonRow } from '@/api/generated/types.gen';
import type { Option } from '@/components';

export type SortKey = 'return' | 'excessReturn' | 'trades' | 'symbol';

export const SORT_OPTIONS: Option<SortKey>[] = [
  { value: 'return', label: 'Return' },
  { value: 'excessReturn', label: 'Vs hold' },
  { value: 'trades', label: 'Trades' },
  { value: 'symbol', label: 'Name' },
];

const COMPARATORS: Record<SortKey, (left: ComparisonRow, right: ComparisonRow) => number> = {
  return: (left, right) => right.totalPct - left.totalPct,
  excessReturn: (left, right) => right.totalPct - right.holdPct - (left.totalPct - left.holdPct),
  trades: (left, right) => right.trades - left.trades,
  symbol: (left, right) => left.symbol.localeCompare(right.symbol),
};

/** Puts the highest figure first, or names from A to Z, unless `isReversed`. */
export function sortComparisonRows(
  rows: ComparisonRow[],
  key: SortKey,
  isReversed: boolean,
): ComparisonRow[] {
  const sorted = [...rows].sort(COMPARATORS[key]);
  return isReversed ? sorted.reverse() : sorted;
}
