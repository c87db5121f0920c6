import { formatTick, getTickWeight } from './timeLabels';

const HOUR_MS = 3_600_000;

function labelTick(date: Date, stepHours = 1) {
  const time = date.getTime();
  return formatTick(time, getTickWeight(time, time - stepHours * HOUR_MS));
}

test.each([
  ['a year', new Date(2026, 0, 1), '2026'],
  ['a month', new Date(2026, 1, 1), 'Feb'],
  ['a day', new Date(2026, 1, 8), '8 Feb'],
  ['an hour', new Date(2026, 1, 8, 14), '14:00'],
])('labels the first candle of %s in local time', (_, date, expected) => {
  expect(labelTick(date)).toBe(expected);
});

test('labels a day at its first 4h candle when none opens at local midnight', () => {
  expect(labelTick(new Date(2026, 1, 8, 3), 4)).toBe('8 Feb');
});
