import { create } from 'zustand';

import type { CoinSummary } from '@/api/generated/types.gen';

export type LivePrice = Pick<CoinSummary, 'lastPrice' | 'change24hPct'>;
type PricedCoin = LivePrice & Pick<CoinSummary, 'symbol'>;
export type LivePrices = Readonly<Partial<Record<string, LivePrice>>>;

const UNKNOWN_PRICE: LivePrice = { lastPrice: null, change24hPct: null };
const NO_PRICES: LivePrices = {};

// Prices stay out of the query cache, where each tick would re-render whole screens and be persisted.
const usePriceStore = create<{ prices: LivePrices; updatedAt: number | null }>(() => ({
  prices: NO_PRICES,
  updatedAt: null,
}));

/** Stores the prices of a tick or a response. An unchanged price keeps its object identity. */
export function storePrices(coins: readonly PricedCoin[]): void {
  if (coins.length === 0) return;
  const prices = { ...usePriceStore.getState().prices };
  for (const { symbol, lastPrice, change24hPct } of coins) {
    const previous = prices[symbol];
    if (previous?.lastPrice !== lastPrice || previous.change24hPct !== change24hPct) {
      prices[symbol] = { lastPrice, change24hPct };
    }
  }
  usePriceStore.setState({ prices, updatedAt: Date.now() });
}

export function clearPrices(): void {
  usePriceStore.setState(usePriceStore.getInitialState());
}

/** The coin's newest price. Only a change to this coin re-renders the caller. */
export function useLivePrice(coin: PricedCoin | undefined): LivePrice {
  return usePriceStore(({ prices }) => coin && prices[coin.symbol]) ?? coin ?? UNKNOWN_PRICE;
}

/** Every coin's newest price. While `isEnabled`, each tick re-renders the caller. */
export function useLivePrices(isEnabled: boolean): LivePrices {
  return usePriceStore(({ prices }) => (isEnabled ? prices : NO_PRICES));
}

/** When the shown prices arrived; `cachedAt` if none has arrived since the app started. */
export function usePricesUpdatedAt(cachedAt: number): number {
  return usePriceStore(({ updatedAt }) => updatedAt ?? cachedAt);
}
