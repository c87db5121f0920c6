import { TIMEFRAMES } from '@/features/market/timeframes';
import { buildCondition } from '@/features/strategies/testing';

import { buildRun, buildTrade, END_TIME, HOUR_MS } from './testing';
import { createTradeChartLayout } from './tradeChart';
import { convertClosedTrade } from './trades';

const run = buildRun();
const trade = convertClosedTrade(buildTrade());

it.each([
  ['long', 'buy', 'sell'],
  ['short', 'sell', 'buy'],
] as const)('marks a %s with a %s and then a %s', (direction, entrySide, exitSide) => {
  const rules = { ...run.rules, direction };

  const { markers } = createTradeChartLayout({ ...run, rules }, trade, TIMEFRAMES);

  expect(markers).toEqual([
    { time: END_TIME - 48 * HOUR_MS, side: entrySide, label: 'Entry' },
    { time: END_TIME - 36 * HOUR_MS, side: exitSide, label: 'Exit' },
  ]);
});

it('marks only the entry of an open position, and shows it to the end of the period', () => {
  const layout = createTradeChartLayout(run, { ...trade, exit: null }, TIMEFRAMES);

  expect(layout.markers.map(({ label }) => label)).toEqual(['Entry']);
  expect(layout.initialRange.to).toBeGreaterThan(END_TIME);
});

it('draws a long trade on longer candles, marking the one that holds the fill', () => {
  const longTrade = { ...trade, entryTime: END_TIME - 601 * HOUR_MS };

  const { timeframe, markers } = createTradeChartLayout(run, longTrade, TIMEFRAMES);

  expect([timeframe, markers[0].time]).toEqual(['4h', END_TIME - 604 * HOUR_MS]);
});

it('draws a 30m trade on 1h candles after a downgrade', () => {
  const layout = createTradeChartLayout({ ...run, timeframe: '30m' }, trade, ['1h', '4h']);

  expect(layout.timeframe).toBe('1h');
});

it("draws the indicators that the rules use on the chart's timeframe", () => {
  const conditions = [
    buildCondition(),
    buildCondition({ indicator: 'close', operand: { indicator: 'bbLower' } }),
    buildCondition({ indicator: 'adx', timeframe: '4h' }),
  ];
  const rules = { ...run.rules, entryGroups: [{ conditions }] };

  const { overlays, panes } = createTradeChartLayout({ ...run, rules }, trade, TIMEFRAMES);

  expect([overlays, panes]).toEqual([['bollinger'], ['rsi']]);
});
