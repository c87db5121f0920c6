import { formatAsOf, formatDayHeading, formatDuration, formatRelativeTime } from './dates';

const NOW = '2027-01-10T09:30:00Z';
const MINUTE_MS = 60_000;

test.each([
  ['2027-01-10T00:05:00Z', 'Today'],
  ['2027-01-09T23:55:00Z', 'Yesterday'],
  ['2027-01-08T12:00:00Z', '8 January'],
  ['2026-12-30T12:00:00Z', '30 December 2026'],
])('%s is listed under %s', (instant, expected) => {
  expect(formatDayHeading(instant, NOW)).toBe(expected);
});

test.each([
  ['2027-01-10T09:12:00Z', '09:12'],
  ['2027-01-08T14:00:00Z', '8 Jan 14:00'],
])('data from %s is as of %s', (instant, expected) => {
  expect(formatAsOf(instant, NOW)).toBe(expected);
});

test('a time slightly ahead of the device clock reads as just now', () => {
  expect(formatRelativeTime('2027-01-10T09:32:00Z', NOW)).toBe('just now');
});

test.each([
  [-5, '0m'],
  [17.2, '18m'],
  [120, '2h'],
  [125, '2h 5m'],
  [76 * 60, '3d 4h'],
])('%s minutes read %s', (minutes, expected) => {
  expect(formatDuration(minutes * MINUTE_MS)).toBe(expected);
});
