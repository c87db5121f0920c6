import { listIndicatorStates } from './indicatorStates';
import { buildCandle } from './testing';

function getState(name, overrides, candleCount = 200) {
  const states = listIndicatorStates(buildCandle(overrides), candleCount);
  return states.find((state) => state.name === name).state;
}

test.each([
  ['RSI', { rsi: 28 }, 'oversold'],
  ['RSI', { rsi: 30 }, 'in its normal range'],
  ['RSI', { rsi: 71 }, 'overbought'],
  ['Stochastic RSI', { stochK: 0 }, 'oversold'],
  ['MACD histogram', { macdHist: -1e-10 }, 'momentum falling'],
  ['ADX', { adx: 26 }, 'trending'],
  ['ADX', { adx: 12 }, 'no clear trend'],
  ['EMA 50', { close: '100', ema50: 101 }, 'price is below it'],
  ['VWAP', { close: '100', vwap: 100 + 1e-12 }, 'price is at it'],
  ['Bollinger', { close: '3321' }, 'price is above the bands'],
  ['Bollinger', { close: '3179' }, 'price is below the bands'],
  ['Relative volume', { relativeVolume: 2 }, 'busier than usual'],
])('reads %s with %j as "%s"', (name, overrides, expected) => {
  expect(getState(name, overrides)).toBe(expected);
});

test('explains an undefined RSI and never reads it as oversold', () => {
  expect(getState('RSI', { rsi: null })).toBe("no value: the price hasn't moved");
});

test('explains an undefined VWAP by the missing trades', () => {
  expect(getState('VWAP', { vwap: null })).toBe('no value: nothing was traded');
});
