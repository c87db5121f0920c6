import { create } from 'zustand';

import type { Timeframe } from '@/api/generated/types.gen';

import { floorTime, TIMEFRAME_DURATIONS_MS } from './timeframes';

const STALE_AFTER_BAR_COUNT = 2;

const useClockStore = create(() => ({ offsetMs: 0, marketTime: Date.now() }));

/** Records that the server's market time was `marketTime` at the device time `receivedAt`. */
export function syncMarketTime(marketTime: number, receivedAt = Date.now()): void {
  useClockStore.setState({ offsetMs: marketTime - receivedAt });
  advanceMarketTime();
}

export function advanceMarketTime(): void {
  useClockStore.setState(({ offsetMs }) => ({ marketTime: Date.now() + offsetMs }));
}

/** The exchange's time, which candle closes go by. It can differ from the device's clock. */
export function useMarketTime(): number {
  return useClockStore((clock) => clock.marketTime);
}

/** Whether the last close of `timeframe` is over 2 bars old. Re-renders only when that changes. */
export function useIsStale(
  lastCloseTime: number | null | undefined,
  timeframe: Timeframe,
): boolean {
  const maxAgeMs = STALE_AFTER_BAR_COUNT * TIMEFRAME_DURATIONS_MS[timeframe];
  return useClockStore(
    ({ marketTime }) =>
      !!lastCloseTime && marketTime - floorTime(lastCloseTime, timeframe) > maxAgeMs,
  );
}
