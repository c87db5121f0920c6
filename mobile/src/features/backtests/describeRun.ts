import type { BacktestPeriod } from '@/api/generated/types.gen';
import { getBaseAsset } from '@/features/market/symbols';
import { DIRECTION_NAMES } from '@/features/rules';
import { formatDate } from '@/formatting';

import type { BacktestRun } from './queries';

export function formatPeriod({ startTime, endTime }: BacktestPeriod): string {
  return `${formatDate(startTime)} – ${formatDate(endTime)}`;
}

/** Returns a summary such as "ETH · Long · 1h". `subject` replaces the coin. */
export function summarizeRun(run: BacktestRun, subject = getBaseAsset(run.symbol)): string {
  return [subject, DIRECTION_NAMES[run.rules.direction], run.timeframe].join(' · ');
}
