import type { Indicator } from '@/api/generated/types.gen';
import { formatCompact, formatNumber, formatPrice, MISSING_VALUE } from '@/formatting';

/** Two indicators can be compared only when they share a unit. */
export type IndicatorUnit = 'price' | 'oscillator' | 'macd' | 'volume' | 'ratio';

interface IndicatorDefinition {
  name: string;
  /** The name inside a sentence, where it differs from `name`. */
  phrase?: string;
  unit: IndicatorUnit;
  lesson: string;
}

export const INDICATORS: Record<Indicator, IndicatorDefinition> = {
  close: {
    name: 'Close',
    phrase: 'close',
    unit: 'price',
    lesson: 'The price at the end of each candle.',
  },
  rsi: {
    name: 'RSI',
    unit: 'oscillator',
    lesson: 'RSI runs from 0 to 100. Below 30 is often called oversold, and above 70 overbought.',
  },
  macd: {
    name: 'MACD',
    unit: 'macd',
    lesson: 'The gap between a fast and a slow average price. Above 0, the fast one is higher.',
  },
  macdSignal: {
    name: 'MACD signal',
    unit: 'macd',
    lesson: 'A smoothed MACD. When MACD crosses above it, momentum is turning up.',
  },
  macdHist: {
    name: 'MACD histogram',
    unit: 'macd',
    lesson: 'MACD minus its signal line. Above 0 momentum is rising, and below 0 it is falling.',
  },
  ema20: {
    name: 'EMA 20',
    unit: 'price',
    lesson: 'The average price over about 20 candles: the short-term trend.',
  },
  ema50: {
    name: 'EMA 50',
    unit: 'price',
    lesson: 'The average price over about 50 candles: the medium-term trend.',
  },
  ema200: {
    name: 'EMA 200',
    unit: 'price',
    lesson: 'The average price over about 200 candles: the long-term trend.',
  },
  bbUpper: {
    name: 'Upper band',
    phrase: 'upper band',
    unit: 'price',
    lesson: 'The top Bollinger Band. A close above it is unusually high for the last 20 candles.',
  },
  bbMid: {
    name: 'Middle band',
    phrase: 'middle band',
    unit: 'price',
    lesson: 'The center of the Bollinger Bands: the plain average of the last 20 closes.',
  },
  bbLower: {
    name: 'Lower band',
    phrase: 'lower band',
    unit: 'price',
    lesson: 'The bottom Bollinger Band. A close below it is unusually low for the last 20 candles.',
  },
  stochK: {
    name: 'Stoch RSI %K',
    unit: 'oscillator',
    lesson: 'Where RSI sits in its recent range, from 0 to 100. Below 20 is low, above 80 is high.',
  },
  stochD: {
    name: 'Stoch RSI %D',
    unit: 'oscillator',
    lesson: 'A smoothed %K, from 0 to 100. When %K crosses above it, momentum is turning up.',
  },
  vwap: {
    name: 'VWAP',
    unit: 'price',
    lesson: "The day's average price, weighted by volume. It starts again at midnight UTC.",
  },
  adx: {
    name: 'ADX',
    unit: 'oscillator',
    lesson: 'How strong a trend is, up or down, from 0 to 100. Above 25 is often called trending.',
  },
  volume: {
    name: 'Volume',
    phrase: 'volume',
    unit: 'volume',
    lesson: 'The number of coins traded during the candle.',
  },
  relativeVolume: {
    name: 'Relative volume',
    phrase: 'relative volume',
    unit: 'ratio',
    lesson: 'Volume against the average of the 20 candles before. 2 means twice the usual.',
  },
};

export const INDICATOR_IDS = Object.keys(INDICATORS) as Indicator[];

const VALUE_FORMATTERS: Record<IndicatorUnit, (value: number) => string> = {
  price: formatPrice,
  oscillator: formatNumber,
  macd: formatPrice,
  volume: formatCompact,
  ratio: (value) => `${formatNumber(value, 2)}×`,
};

export function formatIndicatorValue(
  indicator: Indicator,
  value: string | number | null | undefined,
): string {
  if (value === null || value === undefined) return MISSING_VALUE;
  return VALUE_FORMATTERS[INDICATORS[indicator].unit](Number(value));
}

export function listComparableIndicators(indicator: Indicator): Indicator[] {
  const { unit } = INDICATORS[indicator];
  return INDICATOR_IDS.filter((other) => other !== indicator && INDICATORS[other].unit === unit);
}
