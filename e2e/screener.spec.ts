import type { Page } from '@playwright/test';

import type { CoinSummary, IndicatorSnapshot } from '../mobile/src/api/generated/types.gen';
import { API_URL } from './support/addresses';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getCoinRows, listVisibleCoins, selectScan } from './support/screener';
import { signIn, standIns, type TestUser } from './support/users';

const AS_OF_PATTERN = /You're offline\. Showing prices as of .*\d\d:\d\d\./;

async function openScreener(page: Page, user: TestUser): Promise<void> {
  await signIn(page, user);
  await expect(getCoinRows(page, 'BTC')).toBeVisible();
}

async function searchFor(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Search coins' }).fill(text);
}

function fetchSnapshots(user: TestUser): Promise<IndicatorSnapshot[]> {
  return user.api.get('/snapshots?tf=1h');
}

/** Two 30m candles always include one 1h close. */
async function closeHourlyCandle(): Promise<void> {
  await standIns.post('/control/market/close', { count: 2 });
}

test('the Screener lists 100 coins and filters them by their label', async ({ page, user }) => {
  const bullish = (await fetchSnapshots(user)).filter(({ label }) => label === 'bullish');
  await openScreener(page, user);
  await expect(page.getByRole('radio', { name: 'All 100' })).toBeChecked();
  await expect(page.getByText(/^LIVE/)).toBeVisible();
  await expect(page.getByText('Sample data')).toBeVisible();

  await page.getByRole('radio', { name: `Bullish ${bullish.length}`, exact: true }).click();

  await expect(getCoinRows(page).filter({ hasNotText: '1h ▲' })).toHaveCount(0);
});

test('30m is locked for a Free user and opens the Paywall', async ({ page, user }) => {
  await openScreener(page, user);

  await page.getByRole('radio', { name: '30m, locked' }).click();

  await expect(page).toHaveURL(/\/plans\?reason=timeframe/);
  await expect(page.getByText('Platinum', { exact: true }).first()).toBeVisible();
});

test('30m unlocks without a restart when the plan becomes Platinum', async ({ page, user }) => {
  await openScreener(page, user);
  await expect(page.getByText(/^LIVE/)).toBeVisible();

  await standIns.post('/store/purchases', { userId: user.id, planId: 'platinum' });
  await user.api.post('/me/entitlements/refresh');

  await page.getByRole('radio', { name: '30m', exact: true }).click();
  await expect(getCoinRows(page, 'BTC')).toHaveAccessibleName(/30m (bullish|bearish|neutral)/);
});

test('a search finds a coin as people type it, and its row opens the coin', async ({
  page,
  user,
}) => {
  await openScreener(page, user);

  for (const text of ['eth', ' ETH ', 'eth/usdt']) {
    await searchFor(page, 'zzzz');
    await expect(page.getByText('No coins match')).toBeVisible();
    await searchFor(page, text);
    await expect.poll(async () => (await listVisibleCoins(page))[0]).toBe('ETH');
  }
  await getCoinRows(page, 'ETH').click();

  await expect(page).toHaveURL(/\/coins\/ETHUSDT/);
});

test('a favorite is stored on the account and filters the list', async ({ page, user }) => {
  await openScreener(page, user);
  await getCoinRows(page, 'SOL').click();

  await pressButton(page, 'Add SOL to favorites');
  await pressButton(page, 'Back');
  await pressButton(page, 'Show only favorites');

  await expect.poll(() => listVisibleCoins(page)).toEqual(['SOL']);
  await expect.poll(() => user.api.get('/me/favorites')).toEqual(['SOLUSDT']);
});

test('the list keeps its scroll position while a coin is open', async ({ page, user }) => {
  const coins = await user.api.get<CoinSummary[]>('/coins');
  await openScreener(page, user);
  await getCoinRows(page, 'BTC').hover();
  await page.mouse.wheel(0, 3000);
  const row = getCoinRows(page, coins[48]?.base);

  await row.click();
  await page.getByRole('button', { name: /to favorites$/ }).click();
  await pressButton(page, 'Back');

  await expect(row).toHaveAccessibleName(/favorite/);
  await expect(row).toBeInViewport();
  await row.hover();
  await page.mouse.wheel(0, 9000);
  await expect(getCoinRows(page, coins.at(-1)?.base)).toBeInViewport();
});

