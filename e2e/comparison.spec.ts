import { createBacktest } from './support/backtests';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { JOB_TIMEOUT_MS } from './support/jobs';
import { selectScan } from './support/screener';
import { buildCondition, listStrategies } from './support/strategies';
import { signIn } from './support/users';

test('a Screener preset becomes a strategy, a backtest and a comparison', async ({
  page,
  user,
}) => {
  await signIn(page, user);

  await selectScan(page, 'Strong trend');
  await pressButton(page, 'Make it a strategy');
  await page.getByRole('radio', { name: 'BTC/USDT' }).click();
  await pressButton(page, 'Backtest');
  await page.getByRole('button', { name: /^Test on all coins/ }).click();

  await expect(page.getByRole('group', { name: 'Profitable coins' })).toContainText(
    /\d+ of 100 coins/,
    { timeout: JOB_TIMEOUT_MS },
  );
  await expect(page.getByRole('group', { name: 'Beat hold' })).toContainText(/\d+\/100/);
  await expect(page.getByRole('group', { name: 'Median' })).toContainText(/\d\.\d%/);
  await expect(page.getByRole('group', { name: 'BTC rank' })).toContainText(/\d+\/100/);
  await expect(page.getByRole('img', { name: /^Histogram of returns/ })).toBeVisible();
  await expect(page.getByText(/Coins move together.*survivors/)).toBeVisible();
});

test("a row opens that coin's result, which copies the strategy to it", async ({ page, user }) => {
  const run = await createBacktest(user);
  await signIn(page, user, `/comparisons/${run.id}`);
  await page.getByRole('radio', { name: 'Name' }).click({ timeout: JOB_TIMEOUT_MS });

  await page.getByRole('button', { name: /^AAVE .*Hold/ }).click();
  await expect(page.getByText('AAVE · Long · 1h')).toBeVisible();
  await expect(page.getByText(/^Hold AAVE/)).toBeVisible();
  await pressButton(page, 'Copy strategy to AAVE');
  await pressButton(page, 'Save');

  await expect
    .poll(async () => (await listStrategies(user)).map(({ symbol }) => symbol))
    .toEqual(['AAVEUSDT', 'ETHUSDT']);
});

test('rules with a fixed price are explained instead of compared', async ({ page, user }) => {
  const fixedPrice = buildCondition({ indicator: 'close', operand: { value: 3000 } });
  const run = await createBacktest(user, { entryGroups: [{ conditions: [fixedPrice] }] });
  await signIn(page, user, `/backtests/${run.id}`);

  await page.getByRole('button', { name: /^Test on all coins/ }).click();

  await expect(page.getByText('These rules only fit ETH')).toBeVisible();
  await expect(user.api.get(`/backtests/${run.id}/comparison`)).rejects.toThrow('404');
});
