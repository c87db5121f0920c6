import type { BacktestPeriod } from '@/api/generated/types.gen';
import { getBaseAsset } from '@/features/market/symbols';
import { summarizeScope } from '@/features/rules';
import { formatDate } from '@/formatting';

import type { BacktestRun } from './queries';

export function formatPeriod({ startTime, endTime }: BacktestPeriod): string {
  return `${formatDate(startTime)} – ${formatDate(endTime)}`;
}

export function summarizeRun(run: BacktestRun, subject = getBaseAsset(run.symbol)): string {
  return summarizeScope(subject, run.rules.direction, [run.timeframe]);
}
