import { API_URL } from '../support/addresses';
import { buildPeriodicRules, createBacktest } from '../support/backtests';
import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { JOB_TIMEOUT_MS } from '../support/jobs';
import { buildCondition } from '../support/strategies';
import { signIn } from '../support/users';
import { scrollToTop, stubResponse } from './staging';

const FAILED_JOB = {
  status: 'failed',
  error: 'The server was interrupted before it could finish. Try again.',
};

test('result, its sheets and a trade', async ({ page, context, user }) => {
  const run = await createBacktest(user, {
    name: 'Dip in an uptrend',
    entryGroups: [
      {
        conditions: [
          buildCondition({ operand: { value: 50 } }),
          buildCondition({
            indicator: 'close',
            comparator: 'gt',
            operand: { indicator: 'ema200' },
          }),
        ],
      },
    ],
  });
  await signIn(page, user, `/backtests/${run.id}`);
  await expect(page.getByText(/random entry times/)).toBeVisible();
  await captureScreen(page, 'backtest');

  await page.getByRole('button', { name: /^Period/ }).click();
  await captureScreen(page, 'backtest-period');
  await pressButton(page, 'Close');

  await pressButton(page, 'How trades are simulated');
  await captureScreen(page, 'backtest-assumptions');
  await pressButton(page, 'Close');

  await page.getByRole('button', { name: /^Rules tested/ }).click();
  await scrollToTop(page.getByText(/random entry times/));
  await captureScreen(page, 'backtest-trades');

  await page
    .getByRole('button', { name: /→.*Take-profit/ })
    .first()
    .click();
  await expect(page.frameLocator('iframe').locator('canvas').first()).toBeVisible();
  await captureScreen(page, 'backtest-trade-chart');

  await page.goBack();
  await context.setOffline(true);
  await scrollToTop(page.getByText(/Testing again and going live/));
  await captureScreen(page, 'backtest-offline');
});

test.describe('on Pro', () => {
  test.use({ plan: 'pro' });

  test('24 months of a tiny price, with an open position', async ({ page, user }) => {
    const run = await createBacktest(user, {
      ...buildPeriodicRules(1500),
      name: 'Always in the market, for two months at a time, on a meme',
      symbol: 'PEPEUSDT',
    });
    await stubResponse(page, `/backtests/${run.id}`, { ...run, isOutdated: true });
    await signIn(page, user, `/backtests/${run.id}`);
    await expect(page.getByText(/^Outdated/)).toBeVisible();
    await captureScreen(page, 'backtest-outdated');

    await scrollToTop(page.getByRole('button', { name: /^Rules tested/ }));
    await captureScreen(page, 'backtest-open-position');
  });
});

test('no trades', async ({ page, user }) => {
  const longAverage = buildCondition({
    indicator: 'close',
    timeframe: '4h',
    comparator: 'gt',
    operand: { indicator: 'ema200' },
  });
  const run = await createBacktest(user, {
    symbol: 'KITEUSDT',
    entryGroups: [{ conditions: [buildCondition(), longAverage] }],
    filters: { btcAgree: true, sentiment: 'any', breadth: false },
  });
  await signIn(page, user, `/backtests/${run.id}`);
  await expect(page.getByText('No trades in this period')).toBeVisible();
  await captureScreen(page, 'backtest-no-trades');
});

test('running, failed and deleted', async ({ page, user }) => {
  const run = await createBacktest(user);
  const path = `/backtests/${run.id}`;
  await stubResponse(page, path, { ...run, status: 'running', progress: 0.5, period: null });
  await signIn(page, user, path);
  await expect(page.getByText('Simulating trades')).toBeVisible();
  await captureScreen(page, 'backtest-running');

  await stubResponse(page, path, { ...run, ...FAILED_JOB, period: null, significanceStatus: null });
  await expect(page.getByText('The backtest failed')).toBeVisible();
  await captureScreen(page, 'backtest-failed');

  await page.unroute(API_URL + path);
  await user.api.delete(`/strategies/${run.strategyId}`);
  await expect(page.getByText('This backtest is gone')).toBeVisible();
  await captureScreen(page, 'backtest-deleted');
});

test('comparison', async ({ page, user }) => {
  const run = await createBacktest(user);
  const path = `/backtests/${run.id}/comparison`;
  const job = { id: run.id, runId: run.id, progress: 0.37, error: null, result: null };
  await stubResponse(page, path, { ...job, status: 'running' });
  await signIn(page, user, `/comparisons/${run.id}`);
  await expect(page.getByText('Testing each coin')).toBeVisible();
  await captureScreen(page, 'comparison-running');

  await stubResponse(page, path, { ...job, ...FAILED_JOB });
  await expect(page.getByText('The test failed')).toBeVisible();
  await captureScreen(page, 'comparison-failed');

  await page.unroute(API_URL + path);
  await pressButton(page, 'Try again');
  await expect(page.getByText('Profitable on')).toBeVisible({ timeout: JOB_TIMEOUT_MS });
  await captureScreen(page, 'comparison');

  await scrollToTop(page.getByRole('radiogroup', { name: 'Sort by' }));
  await captureScreen(page, 'comparison-list');
});

test('comparison of rules with a fixed price', async ({ page, user }) => {
  const fixedPrice = buildCondition({ indicator: 'close', operand: { value: 3000 } });
  const run = await createBacktest(user, { entryGroups: [{ conditions: [fixedPrice] }] });
  await signIn(page, user, `/comparisons/${run.id}`);
  await expect(page.getByText('These rules only fit ETH')).toBeVisible();
  await captureScreen(page, 'comparison-fixed-price');
});
