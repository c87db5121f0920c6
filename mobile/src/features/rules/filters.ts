import type { Direction, FilterKind, MarketFilters } from '@/api/generated/types.gen';

import { capitalizeText } from './conditions';

export const NO_FILTERS: MarketFilters = { btcAgree: false, sentiment: 'any', breadth: false };

export function listActiveFilters(filters: MarketFilters): FilterKind[] {
  const kinds: FilterKind[] = ['btcAgree', 'sentiment', 'breadth'];
  return kinds.filter((kind) => filters[kind] !== NO_FILTERS[kind]);
}

/** Returns a clause that can follow "while". */
export function buildFilterClause(
  kind: FilterKind,
  filters: MarketFilters,
  direction: Direction,
): string {
  const isLong = direction === 'long';
  const clauses: Record<FilterKind, string> = {
    btcAgree: `Bitcoin is trending ${isLong ? 'up' : 'down'}`,
    sentiment: `the market is ${filters.sentiment === 'fear' ? 'fearful' : 'greedy'}`,
    breadth: `most coins are ${isLong ? 'bullish' : 'bearish'}`,
  };
  return clauses[kind];
}

export function describeFilter(
  kind: FilterKind,
  filters: MarketFilters,
  direction: Direction,
): string {
  return capitalizeText(buildFilterClause(kind, filters, direction));
}

export function describeFilters(filters: MarketFilters, direction: Direction): string[] {
  return listActiveFilters(filters).map((kind) => describeFilter(kind, filters, direction));
}

/** Returns a summary such as "BTC agrees · Fear". */
export function summarizeFilters(filters: MarketFilters): string {
  const names: Record<FilterKind, string> = {
    btcAgree: 'BTC agrees',
    sentiment: capitalizeText(filters.sentiment),
    breadth: 'Breadth',
  };
  const summaries = listActiveFilters(filters).map((kind) => names[kind]);
  return summaries.join(' · ') || 'None';
}
