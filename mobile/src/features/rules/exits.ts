import type { ExitReason, Exits, Timeframe } from '@/api/generated/types.gen';
import { TIMEFRAME_DURATIONS_MS } from '@/features/market/timeframes';
import { formatCount } from '@/formatting';

import { buildGroupsClause } from './conditions';

const MINUTE_MS = 60_000;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export const EXIT_REASON_NAMES: Record<ExitReason, string> = {
  signal: 'Exit signal',
  tp: 'Take-profit',
  sl: 'Stop-loss',
  trailing: 'Trailing stop',
  time: 'Time limit',
};

function filterNonEmptyStrings(parts: (string | number | null | undefined)[]): string[] {
  return parts.filter((part): part is string => typeof part === 'string' && part !== '');
}

/** Returns a duration such as "2 days 3 hours". */
export function formatBarDuration(barCount: number, timeframe: Timeframe): string {
  const totalMinutes = (barCount * TIMEFRAME_DURATIONS_MS[timeframe]) / MINUTE_MS;
  const days = Math.floor(totalMinutes / MINUTES_PER_DAY);
  const hours = Math.floor((totalMinutes % MINUTES_PER_DAY) / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  return filterNonEmptyStrings([
    days && formatCount(days, 'day'),
    hours && formatCount(hours, 'hour'),
    minutes && formatCount(minutes, 'minute'),
  ]).join(' ');
}

/** Returns a summary such as "TP 4% · SL 2% · 48 bars". */
export function summarizeExits(exits: Exits): string {
  const { takeProfitPct, stopLossPct, trailingPct, maxBars, conditions } = exits;
  const parts = filterNonEmptyStrings([
    takeProfitPct && `TP ${takeProfitPct}%`,
    stopLossPct && `SL ${stopLossPct}%`,
    trailingPct && `Trail ${trailingPct}%`,
    maxBars && formatCount(maxBars, 'bar'),
    conditions.length && formatCount(conditions.length, 'signal'),
  ]);
  return parts.join(' · ') || 'None';
}

/** Returns one clause per exit, each able to follow "exit". */
export function listExitClauses(exits: Exits, timeframe: Timeframe): string[] {
  const { takeProfitPct, stopLossPct, trailingPct, maxBars, conditions } = exits;
  return filterNonEmptyStrings([
    takeProfitPct && `at a gain of ${takeProfitPct}%`,
    stopLossPct && `at a loss of ${stopLossPct}%`,
    trailingPct && `${trailingPct}% back from the best price`,
    maxBars && `after ${formatBarDuration(maxBars, timeframe)}`,
    conditions.length && `when ${buildGroupsClause(conditions)}`,
  ]);
}
