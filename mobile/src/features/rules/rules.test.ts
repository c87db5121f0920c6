import { buildCondition, buildStrategy } from '@/features/strategies/testing';

import {
  describeRules,
  formatBarDuration,
  formatExactNumber,
  formatIndicatorValue,
  getRulesTimeframe,
  listComparableIndicators,
  summarizeExits,
} from '.';

const ABOVE_TREND = buildCondition({
  indicator: 'close',
  timeframe: '4h',
  comparator: 'gt',
  operand: { indicator: 'ema200' },
});
const BAND_CROSS = buildCondition({ indicator: 'close', operand: { indicator: 'bbLower' } });

test('rules are read back as one sentence', () => {
  const strategy = buildStrategy({
    entryGroups: [{ conditions: [buildCondition(), ABOVE_TREND] }, { conditions: [BAND_CROSS] }],
    filters: { btcAgree: true, sentiment: 'fear', breadth: false },
    exits: { conditions: [], takeProfitPct: 4, stopLossPct: 2, maxBars: 48 },
  });

  expect(describeRules(strategy)).toBe(
    'Go long ETH when 1h RSI crosses above 30 and the 4h close is above EMA 200, or the 1h close ' +
      'crosses above the lower band, while Bitcoin is trending up and the market is fearful; ' +
      'exit at a gain of 4%, at a loss of 2% or after 2 days.',
  );
});

test('the filters of a short describe a falling market', () => {
  const filters = { btcAgree: true, sentiment: 'any', breadth: true } as const;

  expect(describeRules(buildStrategy({ direction: 'short', filters }))).toContain(
    'while Bitcoin is trending down and most coins are bearish',
  );
});

test('the exit summary lists only the exits that are set', () => {
  const conditions = [{ conditions: [BAND_CROSS] }];

  expect(summarizeExits({ conditions, stopLossPct: 2.5, trailingPct: null, maxBars: 1 })).toBe(
    'SL 2.5% · 1 bar · 1 signal',
  );
});

test.each([
  [48, '1h', '2 days'],
  [7, '4h', '1 day 4 hours'],
  [3, '30m', '1 hour 30 minutes'],
] as const)('%d bars of %s last %s', (barCount, timeframe, expected) => {
  expect(formatBarDuration(barCount, timeframe)).toBe(expected);
});

test('an exit condition can set the timeframe of the bars', () => {
  const strategy = buildStrategy({
    entryGroups: [{ conditions: [ABOVE_TREND] }],
    exits: { conditions: [{ conditions: [buildCondition({ timeframe: '30m' })] }] },
  });

  expect(getRulesTimeframe(strategy)).toBe('30m');
});

test.each([
  [0.00000061, '0.00000061'],
  [-1e-9, '-0.000000001'],
  [64250.5, '64250.5'],
])('%d is written without an exponent', (value, expected) => {
  expect(formatExactNumber(value)).toBe(expected);
});

test.each([
  ['rsi', 64.123, '64.1'],
  ['ema50', 0.00000271, '0.00000271'],
  ['macdHist', -0.0004, '-0.0004'],
  ['volume', 18200, '18.2K'],
  ['ema200', null, '–'],
] as const)('%s of %s reads %s', (indicator, value, expected) => {
  expect(formatIndicatorValue(indicator, value)).toBe(expected);
});

test('only indicators of the same unit are comparable', () => {
  expect(listComparableIndicators('macd')).toEqual(['macdSignal', 'macdHist']);
  expect(listComparableIndicators('volume')).toEqual([]);
});
