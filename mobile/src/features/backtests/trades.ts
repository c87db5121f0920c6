import type { ExitReason } from '@/api/generated/types.gen';

import type { BacktestRun } from './queries';

/** A closed trade, or the open position, which has no `exit`. */
export interface ListedTrade {
  entryTime: number;
  entryPrice: string;
  /** The exit fill, or the last close of an open position. */
  finalPrice: string;
  pct: number;
  exit: { time: number; reason: ExitReason } | null;
}

/** Returns the run's trades, newest first, so that an open position comes first. */
export function listTrades({ tradesList, openTrade }: BacktestRun): ListedTrade[] {
  const trades: ListedTrade[] = tradesList.map(({ exitTime, exitPrice, reason, ...trade }) => ({
    ...trade,
    finalPrice: exitPrice,
    exit: { time: exitTime, reason },
  }));
  if (openTrade) trades.push({ ...openTrade, finalPrice: openTrade.lastPrice, exit: null });
  return trades.reverse();
}
