import type { CoinDetail, CoinSummary } from '../../mobile/src/api/generated/types.gen';
import { API_URL } from '../support/addresses';
import { captureScreen } from '../support/captureScreen';
import { waitForChart } from '../support/chart';
import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { editResponse } from '../support/responses';
import { signIn } from '../support/users';
import { scrollToTop } from './staging';

const DAY_MS = 24 * 60 * 60 * 1000;

const COIN_STATES: Record<string, (coin: CoinSummary) => Partial<CoinSummary>> = {
  backfill: () => ({ historyReady: false, backfillProgress: 0.4 }),
  stale: ({ lastCloseTime }) => ({ lastCloseTime: Number(lastCloseTime) - DAY_MS }),
  delisted: () => ({ active: false }),
};

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('coin detail and its sheets', async ({ page, user }) => {
  await signIn(page, user, '/coins/ETHUSDT');
  await waitForChart(page, 'ETH 1h chart');
  await captureScreen(page, 'coin-detail');

  await page.getByRole('button', { name: 'Chart options' }).click();
  await captureScreen(page, 'coin-detail-options');
  await pressButton(page, 'Close');

  await scrollToTop(page.getByRole('heading', { name: /^Why/ }));
  await captureScreen(page, 'coin-detail-indicators');

  await page.getByRole('button', { name: 'About MACD histogram' }).click();
  await captureScreen(page, 'coin-detail-lesson');
});

test('coin with a tiny price', async ({ page, user }) => {
  await signIn(page, user, '/coins/PEPEUSDT');
  await waitForChart(page, 'PEPE 1h chart');
  await captureScreen(page, 'coin-detail-tiny-price');
});

test('coin too young for EMA 200', async ({ page, user }) => {
  await signIn(page, user, '/coins/KITEUSDT?timeframe=4h');
  await page.getByText(/Needs 200 candles/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'coin-detail-young');
});

for (const [state, getChanges] of Object.entries(COIN_STATES)) {
  test(`coin in the ${state} state`, async ({ page, user }) => {
    await editResponse<CoinDetail>(page, '/coins/ETHUSDT', (detail) => ({
      ...detail,
      coin: { ...detail.coin, ...getChanges(detail.coin) },
    }));
    await signIn(page, user, '/coins/ETHUSDT');
    await waitForChart(page, 'ETH 1h chart');
    await captureScreen(page, `coin-detail-${state}`);
  });
}

test('coin detail offline, with and without a saved chart', async ({ page, context, user }) => {
  await signIn(page, user, '/coins/ETHUSDT');
  await waitForChart(page, 'ETH 1h chart');
  await context.setOffline(true);
  await captureScreen(page, 'coin-detail-offline');

  await page.getByRole('radio', { name: '4h' }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'coin-detail-error');
});

test('coin detail while loading', async ({ page, user }) => {
  await page.route(`${API_URL}/coins/ETHUSDT`, () => {});
  await signIn(page, user, '/coins/ETHUSDT');
  await expect(page.getByRole('progressbar', { name: 'Loading chart' })).toBeVisible();
  await captureScreen(page, 'coin-detail-loading');
});

test('unknown coin', async ({ page, user }) => {
  await signIn(page, user, '/coins/NOPEUSDT');
  await expect(page.getByText('Coin not found')).toBeVisible();
  await captureScreen(page, 'coin-detail-unknown');
});
