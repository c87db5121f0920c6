import type { BacktestTrade, ExitReason } from '@/api/generated/types.gen';

import type { BacktestRun } from './queries';

/** A result with fewer trades gets a warning. */
export const LOW_SAMPLE_TRADE_COUNT = 30;

/** A closed trade, or the open position, which has no `exit`. */
export interface ListedTrade {
  entryTime: number;
  entryPrice: string;
  /** The exit fill, or the last close of an open position. */
  finalPrice: string;
  pct: number;
  exit: { time: number; reason: ExitReason } | null;
}

export function convertClosedTrade(trade: BacktestTrade): ListedTrade {
  const { entryTime, entryPrice, exitTime, exitPrice, pct, reason } = trade;
  return { entryTime, entryPrice, finalPrice: exitPrice, pct, exit: { time: exitTime, reason } };
}

/** Returns the run's trades, newest first, so that an open position comes first. */
export function listTrades({ tradesList, openTrade }: BacktestRun): ListedTrade[] {
  const trades = tradesList.map(convertClosedTrade);
  if (openTrade) trades.push({ ...openTrade, finalPrice: openTrade.lastPrice, exit: null });
  return trades.reverse();
}
