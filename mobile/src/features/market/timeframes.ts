import type { Timeframe } from '@/api/generated/types.gen';
import { useAccount, usePlan } from '@/session';

const MINUTE_MS = 60_000;

/** Shortest first. */
export const TIMEFRAMES: readonly Timeframe[] = ['30m', '1h', '4h'];
export const DEFAULT_TIMEFRAME: Timeframe = '1h';
export const TIMEFRAME_DURATIONS_MS: Record<Timeframe, number> = {
  '30m': 30 * MINUTE_MS,
  '1h': 60 * MINUTE_MS,
  '4h': 240 * MINUTE_MS,
};

const STANDARD_TIMEFRAMES: readonly Timeframe[] = ['1h', '4h'];

/** Returns the last candle boundary of `timeframe` at or before `time`. */
export function floorTime(time: number, timeframe: Timeframe): number {
  return time - (time % TIMEFRAME_DURATIONS_MS[timeframe]);
}

export function useAllowedTimeframes(): readonly Timeframe[] {
  // The token's plan decides the first render, before the account has loaded.
  const tokenTimeframes = usePlan() === 'platinum' ? TIMEFRAMES : STANDARD_TIMEFRAMES;
  return useAccount().data?.limits.timeframes ?? tokenTimeframes;
}

/** Returns `timeframe`, or the default when the plan does not include it. */
export function useAllowedTimeframe(timeframe: Timeframe = DEFAULT_TIMEFRAME): Timeframe {
  return useAllowedTimeframes().includes(timeframe) ? timeframe : DEFAULT_TIMEFRAME;
}
