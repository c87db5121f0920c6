import type { LivePosition, LiveSummary, StrategyResponse } from '@/api/generated/types.gen';
import { formatAsOf, formatCount, formatRelativeTime } from '@/formatting';

import type { SavedStrategy } from '../savedStrategies';
import { describeDraft, describePauseReason } from '../status';

function describePosition({ phase, entryTime }: LivePosition, marketTime: number): string {
  if (phase === 'exitPending') return 'Exit signaled · out at the next open';
  if (entryTime === null) return 'Entry signaled · in at the next open';
  return `In position since ${formatAsOf(entryTime, marketTime)}`;
}

function describeLiveSummary(summary: LiveSummary, marketTime: number): string {
  const { state, position, metConditionCount, conditionCount, filtersHold } = summary;
  if (state === 'stale') return 'On hold · market data is late';
  if (position) return describePosition(position, marketTime);
  if (metConditionCount === conditionCount && !filtersHold)
    return 'Waiting · market filter not met';
  return `Waiting · ${metConditionCount} of ${formatCount(conditionCount, 'condition')} met`;
}

/** Returns the line of a card that says what the strategy is doing. */
export function describeActivity(
  strategy: StrategyResponse | undefined,
  summary: LiveSummary | undefined,
  marketTime: number,
): string {
  if (strategy?.status === 'live') {
    if (summary) return describeLiveSummary(summary, marketTime);
    return strategy.inPosition ? 'In position' : 'Waiting for an entry';
  }
  const backtest = strategy?.lastBacktest;
  return backtest ? `Backtested ${formatRelativeTime(backtest.finishedAt)}` : 'Not backtested yet';
}

/** Returns what needs the user's attention, if anything. */
export function describeProblem({ draft, remote }: SavedStrategy): string | null {
  if (draft) return describeDraft(draft);
  if (!remote) return null;
  const restriction = !remote.isAllowedOnPlan && 'Invalid until edited: 30m needs Platinum.';
  return [describePauseReason(remote), restriction].filter(Boolean).join(' ') || null;
}
