import Fuse from 'fuse.js';

import type { CoinSummary } from '@/api/generated/types.gen';

import { COIN_NAMES } from './coinNames';

// Allows one wrong letter in four, so a three-letter ticker must be typed exactly.
const MATCH_THRESHOLD = 0.3;
// A shorter text is taken for a ticker: it occurs inside too many names.
const MIN_NAME_QUERY_LENGTH = 4;

const SEPARATED_QUOTE_PATTERN = /[/_-].*$/;
// Includes the partly typed "US", but only after a whole ticker: "SUS" begins SUSHI.
const JOINED_QUOTE_PATTERN = /USDT?$|(?<=...)US$/;

/** Reduces " eth ", "$ETH", "eth/usdt", "eth usdt" and "ethusdt" to "ETH". */
function normalizeQuery(text: string): string {
  return text
    .trim()
    .toUpperCase()
    .replace(/^\$/, '')
    .replace(SEPARATED_QUOTE_PATTERN, '')
    .replace(JOINED_QUOTE_PATTERN, '')
    .trim();
}

/** Returns the items whose coin matches `text`, best first; all of them when `text` is blank. */
export function searchCoins<Item>(
  items: readonly Item[],
  text: string,
  getCoin: (item: Item) => CoinSummary,
): readonly Item[] {
  const query = normalizeQuery(text);
  if (query === '') return items;
  const entries = items.map((item) => {
    const { base } = getCoin(item);
    return { item, base, name: COIN_NAMES[base] };
  });
  const fuse = new Fuse(entries, {
    keys: query.length < MIN_NAME_QUERY_LENGTH ? ['base'] : ['base', 'name'],
    threshold: MATCH_THRESHOLD,
  });
  return fuse.search(query).map((result) => result.item.item);
}
