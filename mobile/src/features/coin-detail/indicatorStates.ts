import type { ChartCandle, Indicator } from '@/api/generated/types.gen';
import { formatIndicatorValue, INDICATORS } from '@/features/rules';
import { formatCount } from '@/formatting';
import type { ColorName } from '@/theme';

import { compareValues, type Side } from './labelChecks';

type ComputedIndicator = Exclude<Indicator, 'close' | 'volume'>;

interface Reading {
  state: string;
  color: ColorName;
}

interface StateRule {
  indicator: ComputedIndicator;
  /** Replaces the indicator's own name, for a row that stands for a family of them. */
  name?: string;
  /** The indicators whose lessons the row shows. By default, its own. */
  lessons?: Indicator[];
  /** The number of candles that the first value needs. */
  warmUpCount: number;
  /** Whether the indicator is undefined without trades, rather than without movement. */
  needsVolume?: boolean;
  readValue: (value: number, candle: ChartCandle) => Reading;
}

export interface IndicatorState extends Reading {
  name: string;
  /** Null when the indicator is undefined; `state` then says why. */
  value: string | null;
  lessons: Indicator[];
}

const SIDE_COLORS: Record<Side, ColorName> = {
  above: 'positive',
  below: 'negative',
  at: 'textSecondary',
};
const MOMENTUM_STATES: Record<Side, string> = {
  above: 'momentum rising',
  below: 'momentum falling',
  at: 'momentum flat',
};

function buildPlainReading(state: string): Reading {
  return { state, color: 'textSecondary' };
}

function readOscillator(value: number, oversoldLevel: number, overboughtLevel: number): Reading {
  if (value < oversoldLevel) return { state: 'oversold', color: 'warning' };
  if (value > overboughtLevel) return { state: 'overbought', color: 'warning' };
  return buildPlainReading('in its normal range');
}

function readMomentum(histogram: number): Reading {
  const side = compareValues(histogram, 0);
  return { state: MOMENTUM_STATES[side], color: SIDE_COLORS[side] };
}

function readAverage(average: number, { close }: ChartCandle): Reading {
  const side = compareValues(Number(close), average);
  return { state: `price is ${side} it`, color: SIDE_COLORS[side] };
}

function readBands(middle: number, { close, bbUpper, bbLower }: ChartCandle): Reading {
  if (compareValues(Number(close), bbUpper ?? middle) === 'above') {
    return { state: 'price is above the bands', color: 'warning' };
  }
  if (compareValues(Number(close), bbLower ?? middle) === 'below') {
    return { state: 'price is below the bands', color: 'warning' };
  }
  return buildPlainReading('price is inside the bands');
}

function readTrendStrength(adx: number): Reading {
  if (adx > 25) return buildPlainReading('trending');
  return buildPlainReading(adx < 20 ? 'no clear trend' : 'weak trend');
}

function readRelativeVolume(ratio: number): Reading {
  if (ratio >= 1.5) return { state: 'busier than usual', color: 'warning' };
  return buildPlainReading(ratio <= 0.5 ? 'quieter than usual' : 'about usual');
}

const STATE_RULES: StateRule[] = [
  { indicator: 'rsi', warmUpCount: 15, readValue: (rsi) => readOscillator(rsi, 30, 70) },
  {
    indicator: 'macdHist',
    lessons: ['macd', 'macdSignal', 'macdHist'],
    warmUpCount: 34,
    readValue: readMomentum,
  },
  {
    indicator: 'stochK',
    name: 'Stochastic RSI',
    lessons: ['stochK', 'stochD'],
    warmUpCount: 32,
    readValue: (stochK) => readOscillator(stochK, 20, 80),
  },
  { indicator: 'adx', warmUpCount: 28, readValue: readTrendStrength },
  { indicator: 'ema20', warmUpCount: 20, readValue: readAverage },
  { indicator: 'ema50', warmUpCount: 50, readValue: readAverage },
  { indicator: 'ema200', warmUpCount: 200, readValue: readAverage },
  {
    indicator: 'bbMid',
    name: 'Bollinger',
    lessons: ['bbUpper', 'bbMid', 'bbLower'],
    warmUpCount: 20,
    readValue: readBands,
  },
  { indicator: 'vwap', warmUpCount: 1, needsVolume: true, readValue: readAverage },
  {
    indicator: 'relativeVolume',
    lessons: ['volume', 'relativeVolume'],
    warmUpCount: 21,
    needsVolume: true,
    readValue: readRelativeVolume,
  },
];

function explainMissingValue(rule: StateRule, candleCount: number): string {
  if (candleCount < rule.warmUpCount) {
    return `needs ${formatCount(rule.warmUpCount, 'candle')}, has ${candleCount} so far`;
  }
  return rule.needsVolume ? 'no value: nothing was traded' : "no value: the price hasn't moved";
}

/** Describes each indicator on `candle`, the newest of `candleCount` loaded candles. */
export function listIndicatorStates(candle: ChartCandle, candleCount: number): IndicatorState[] {
  return STATE_RULES.map((rule) => {
    const { indicator, name = INDICATORS[indicator].name, lessons = [indicator] } = rule;
    const value = candle[indicator];
    if (value === null) {
      const state = explainMissingValue(rule, candleCount);
      return { name, lessons, value, state, color: 'textTertiary' };
    }
    const formattedValue = formatIndicatorValue(indicator, value);
    return { name, lessons, value: formattedValue, ...rule.readValue(value, candle) };
  });
}
