import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Dimensions, RefreshControl } from 'react-native';

import { Sparkline } from '@/components/Sparkline';
import { buildMarket } from '@/features/market/testing';
import { apiMock, buildErrorBody, emitServerEvent, pressButton, setOnline } from '@/testing';

import {
  buildRow,
  buildRows,
  findCoinRow,
  listShownCoins,
  mockScreenerApi,
  renderScreener,
} from './testing';

// Each row renders one sparkline, so its calls count the rows' renders.
jest.mock('@/components/Sparkline', () => ({ Sparkline: jest.fn(() => null) }));

const HOUR_MS = 3_600_000;

async function showScreener(replies?: Parameters<typeof mockScreenerApi>[0]) {
  mockScreenerApi(replies);
  const view = renderScreener();
  await findCoinRow('BTC');
  await screen.findByText('BTC trend');
  return view;
}

function pressRadio(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

function searchFor(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search coins'), text);
}

async function sortBy(name: string) {
  await pressButton(/^Sort/);
  pressRadio(name);
}

function emitPrices(changes: Record<string, [string, number]>, marketTime = Date.now()) {
  const prices = buildRows().map(({ coin }) => {
    const [lastPrice, change24hPct] = changes[coin.base] ?? [coin.lastPrice, coin.change24hPct];
    return { symbol: coin.symbol, lastPrice, change24hPct };
  });
  emitServerEvent({ type: 'prices', marketTime, prices });
}

describe('rows', () => {
  test('a row reads out its price, change, labels and RSI', async () => {
    await showScreener();

    expect(await findCoinRow('ETH')).toHaveAccessibleName(
      'ETH, 3,284.17, +2.61% in 24 hours, 1h bullish, 4h bearish, RSI 64',
    );
  });

  test('a price of 0.00000271 keeps its significant digits', async () => {
    await showScreener();

    expect(screen.getByText('0.00000271')).toBeVisible();
  });

  test('an undefined RSI shows as a dash', async () => {
    await showScreener();

    expect(within(await findCoinRow('PEPE')).getByText('RSI –')).toBeVisible();
  });

  test('a row opens the coin on the selected timeframe', async () => {
    const { getCurrentRoute } = await showScreener();

    pressRadio('4h');
    fireEvent.press(await findCoinRow('SOL'));

    expect(getCurrentRoute()).toEqual({
      name: 'CoinDetail',
      params: { symbol: 'SOLUSDT', timeframe: '4h' },
    });
  });

  test.each(['Rank', 'Top gainers'])(
    'sorted by %s, a price tick re-renders only the row that it changes',
    async (order) => {
      await showScreener({
        rows: buildRows().map((row, index) => ({ ...row, sparkline: [index] })),
      });
      await sortBy(order);
      jest.mocked(Sparkline).mockClear();

      emitPrices({ ETH: ['3300.5', 3.1] });

      expect(screen.getByText('3,300.50')).toBeVisible();
      expect(jest.mocked(Sparkline).mock.calls.map(([props]) => props.values)).toEqual([[1]]);
    },
  );

  test('a candle close refreshes the labels', async () => {
    await showScreener();

    mockScreenerApi({ rows: [buildRow('BTC', { labels: ['bearish', 'neutral'] })] });
    emitServerEvent({ type: 'candlesClosed', closeTime: 0, timeframes: ['1h'] });

    expect(await screen.findByRole('button', { name: /^BTC, .*1h bearish/ })).toBeVisible();
  });

  test('pulling down refreshes the list', async () => {
    await showScreener();

    mockScreenerApi({ rows: [buildRow('BTC', { lastPrice: '70000' })] });
    act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(await screen.findByText('70,000.00')).toBeVisible();
  });
});

describe('filters', () => {
  test('the trend filter and its counts follow the timeframe', async () => {
    await showScreener();

    pressRadio('Bullish 2');
    expect(listShownCoins()).toEqual(['BTC', 'ETH']);

    pressRadio('4h');
    expect(screen.getByRole('radio', { name: 'Bullish 1' })).toBeChecked();
    expect(listShownCoins()).toEqual(['BTC']);
  });

  test('30m opens the Paywall below Platinum', async () => {
    const { getCurrentRoute } = await showScreener();

    pressRadio('30m, locked');

    expect(getCurrentRoute()).toEqual({ name: 'Paywall', params: { reason: 'timeframe' } });
  });

  test('30m can be selected on Platinum', async () => {
    mockScreenerApi();
    renderScreener('platinum');

    fireEvent.press(await screen.findByRole('radio', { name: '30m' }));

    expect(screen.getByRole('radio', { name: '30m' })).toBeChecked();
  });

  test('a 30m label is hidden below Platinum', async () => {
    const row = buildRow('BTC');
    row.readings.push({ timeframe: '30m', closeTime: 0, label: 'bullish', rsi: 70 });
    await showScreener({ rows: [row] });

    expect(screen.queryByText(/30m ▲/)).toBeNull();
  });

  test('a search without a match names its filters and clears them', async () => {
    await showScreener();
    pressRadio('Bearish 1');

    searchFor(' eth ');
    expect(
      screen.getByText('No coin in the top 100 matches “eth” and is bearish on 1h.'),
    ).toBeVisible();

    await pressButton('Clear filters');
    expect(listShownCoins()).toHaveLength(4);
  });

  test('the star shows only favorites', async () => {
    await showScreener({ favorites: ['SOLUSDT'] });

    await pressButton('Show only favorites');

    await waitFor(() => expect(listShownCoins()).toEqual(['SOL']));
  });

  test('without favorites the star says how to add one', async () => {
    await showScreener();

    await pressButton('Show only favorites');

    expect(screen.getByText('No favorites yet')).toBeVisible();
  });

  test.each([
    ['Top gainers', ['PEPE', 'ETH', 'BTC', 'SOL']],
    ['Top losers', ['SOL', 'BTC', 'ETH', 'PEPE']],
    ['Highest RSI', ['ETH', 'BTC', 'SOL', 'PEPE']],
    ['Lowest RSI', ['SOL', 'BTC', 'ETH', 'PEPE']],
  ])('%s sorts the rows, with missing values last', async (order, expected) => {
    await showScreener();

    await sortBy(order);

    expect(listShownCoins()).toEqual(expected);
  });

  test('the order by 24h change follows live prices', async () => {
    await showScreener();
    await sortBy('Top gainers');

    emitPrices({ SOL: ['170', 14] });

    expect(listShownCoins()[0]).toBe('SOL');
  });
});

describe('market state', () => {
  test('the tiles show the trend, the credited sentiment and the breadth', async () => {
    await showScreener();

    for (const text of ['▲ Up', '62 Greed', 'Example Index', '58% up']) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  test.each([
    [44, '44 Fear'],
    [45, '45 Mixed'],
    [55, '55 Mixed'],
    [56, '56 Greed'],
  ])('an index of %d reads "%s"', async (fearGreed, expected) => {
    await showScreener({
      market: buildMarket({ sentiment: { time: 0, fearGreed, credit: null } }),
    });

    expect(screen.getByText(expected)).toBeVisible();
  });

  test('a missing sentiment reading is explained', async () => {
    await showScreener({ market: buildMarket({ sentiment: null }) });

    await pressButton('About Sentiment');

    expect(screen.getByText(/There is no recent reading/)).toBeVisible();
  });

  test.each([true, false])('the sample mark follows the server: %s', async (isSample) => {
    await showScreener({ market: buildMarket({ isSample }) });

    expect(screen.queryAllByText('Sample data')).toHaveLength(Number(isSample));
  });
});

describe('states', () => {
  test('placeholders show until the coins arrive', async () => {
    mockScreenerApi();
    renderScreener();

    expect(screen.getByRole('progressbar', { name: 'Loading coins' })).toBeVisible();
    await findCoinRow('BTC');
  });

  test('a failed first load can be retried', async () => {
    mockScreenerApi();
    apiMock.onGet('/screener').reply(500, buildErrorBody({ message: 'Something went wrong.' }));
    renderScreener();
    await screen.findByText('Something went wrong.');

    mockScreenerApi();
    await pressButton('Try again');

    expect(await findCoinRow('BTC')).toBeVisible();
  });

  test('a failed refresh keeps the list and says so', async () => {
    await showScreener();

    apiMock.onGet('/screener').reply(500, buildErrorBody());
    emitServerEvent({ type: 'marketChanged' });

    expect(await screen.findByText(/Couldn't refresh/)).toBeVisible();
    expect(listShownCoins()).toHaveLength(4);
  });

  test('a server without coins is announced', async () => {
    mockScreenerApi({ rows: [] });
    renderScreener();

    expect(await screen.findByText('Waiting for market data')).toBeVisible();
  });

  test('the backfill shows its progress overall and per coin', async () => {
    await showScreener({
      market: buildMarket({ historyReady: false, backfillProgress: 0.42 }),
      rows: [buildRow('BTC'), buildRow('ETH', { historyReady: false, backfillProgress: 0.25 })],
    });

    expect(
      screen.getByRole('progressbar', { name: 'Loading price history' }),
    ).toHaveAccessibilityValue({ now: 42 });
    expect(await findCoinRow('ETH')).toHaveAccessibleName(/history loading, 25%/);
  });

  test('offline, the list stays with its "as of" time', async () => {
    await showScreener();

    setOnline(false);

    expect(screen.getByText('OFFLINE')).toBeVisible();
    expect(screen.getByText(/^You're offline\. Showing prices as of .*\d\d:\d\d\.$/)).toBeVisible();
    expect(listShownCoins()).toHaveLength(4);
  });

  test('the feed turns stale when market time is over two bars past its last close', async () => {
    await showScreener();
    expect(screen.queryByText('STALE')).toBeNull();

    emitPrices({}, Date.now() + 3 * HOUR_MS);

    expect(screen.getByText(/The market feed has stalled/)).toBeVisible();
    expect(await findCoinRow('BTC')).toHaveAccessibleName(/stale/);
  });

  test('one coin is marked stale while the others are current', async () => {
    await showScreener({
      rows: [buildRow('BTC'), buildRow('ETH', { lastCloseTime: Date.now() - 3 * HOUR_MS })],
    });

    expect(within(await findCoinRow('ETH')).getByText('STALE')).toBeVisible();
    expect(screen.getAllByText('STALE')).toHaveLength(1);
  });

  test("a device clock far ahead of market time doesn't make the feed stale", async () => {
    const marketTime = Date.UTC(2024, 3, 16);
    await showScreener({
      market: buildMarket({ marketTime, lastCloseTime: marketTime }),
      rows: [buildRow('BTC', { lastCloseTime: marketTime })],
    });

    expect(screen.queryByText('STALE')).toBeNull();
  });
});

describe('in a narrow window', () => {
  const defaultWindow = Dimensions.get('window');

  beforeAll(() => Dimensions.set({ window: { ...defaultWindow, width: 320, fontScale: 1 } }));
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  test('a trend filter shows an arrow with its count', async () => {
    await showScreener();

    expect(screen.getByRole('radio', { name: 'Bullish 2' })).toHaveTextContent('▲ 2');
  });

  test('the search field replaces the timeframe switch until it is cleared', async () => {
    await showScreener();

    fireEvent.changeText(screen.getByLabelText('Search'), 'eth');
    expect(screen.queryByRole('radio', { name: '4h' })).toBeNull();

    await pressButton('Clear search');
    expect(screen.getByRole('radio', { name: '4h' })).toBeVisible();
  });
});
