import { listCandleEntries, listStudyEntries } from './legendEntries';
import { STUDIES } from './studies';

const CANDLE = {
  openTime: new Date(2026, 0, 8, 14).getTime(),
  open: '0.00000268',
  high: '0.00000275',
  low: '0.00000264',
  close: '0.00000271',
  volume: '18200',
  ema200: null,
};

test('shows the significant digits of a tiny price', () => {
  expect(listCandleEntries(CANDLE).map(({ text }) => text)).toEqual([
    '8 Jan 2026 14:00',
    'O 0.00000268',
    'H 0.00000275',
    'L 0.00000264',
    'C 0.00000271',
  ]);
});

test('shows a dash, not zero, for an undefined indicator', () => {
  expect(listStudyEntries(CANDLE, STUDIES.ema200)[0].text).toBe('EMA200 –');
});

test('shows both edges of a band in one entry, so that they wrap together', () => {
  const entries = listStudyEntries({ ...CANDLE, bbLower: 3180, bbUpper: 3320 }, STUDIES.bollinger);

  expect(entries.map(({ text }) => text)).toEqual(['BB 3,180.00 to 3,320.00']);
});
