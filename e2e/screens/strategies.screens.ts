import { API_URL } from '../support/addresses';
import { runBacktest } from '../support/backtests';
import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { buildCondition, createLiveStrategy, createStrategy } from '../support/strategies';
import { openTab, signIn } from '../support/users';

const ENTRY_GROUPS = [
  {
    conditions: [
      buildCondition(),
      buildCondition({
        indicator: 'close',
        timeframe: '4h',
        comparator: 'gt',
        operand: { indicator: 'ema200' },
      }),
    ],
  },
  { conditions: [buildCondition({ indicator: 'close', operand: { indicator: 'bbLower' } })] },
];

test('no strategies, and a new one', async ({ page, user }) => {
  await signIn(page, user);
  await openTab(page, 'Strategies');
  await expect(page.getByText('No strategies yet')).toBeVisible();
  await captureScreen(page, 'strategies-empty');

  await pressButton(page, 'Create a strategy');
  await captureScreen(page, 'editor-new');

  await page.getByRole('textbox', { name: 'Stop-loss' }).fill('1,2,3');
  await pressButton(page, 'Save');
  await expect(page.getByText('Give the strategy a name.')).toBeVisible();
  await captureScreen(page, 'editor-errors');

  await pressButton(page, 'Back');
  await captureScreen(page, 'editor-leave');
});

test('strategies loading and failed', async ({ page, user }) => {
  await page.route(`${API_URL}/strategies`, () => {});
  await signIn(page, user);
  await openTab(page, 'Strategies');
  await captureScreen(page, 'strategies-loading');

  await page.route(`${API_URL}/strategies`, (route) => route.abort());
  await page.reload();
  await expect(page.getByText("Couldn't load your strategies")).toBeVisible();
  await captureScreen(page, 'strategies-error');
});

test('strategies and their actions', async ({ page, context, user }) => {
  const name = 'VWAP reclaim after a long weekend drift, second attempt';
  await createStrategy(user, { name, symbol: 'PEPEUSDT' });
  const paused = await createLiveStrategy(user, { name: 'Band squeeze', symbol: 'BTCUSDT' });
  await runBacktest(user, paused.id);
  await user.api.post(`/strategies/${paused.id}/pause`);
  await user.api.put(`/strategies/${paused.id}`, { ...paused, direction: 'short' });
  const liveStrategies = [
    { name: 'Momentum fade', symbol: 'SOLUSDT', direction: 'short' as const },
    { name: 'Dip in an uptrend', entryGroups: ENTRY_GROUPS },
  ];
  for (const overrides of liveStrategies) {
    await runBacktest(user, (await createLiveStrategy(user, overrides)).id);
  }
  await signIn(page, user);
  await openTab(page, 'Strategies');
  await expect(page.getByText(/^Waiting ·/).first()).toBeVisible();
  await captureScreen(page, 'strategies');

  await pressButton(page, 'Actions for Dip in an uptrend');
  await captureScreen(page, 'strategies-menu');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'strategies-delete');
  await pressButton(page, 'Cancel');

  await pressButton(page, /^Start from an example/);
  await captureScreen(page, 'strategies-examples');
  await pressButton(page, /^Oversold bounce/);
  await context.setOffline(true);
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Edit strategy' })).toBeVisible();
  await captureScreen(page, 'editor-offline');
  await pressButton(page, 'Back');
  await page.mouse.move(200, 300);
  await page.mouse.wheel(0, -2000);
  await captureScreen(page, 'strategies-offline');
});

test('editor and its sheets', async ({ page, user }) => {
  const strategy = await createStrategy(user, {
    name: 'Dip in an uptrend',
    entryGroups: ENTRY_GROUPS,
    filters: { btcAgree: true, sentiment: 'fear', breadth: false },
    exits: { conditions: [], takeProfitPct: 4, stopLossPct: 2, maxBars: 48 },
  });
  await signIn(page, user, `/editor/${strategy.id}`);
  await expect(page.getByText(/^Go long ETH/)).toBeVisible();
  await captureScreen(page, 'editor');

  await pressButton(page, /^Edit 1h RSI/);
  await expect(page.getByText(/^now /)).toBeVisible();
  await captureScreen(page, 'editor-condition');
  await pressButton(page, 'Indicator: RSI');
  await captureScreen(page, 'editor-indicators');
  await page.getByRole('radio', { name: 'MACD histogram' }).click();
  await page.getByRole('textbox', { name: 'Value' }).fill('-0,0004');
  await captureScreen(page, 'editor-condition-macd');
  await pressButton(page, 'Done');

  await pressButton(page, /^Enter when/);
  await pressButton(page, /^Market filters/);
  await captureScreen(page, 'editor-filters');
  await pressButton(page, /^Market filters/);
  await pressButton(page, /^Exit when/);
  await captureScreen(page, 'editor-exits');

  await user.api.put(`/strategies/${strategy.id}`, { ...strategy, name: 'Edited on the web' });
  await pressButton(page, 'Save');
  await expect(page.getByText('Which version do you want to keep?')).toBeVisible();
  await captureScreen(page, 'editor-conflict');
});
