import type { ChartCandle } from '@/api/generated/types.gen';
import { formatIndicatorValue } from '@/features/rules';
import { MISSING_VALUE } from '@/formatting';

export type Side = 'above' | 'below' | 'at';

export interface LabelCheck {
  /** Null while the indicator has no value. */
  side: Side | null;
  title: string;
  figure: string;
}

// The server's tolerance, so that the checks never contradict its label.
const RELATIVE_TOLERANCE = 1e-9;
const RSI_MIDPOINT = 50;
const SIDE_SYMBOLS: Record<Side, string> = { above: '>', below: '<', at: '=' };

export function compareValues(value: number, reference: number): Side {
  const tolerance = RELATIVE_TOLERANCE * Math.max(Math.abs(value), Math.abs(reference));
  if (Math.abs(value - reference) <= tolerance) return 'at';
  return value > reference ? 'above' : 'below';
}

function buildMissingCheck(indicatorName: string): LabelCheck {
  return { side: null, title: `${indicatorName} has no value`, figure: MISSING_VALUE };
}

function checkTrend({ close, ema50 }: ChartCandle): LabelCheck {
  if (ema50 === null) return buildMissingCheck('EMA 50');
  const side = compareValues(Number(close), ema50);
  const figure = [
    formatIndicatorValue('close', close),
    SIDE_SYMBOLS[side],
    formatIndicatorValue('ema50', ema50),
  ].join(' ');
  return { side, title: `Close ${side} EMA 50`, figure };
}

function checkMomentum({ macdHist }: ChartCandle): LabelCheck {
  if (macdHist === null) return buildMissingCheck('MACD histogram');
  const side = compareValues(macdHist, 0);
  const figure = (side === 'above' ? '+' : '') + formatIndicatorValue('macdHist', macdHist);
  return { side, title: `MACD histogram ${side} 0`, figure };
}

function checkStrength({ rsi }: ChartCandle): LabelCheck {
  if (rsi === null) return buildMissingCheck('RSI');
  const side = compareValues(rsi, RSI_MIDPOINT);
  return { side, title: `RSI ${side} ${RSI_MIDPOINT}`, figure: formatIndicatorValue('rsi', rsi) };
}

/** The three comparisons behind a label: all above is bullish, and all below is bearish. */
export function listLabelChecks(candle: ChartCandle): LabelCheck[] {
  return [checkTrend(candle), checkMomentum(candle), checkStrength(candle)];
}