test('a preset becomes a draft on any chosen coin, and the scan is still on afterwards', async ({
  page,
  user,
}) => {
  await openScreener(page, user);
  await selectScan(page, 'Volume spike');

  await pressButton(page, 'Make it a strategy');
  await page.getByRole('radio', { name: 'ETH/USDT' }).click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('ETH volume spike 1h');
  await pressButton(page, 'Back');

  await pressButton(page, 'Clear scan');
  await expect(page.getByRole('radio', { name: 'All 100' })).toBeVisible();
});

test('a price reaches the list over the socket', async ({ page, user }) => {
  await openScreener(page, user);
  await expect(page.getByText(/^LIVE/)).toBeVisible();
  await page.route(`${API_URL}/screener`, () => {});

  await standIns.post('/control/market/price', { symbol: 'DOGEUSDT', price: 0.17171 });
  await searchFor(page, 'doge');

  await expect(getCoinRows(page, 'DOGE')).toContainText('0.17171');
});

test('offline, the Screener shows its data with the "as of" time, then recovers', async ({
  page,
  context,
  user,
}) => {
  await openScreener(page, user);

  await context.setOffline(true);
  await expect(page.getByText(AS_OF_PATTERN)).toBeVisible();
  await page.getByRole('radio', { name: '4h' }).click();
  await expect(getCoinRows(page, 'BTC')).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByText(/^LIVE/)).toBeVisible();
  await expect(page.getByText(AS_OF_PATTERN)).toBeHidden();
});

test('a cold start with the server down shows the cached Screener', async ({ page, user }) => {
  await openScreener(page, user);
  await page.waitForFunction(() =>
    Object.values(localStorage).some((value: string) => value.includes('sparkline')),
  );

  await page.route(`${API_URL}/**`, (route) => route.abort('connectionrefused'));
  await page.routeWebSocket(/\/ws$/, (socket) => socket.close());
  await page.reload();

  await expect(page.getByRole('radio', { name: 'All 100' })).toBeVisible();
  await expect(getCoinRows(page, 'BTC')).toBeVisible();
  await expect(page.getByText(AS_OF_PATTERN)).toBeVisible();
  await expect(page.getByText('OFFLINE', { exact: true })).toBeVisible();
});

test('a stalled feed is marked stale until it recovers', async ({ page, user }) => {
  await openScreener(page, user);

  await standIns.post('/control/market/stall', { stalled: true });
  try {
    await standIns.post('/control/market/close', { count: 5 });
    await expect(page.getByText(/The market feed has stalled/)).toBeVisible();
    await expect(getCoinRows(page, 'BTC')).toContainText('STALE');
  } finally {
    await standIns.post('/control/market/stall', { stalled: false });
    await standIns.post('/control/market/close', { count: 0 });
  }

  await expect(page.getByText(/^LIVE/)).toBeVisible();
  await expect(page.getByText('STALE', { exact: true })).toHaveCount(0);
});

test('a scan updates at a close, and a match becomes a draft in one tap', async ({
  page,
  user,
}) => {
  await openScreener(page, user);
  await selectScan(page, 'Oversold');
  await expect(page.getByText(/of 100 coins at the .* close on 1h/)).toBeVisible();

  await standIns.post('/control/market/price', { symbol: 'ADAUSDT', changePct: -40 });
  await closeHourlyCandle();

  const oversold = (await fetchSnapshots(user)).filter(({ rsi }) => rsi !== null && rsi < 30);
  await expect(
    page.getByRole('radio', { name: `All ${oversold.length}`, exact: true }),
  ).toBeVisible();
  await searchFor(page, 'ada');
  await pressButton(page, 'Create this strategy on ADA');
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('ADA oversold 1h');
});

test('"Just turned bullish" lists the coins whose label became bullish at the close', async ({
  page,
  user,
}) => {
  const before = await fetchSnapshots(user);
  const risingCoin = before.findLast(({ label }) => label !== 'bullish');
  await standIns.post('/control/market/price', { symbol: risingCoin?.symbol, changePct: 30 });
  await closeHourlyCandle();
  const wasBullish = new Set(
    before.filter(({ label }) => label === 'bullish').map(({ symbol }) => symbol),
  );
  const turned = (await fetchSnapshots(user)).filter(
    ({ symbol, label }) => label === 'bullish' && !wasBullish.has(symbol),
  );
  await openScreener(page, user);

  await selectScan(page, 'Just turned bullish');

  expect(turned).not.toEqual([]);
  await expect(
    page.getByRole('radio', { name: `All ${turned.length}`, exact: true }),
  ).toBeVisible();
  await expect(
    page.getByRole('radio', { name: `Bullish ${turned.length}`, exact: true }),
  ).toBeVisible();
});
