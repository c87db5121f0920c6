import { randomUUID } from 'node:crypto';

import { API_URL } from '../support/addresses';
import { closeCandle, linkChat, listAlerts, prepareDevice } from '../support/alerts';
import { captureScreen } from '../support/captureScreen';
import { waitForChart } from '../support/chart';
import { expect, test } from '../support/fixtures';
import { buildCondition, createLiveStrategy } from '../support/strategies';
import { signIn, type TestUser } from '../support/users';

const ALWAYS_MET = buildCondition({ timeframe: '30m', comparator: 'gt', operand: { value: 0 } });
const ABOVE_AVERAGE = buildCondition({
  indicator: 'close',
  timeframe: '4h',
  comparator: 'gt',
  operand: { indicator: 'ema200' },
});

/** Leaves the first strategy with one closed trade and an open position. */
async function tradeLiveStrategies(user: TestUser): Promise<void> {
  const { id } = await createLiveStrategy(user, {
    name: 'Dip in an uptrend',
    symbol: 'SOLUSDT',
    entryGroups: [{ conditions: [buildCondition(), ABOVE_AVERAGE] }, { conditions: [ALWAYS_MET] }],
    exits: { conditions: [], takeProfitPct: 6, stopLossPct: 8, trailingPct: 10 },
  });
  await user.api.post('/backtests', { strategyId: id });
  const deleted = await createLiveStrategy(user, {
    name: 'Momentum fade with a name that is far too long for one line',
    symbol: 'PEPEUSDT',
    direction: 'short',
    entryGroups: [{ conditions: [ALWAYS_MET] }],
    exits: { conditions: [], maxBars: 2 },
  });
  await closeCandle();
  await closeCandle({ symbol: 'SOLUSDT', changePct: 9 });
  await closeCandle();
  await closeCandle();
  await expect.poll(async () => (await listAlerts(user)).length).toBeGreaterThanOrEqual(5);
  await user.api.delete(`/strategies/${deleted.id}`);
}

test.use({ plan: 'platinum' });
test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('alert history and the live strategy', async ({ page, context, user }) => {
  await linkChat(user);
  await tradeLiveStrategies(user);
  await signIn(page, user, '/alerts');
  await expect(page.getByText('SOL long exit · take-profit')).toBeVisible();
  await captureScreen(page, 'alerts');

  await page.getByText('PEPE short entry').first().click();
  await captureScreen(page, 'alerts-deleted-strategy');
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await page.getByText('SOL long exit · take-profit').click();
  await expect(page.getByRole('heading', { name: 'Open position' })).toBeVisible();
  await captureScreen(page, 'live');
  await page.getByRole('heading', { name: 'Results' }).evaluate((each) => each.scrollIntoView());
  await captureScreen(page, 'live-results');

  await page.getByRole('button', { name: /→/ }).click();
  await waitForChart(page, 'SOL 30m chart of the trade');
  await captureScreen(page, 'live-trade');

  await page.goto('/alerts');
  await expect(page.getByText('SOL long exit · take-profit')).toBeVisible();
  await context.setOffline(true);
  await captureScreen(page, 'alerts-offline');
});

test('live strategy before its first check, and paused', async ({ page, user }) => {
  const { id } = await createLiveStrategy(user, {
    symbol: 'KITEUSDT',
    entryGroups: [{ conditions: [buildCondition(), ABOVE_AVERAGE] }],
    filters: { btcAgree: true, sentiment: 'fear', breadth: true },
  });
  await signIn(page, user, `/live/${id}`);
  await expect(page.getByText(/No EMA 200 value/)).toBeVisible();
  await captureScreen(page, 'live-waiting');

  await page.getByRole('button', { name: 'Pause' }).click();
  await expect(page.getByRole('button', { name: 'Go live' })).toBeVisible();
  await captureScreen(page, 'live-paused');
});

test('deleted strategy', async ({ page, user }) => {
  await signIn(page, user, `/live/${randomUUID()}`);
  await expect(page.getByText('Strategy deleted')).toBeVisible();
  await captureScreen(page, 'live-deleted');
});

test('no alerts, and the alert settings', async ({ page, user }) => {
  await prepareDevice(page, { isGranted: false });
  await signIn(page, user, '/alerts');
  await expect(page.getByText('No alerts yet')).toBeVisible();
  await captureScreen(page, 'alerts-empty');

  await page.getByRole('button', { name: 'Allow' }).click();
  await expect(page.getByText(/Notifications are blocked/)).toBeVisible();
  await captureScreen(page, 'alerts-blocked');

  await page.getByRole('button', { name: 'Link chat' }).click();
  await expect(page).toHaveURL('/settings');
  await page.getByRole('button', { name: 'Link chat' }).click();
  await expect(page.getByText('Waiting for code')).toBeVisible();
  await captureScreen(page, 'alert-settings-code');

  await linkChat(user);
  await expect(page.getByRole('button', { name: 'Unlink chat' })).toBeVisible();
  await captureScreen(page, 'alert-settings-linked');
});

test('alerts while loading, and after an error', async ({ page, user }) => {
  await page.route(`${API_URL}/alerts`, () => {});
  await signIn(page, user, '/alerts');
  await expect(page.getByRole('progressbar', { name: 'Loading alerts' })).toBeVisible();
  await captureScreen(page, 'alerts-loading');

  await page.route(`${API_URL}/alerts`, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'alerts-error');
});
