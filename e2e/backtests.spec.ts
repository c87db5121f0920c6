import type { BacktestRunResponse } from '../mobile/src/api/generated/types.gen';
import { buildPeriodicRules, createBacktest } from './support/backtests';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { buildCondition, createStrategy } from './support/strategies';
import { signIn, type TestUser } from './support/users';

/** Each of these time limits fits 9 closed trades into 3 months of 1h candles. */
const NINE_TRADE_TIME_LIMITS = [228, 222, 234];

/** With 0 or 9 wins of 9, the confidence range is only 29.9 points wide. */
async function createMixedNineTradeBacktest(user: TestUser): Promise<BacktestRunResponse> {
  for (const maxBars of NINE_TRADE_TIME_LIMITS) {
    const run = await createBacktest(user, buildPeriodicRules(maxBars));
    if (run.winRate !== 0 && run.winRate !== 100) return run;
  }
  throw new Error(`No maxBars in ${NINE_TRADE_TIME_LIMITS} gives both wins and losses`);
}

test('a Free backtest covers 3 months and shows every metric', async ({ page, user }) => {
  const strategy = await createStrategy(user);
  await signIn(page, user, `/editor/${strategy.id}`);

  await pressButton(page, 'Backtest');

  const getMetric = (name: string) => page.getByRole('group', { name, exact: true });
  await expect(page.getByRole('button', { name: 'Period: 3 months' })).toBeVisible();
  await expect(getMetric('Total return')).toContainText(/\d\.\d%.*Hold ETH/);
  await expect(getMetric('Trades')).toContainText(/\d/);
  await expect(getMetric('Avg trade')).toContainText(/\d\.\d\d%/);
  await expect(getMetric('Drawdown')).toContainText(/-\d+\.\d%/);
  await expect(getMetric('Win rate')).toContainText(/95% confidence range [\d.]+% – [\d.]+%/);
  await expect(page.getByRole('img', { name: /Equity curve/ })).toBeVisible();
  const runId = new URL(page.url()).pathname.split('/').at(-1);
  const { totalPct } = await user.api.get<BacktestRunResponse>(`/backtests/${runId}`);
  const verdict = Number(totalPct) > 0 ? /^(Could be luck|Beat random timing):/ : /^No profit:/;
  await expect(page.getByText(verdict)).toBeVisible();
  await expect(page.getByText(/^Simulated results for education/)).toBeVisible();
});

test('9 trades give the low sample warning and a range above 30 points', async ({ page, user }) => {
  const run = await createMixedNineTradeBacktest(user);

  await signIn(page, user, `/backtests/${run.id}`);

  await expect(page.getByText('Low sample: 9 trades are too few to rely on.')).toBeVisible();
  const range = await page.getByText(/^[\d.]+% – [\d.]+%$/).innerText();
  const [lowPct = 0, highPct = 0] = range.split('–').map(parseFloat);
  expect(highPct - lowPct).toBeGreaterThan(30);
});

test('a shorter period runs, and a longer one opens the Paywall', async ({ page, user }) => {
  const run = await createBacktest(user);
  await signIn(page, user, `/backtests/${run.id}`);

  await pressButton(page, 'Period: 3 months');
  await page.getByRole('radio', { name: '1 month', exact: true }).click();
  await pressButton(page, 'Period: 1 month');
  await page.getByRole('radio', { name: '24 months, locked' }).click();

  await expect(page).toHaveURL(/\/plans\?reason=backtestMonths/);
});

test('holding the pointer on the equity curve reads out that time', async ({ page, user }) => {
  const run = await createBacktest(user);
  await signIn(page, user, `/backtests/${run.id}`);
  const card = page.getByRole('group', { name: 'Total return' });

  await page.getByRole('img', { name: /Equity curve/ }).hover({ position: { x: 1, y: 50 } });
  await page.mouse.down();
  await expect(card).toContainText(/\d{4} \d\d:\d\d.*0\.0%.*Hold ETH 0\.0%/);

  await page.mouse.up();
  await expect(card).toContainText('Total return');
});

test('a trade opens on the candlestick chart', async ({ page, user }) => {
  const run = await createBacktest(user, buildPeriodicRules(24));
  await signIn(page, user, `/backtests/${run.id}`);

  await page
    .getByRole('button', { name: /→.*Time limit/ })
    .first()
    .click();

  await expect(page.getByText('Time limit · after fees')).toBeVisible();
  const chart = page.frameLocator('iframe[title="ETH 1h chart of the trade"]');
  await expect(chart.locator('canvas').first()).toBeVisible();
});

test('without trades, the condition that never held is marked', async ({ page, user }) => {
  const impossible = buildCondition({ comparator: 'gt', operand: { value: 100 } });
  const run = await createBacktest(user, {
    entryGroups: [{ conditions: [buildCondition(), impossible] }],
  });

  await signIn(page, user, `/backtests/${run.id}`);

  await expect(page.getByText('No trades in this period')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: '1h RSI is above 100' })).toHaveAttribute(
    'aria-valuenow',
    '0',
  );
});

test('an edit marks the result as outdated until it is tested again', async ({ page, user }) => {
  const run = await createBacktest(user);
  await signIn(page, user, `/backtests/${run.id}`);

  await pressButton(page, 'Edit rules');
  await page.getByRole('radio', { name: 'Short' }).click();
  await pressButton(page, 'Save');
  await expect
    .poll(async () => (await user.api.get<BacktestRunResponse>(`/backtests/${run.id}`)).isOutdated)
    .toBe(true);
  await page.goto(`/backtests/${run.id}`);
  await expect(page.getByText(/^Outdated/)).toBeVisible();
  await pressButton(page, 'Test again');

  await expect(page.getByText('ETH · Short · 1h')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Go live' })).toBeVisible();
});
