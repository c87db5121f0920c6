import { formatPriceTicks } from './priceAxis';

test.each([
  [[3200, 3240], 2, ['3,200', '3,240']],
  [[1, 1.05, 1.1], 4, ['1.00', '1.05', '1.10']],
  [[0.0000027, 0.00000271], 10, ['0.00000270', '0.00000271']],
])('formats the ticks %j with the decimals that they need', (ticks, maxDecimals, expected) => {
  expect(formatPriceTicks(ticks, maxDecimals)).toEqual(expected);
});
