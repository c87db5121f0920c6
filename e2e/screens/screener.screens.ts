import type { MarketOverview, ScreenerRow } from '../../mobile/src/api/generated/types.gen';
import { API_URL } from '../support/addresses';
import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { editResponse } from '../support/responses';
import { getCoinRows, selectScan } from '../support/screener';
import { signIn } from '../support/users';

const DAY_MS = 24 * 60 * 60 * 1000;

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('screener and its sheets', async ({ page, user }) => {
  await user.api.put('/me/favorites/ETHUSDT');
  await signIn(page, user);
  await expect(page.getByText(/^LIVE/)).toBeVisible();
  await captureScreen(page, 'screener');

  await page.getByRole('button', { name: 'About Breadth' }).click();
  await captureScreen(page, 'screener-explanation');
  await pressButton(page, 'Close');

  await page.getByRole('button', { name: /^Sort/ }).click();
  await captureScreen(page, 'screener-sort');
});

test('screener without matches', async ({ page, user }) => {
  await signIn(page, user);
  await page.getByRole('textbox', { name: 'Search coins' }).fill('zzzz');
  await expect(page.getByText('No coins match')).toBeVisible();
  await captureScreen(page, 'screener-no-match');

  await page.getByRole('button', { name: 'Clear filters' }).click();
  await page.getByRole('button', { name: 'Show only favorites' }).click();
  await captureScreen(page, 'screener-no-favorites');
});

test.describe('on Platinum', () => {
  test.use({ plan: 'platinum' });

  test('scan', async ({ page, user }) => {
    await user.api.post('/strategies', {
      name: 'Pullback in an uptrend, confirmed by Bitcoin and breadth',
      symbol: 'ETHUSDT',
      direction: 'long',
      entryGroups: [
        {
          conditions: [
            { indicator: 'rsi', timeframe: '1h', comparator: 'lt', operand: { value: 1 } },
          ],
        },
      ],
      filters: { btcAgree: true, sentiment: 'fear', breadth: true },
      exits: { conditions: [], stopLossPct: 2 },
    });
    await signIn(page, user);
    await expect(getCoinRows(page, 'BTC')).toBeVisible();
    await captureScreen(page, 'screener-platinum');

    await page.getByRole('button', { name: /^Scan/ }).click();
    await captureScreen(page, 'scan-sheet');
    await page.getByRole('radio', { name: /^Pullback/ }).click();
    await expect(page.getByText('No coins match right now')).toBeVisible();
    await captureScreen(page, 'scan-no-match');

    await editResponse<object>(page, '/scans', (result) => ({
      ...result,
      symbols: ['BTCUSDT', 'SOLUSDT', 'PEPEUSDT'],
    }));
    await selectScan(page, 'Strong trend');
    await expect(getCoinRows(page, 'PEPE')).toBeVisible();
    await captureScreen(page, 'scan-preset');

    await page.getByRole('button', { name: 'Make it a strategy' }).click();
    await expect(page.getByRole('radio', { name: 'BTC/USDT' })).toBeVisible();
    await captureScreen(page, 'coin-picker');
  });
});

test('screener offline', async ({ page, context, user }) => {
  await signIn(page, user);
  await expect(getCoinRows(page, 'BTC')).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText(/Showing prices as of/)).toBeVisible();
  await captureScreen(page, 'screener-offline');
});

test('screener during the backfill', async ({ page, user }) => {
  await editResponse<MarketOverview>(page, '/market', (market) => ({
    ...market,
    historyReady: false,
    backfillProgress: 0.42,
  }));
  await editResponse<ScreenerRow[]>(page, '/screener', (rows) =>
    rows.map((row, index) => ({
      ...row,
      coin: { ...row.coin, historyReady: index < 2, backfillProgress: 1 / Math.max(index, 1) },
    })),
  );
  await signIn(page, user);
  await expect(page.getByText('Loading price history')).toBeVisible();
  await captureScreen(page, 'screener-backfill');
});

test('screener with a stalled feed', async ({ page, user }) => {
  await editResponse<MarketOverview>(page, '/market', (market) => ({
    ...market,
    lastCloseTime: market.marketTime - DAY_MS,
  }));
  await editResponse<ScreenerRow[]>(page, '/screener', (rows) =>
    rows.map((row) => ({
      ...row,
      coin: { ...row.coin, lastCloseTime: (row.coin.lastCloseTime ?? 0) - DAY_MS },
    })),
  );
  await signIn(page, user);
  await expect(page.getByText(/feed has stalled/)).toBeVisible();
  await captureScreen(page, 'screener-stale');
});

test('screener loading and failed', async ({ page, user }) => {
  await page.route(/\/(screener|market)$/, () => {});
  await signIn(page, user);
  await expect(page.getByRole('progressbar', { name: 'Loading coins' })).toBeVisible();
  await captureScreen(page, 'screener-loading');

  await page.route(`${API_URL}/screener`, (route) =>
    route.fulfill({
      status: 503,
      json: {
        code: 'service_unavailable',
        message: 'Wickline is briefly unavailable. Try again in a moment.',
        fields: [],
        limit: null,
      },
    }),
  );
  await page.reload();
  await expect(page.getByText("Couldn't load the market")).toBeVisible();
  await captureScreen(page, 'screener-error');
});
