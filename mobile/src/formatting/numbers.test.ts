import {
  formatCompact,
  formatCount,
  formatNumber,
  formatPrice,
  formatSignedPercent,
  MISSING_VALUE,
  parseDecimal,
} from './numbers';

test.each([
  ['67412.5', '67,412.50'],
  ['148.92', '148.92'],
  ['14.206', '14.206'],
  ['0.5218', '0.5218'],
  ['0.12436', '0.12436'],
  ['0.00001084', '0.00001084'],
  ['0.00000271', '0.00000271'],
  ['0.000000000271', '0.000000000271'],
  ['0', '0.00'],
])('the price %s reads %s', (price, expected) => {
  expect(formatPrice(price)).toBe(expected);
});

test.each([null, undefined, NaN])('a price of %s reads as missing', (price) => {
  expect(formatPrice(price)).toBe(MISSING_VALUE);
});

test('only the integer part is grouped', () => {
  expect(formatNumber(-1234567.12345, 5)).toBe('-1,234,567.12345');
});

test.each([
  [1.844, '+1.84%'],
  [-0.73, '-0.73%'],
  [0.001, '0.00%'],
  [-0.001, '0.00%'],
])('the change %s reads %s', (percent, expected) => {
  expect(formatSignedPercent(percent)).toBe(expected);
});

test.each([
  [950, '950.0'],
  [18_240, '18.2K'],
  [999_990, '1.0M'],
  [3_400_000_000_000, '3.4T'],
])('the volume %s reads %s', (volume, expected) => {
  expect(formatCompact(volume)).toBe(expected);
});

test.each([
  [1, '1 trade'],
  [1200, '1,200 trades'],
])('a count of %s reads %s', (count, expected) => {
  expect(formatCount(count, 'trade')).toBe(expected);
});

test.each([
  ['2,5', 2.5],
  [' 2.5 ', 2.5],
  ['-0,0004', -0.0004],
  ['−3', -3],
  [',5', 0.5],
  ['', null],
  ['1,2,3', NaN],
  ['1e3', NaN],
  ['-', NaN],
])('the typed text %j parses as %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});
