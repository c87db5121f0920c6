import { searchCoins } from './searchCoins';
import { buildCoin } from './testing';

const COINS = ['BTC', 'ETHFI', 'ETH', 'SOL', 'DOGE', 'BCH', 'SUI', 'S', '币安人生'].map((base) =>
  buildCoin({ symbol: `${base}USDT` }),
);

function listMatches(text: string): string[] {
  return searchCoins(COINS, text, (coin) => coin).map((coin) => coin.base);
}

test.each([
  'eth',
  ' ETH ',
  'eth/usdt',
  'ETH / USDT',
  'ethusdt',
  'eth usdt',
  'eth-usd',
  'eth/',
  '$eth',
])('"%s" finds ETH before a longer ticker of higher rank', (text) => {
  expect(listMatches(text)).toEqual(['ETH', 'ETHFI']);
});

test.each([
  ['bitcoin', 'BTC'],
  ['solona', 'SOL'],
  ['dogw', 'DOGE'],
  ['s', 'S'],
  ['人生', '币安人生'],
])('"%s" finds %s first', (text, expected) => {
  expect(listMatches(text)[0]).toBe(expected);
});

test.each(['ethu', 'ethus', 'ethusd'])('the partly typed pair "%s" keeps ETH listed', (text) => {
  expect(listMatches(text)).toContain('ETH');
});

test.each(['', '  ', 'usdt'])('"%s" keeps every coin in its order', (text) => {
  expect(listMatches(text)).toEqual(COINS.map((coin) => coin.base));
});

test.each(['zzz', '(*', 'x'.repeat(500)])('unrelated text finds nothing (%#)', (text) => {
  expect(listMatches(text)).toEqual([]);
});
