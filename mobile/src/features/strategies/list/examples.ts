import { createCondition, NO_FILTERS } from '@/features/rules';
import type { StrategyTemplate } from '@/navigation/routes';

interface Example {
  summary: string;
  template: StrategyTemplate;
}

/** Each one shows a different part of the editor, and uses only what the Free plan has. */
export const EXAMPLES: Example[] = [
  {
    summary: 'RSI recovers while the 4h trend is up',
    template: {
      name: 'Dip in an uptrend',
      direction: 'long',
      entryGroups: [
        {
          conditions: [
            createCondition('1h', 'rsi', 'crossesAbove', 40),
            createCondition('4h', 'close', 'gt', 'ema200'),
          ],
        },
      ],
      filters: NO_FILTERS,
      exits: { conditions: [], takeProfitPct: 4, stopLossPct: 2, maxBars: 48 },
    },
  },
  {
    summary: 'In and out as EMA 20 crosses EMA 50',
    template: {
      name: 'Trend crossover',
      direction: 'long',
      entryGroups: [{ conditions: [createCondition('1h', 'ema20', 'crossesAbove', 'ema50')] }],
      filters: NO_FILTERS,
      exits: {
        conditions: [{ conditions: [createCondition('1h', 'ema20', 'crossesBelow', 'ema50')] }],
        stopLossPct: 5,
      },
    },
  },
  {
    summary: 'Close breaks the upper band on high volume',
    template: {
      name: 'Volume breakout',
      direction: 'long',
      entryGroups: [
        {
          conditions: [
            createCondition('1h', 'close', 'crossesAbove', 'bbUpper'),
            createCondition('1h', 'relativeVolume', 'gt', 1.5),
          ],
        },
      ],
      filters: NO_FILTERS,
      exits: { conditions: [], trailingPct: 3 },
    },
  },
  {
    summary: 'Either of two signs that a fall has stretched too far',
    template: {
      name: 'Oversold bounce',
      direction: 'long',
      entryGroups: [
        { conditions: [createCondition('1h', 'close', 'crossesAbove', 'bbLower')] },
        { conditions: [createCondition('1h', 'rsi', 'crossesAbove', 30)] },
      ],
      filters: NO_FILTERS,
      exits: {
        conditions: [{ conditions: [createCondition('1h', 'close', 'gt', 'bbMid')] }],
        stopLossPct: 3,
      },
    },
  },
  {
    summary: 'Close regains the day’s average while Bitcoin agrees',
    template: {
      name: 'VWAP reclaim',
      direction: 'long',
      entryGroups: [
        {
          conditions: [
            createCondition('1h', 'close', 'crossesAbove', 'vwap'),
            createCondition('1h', 'adx', 'gt', 20),
          ],
        },
      ],
      filters: { ...NO_FILTERS, btcAgree: true },
      exits: { conditions: [], takeProfitPct: 3, stopLossPct: 1.5, maxBars: 12 },
    },
  },
  {
    summary: 'A short, when MACD turns down in a 4h downtrend',
    template: {
      name: 'Momentum fade',
      direction: 'short',
      entryGroups: [
        {
          conditions: [
            createCondition('1h', 'macd', 'crossesBelow', 'macdSignal'),
            createCondition('4h', 'close', 'lt', 'ema50'),
          ],
        },
      ],
      filters: NO_FILTERS,
      exits: { conditions: [], takeProfitPct: 5, stopLossPct: 2.5 },
    },
  },
];
