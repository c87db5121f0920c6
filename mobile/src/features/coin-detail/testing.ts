import type { ChartCandle } from '@/api/generated/types.gen';

const HOUR_MS = 3_600_000;

export function buildCandle(overrides: Partial<ChartCandle> = {}): ChartCandle {
  return {
    symbol: 'ETHUSDT',
    timeframe: '1h',
    openTime: 1000 * HOUR_MS,
    open: '3270',
    high: '3290',
    low: '3265',
    close: '3281',
    volume: '18200',
    rsi: 64.1,
    macd: 18.5,
    macdSignal: 12.08,
    macdHist: 6.42,
    ema20: 3251,
    ema50: 3207,
    ema200: 3100,
    bbUpper: 3320,
    bbMid: 3250,
    bbLower: 3180,
    stochK: 83,
    stochD: 77,
    vwap: 3262,
    adx: 27.4,
    relativeVolume: 1.1,
    label: 'bullish',
    ...overrides,
  };
}

/** Hourly candles in ascending order, the newest of which opens at `overrides.openTime`. */
export function buildCandles(count: number, overrides: Partial<ChartCandle> = {}): ChartCandle[] {
  const newest = buildCandle(overrides);
  return Array.from({ length: count }, (_, index) => ({
    ...newest,
    openTime: newest.openTime - (count - 1 - index) * HOUR_MS,
  }));
}
