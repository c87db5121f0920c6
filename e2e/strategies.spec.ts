import type { Page } from '@playwright/test';

import { API_URL } from './support/addresses';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  createLiveStrategy,
  createStrategy,
  fillConditionSheet,
  listStrategies,
} from './support/strategies';
import { openTab, signIn, submitSignInForm, type TestUser } from './support/users';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

function getCard(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name} (DRAFT|LIVE|PAUSED)`) });
}

async function openStrategies(page: Page, user: TestUser): Promise<void> {
  await signIn(page, user);
  await openTab(page, 'Strategies');
  await expect(page.getByText(/^\d+\/\d+ live$/)).toBeVisible();
}

async function listNames(user: TestUser): Promise<string[]> {
  return (await listStrategies(user)).map(({ name }) => name);
}

test('a new user sees the empty state', async ({ page, user }) => {
  await openStrategies(page, user);

  await expect(page.getByRole('heading', { name: 'No strategies yet' })).toBeVisible();
  await expect(getButton(page, 'Create a strategy')).toBeVisible();
  await expect(page.getByText('0/2 live')).toBeVisible();
});

test('a third live strategy on Free is refused with an upgrade prompt', async ({ page, user }) => {
  await createLiveStrategy(user);
  await createLiveStrategy(user);
  await createStrategy(user, { name: 'Third' });
  await openStrategies(page, user);
  await expect(page.getByText('2/2 live')).toBeVisible();

  await getCard(page, 'Third').click();
  await pressButton(page, 'Go live');

  await expect(page.getByText(/limit reached/)).toBeVisible();
  await expect(page).toHaveURL(/plans\?reason=liveStrategies/);
  expect((await listStrategies(user))[0]).toMatchObject({ name: 'Third', status: 'draft' });
});

test('a multi-timeframe strategy is built, read back and saved', async ({ page, user }) => {
  await openStrategies(page, user);
  await pressButton(page, 'Create a strategy');
  const entry = page.getByRole('group', { name: 'Entry conditions' });

  await getTextbox(page, 'Name').fill('Two timeframes');
  await pressButton(page, 'Coin: BTC');
  await page.getByRole('radio', { name: 'SOL/USDT' }).click();
  await page.getByRole('radio', { name: 'Short' }).click();
  await entry.getByRole('button', { name: 'Add condition' }).click();
  await fillConditionSheet(page, { indicator: 'RSI', comparison: 'is above', value: '70' });
  await entry.getByRole('button', { name: 'Add condition' }).click();
  await fillConditionSheet(page, {
    indicator: 'Close',
    timeframe: '4h',
    comparison: 'is below',
    secondIndicator: 'EMA 200',
  });
  await entry.getByRole('button', { name: 'Add alternative' }).click();
  await fillConditionSheet(page, { indicator: 'MACD', comparison: 'is below', value: '-0,0004' });
  await page.getByRole('button', { name: /^Market filters/ }).click();
  await page.getByRole('switch', { name: 'Bitcoin agrees' }).click();
  await getTextbox(page, 'Stop-loss').fill('2,5');
  await getTextbox(page, 'Time limit').fill('48');
  await expect(page.getByText('48 bars = 2 days')).toBeVisible();
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Edit strategy' })).toBeVisible();
  await page.reload();

  await expect(
    page.getByText(
      'Go short SOL when 1h RSI is above 70 and the 4h close is below EMA 200, or 1h MACD is ' +
        'below -0.0004, while Bitcoin is trending down; exit at a gain of 4%, at a loss of 2.5% ' +
        'or after 2 days.',
    ),
  ).toBeVisible();
  expect(await listNames(user)).toEqual(['Two timeframes']);
});

test('a backtest result appears on the card, and is outdated by an edit', async ({
  page,
  user,
}) => {
  await openStrategies(page, user);
  await page.getByRole('button', { name: /^Trend crossover/ }).click();
  await pressButton(page, 'Backtest');
  await expect(page.getByText('Total return')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  const card = getCard(page, 'Trend crossover');
  await expect(card).toContainText(/Backtested .*\d%backtest/);

  await card.click();
  await page.getByRole('radio', { name: 'Short' }).click();
  await pressButton(page, 'Back');
  await pressButton(page, 'Save and leave');

  await expect(card).toContainText('outdated');
});

test('leaving unsaved changes asks first', async ({ page, user }) => {
  await createStrategy(user);
  await openStrategies(page, user);
  await getCard(page, 'Dip buyer').click();
  await getTextbox(page, 'Name').fill('Changed');

  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');
  await expect(getTextbox(page, 'Name')).toHaveValue('Changed');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard changes');

  await expect(getCard(page, 'Dip buyer')).toBeVisible();
  await expect(page.getByText(/unsaved changes/)).toBeHidden();
});

test('changing the rules of a live strategy pauses it first', async ({ page, user }) => {
  await createLiveStrategy(user);
  await openStrategies(page, user);
  await expect(getCard(page, 'Dip buyer')).toContainText(/Waiting · \d of 1 condition met/);
  await pressButton(page, 'Actions for Dip buyer');
  await pressButton(page, 'Edit');

  await page.getByRole('radio', { name: 'Short' }).click();
  await pressButton(page, 'Save');
  await pressButton(page, 'Pause and save');

  await expect
    .poll(() => listStrategies(user))
    .toMatchObject([{ status: 'paused', direction: 'short' }]);
});

test('a strategy is duplicated and the copy deleted', async ({ page, user }) => {
  await createStrategy(user);
  await openStrategies(page, user);

  await pressButton(page, 'Actions for Dip buyer');
  await pressButton(page, 'Duplicate');
  await expect(getTextbox(page, 'Name')).toHaveValue('Dip buyer copy');
  await getTextbox(page, 'Name').fill('Unsaved name');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete strategy');

  await expect(getCard(page, 'Dip buyer')).toBeVisible();
  await expect(page.getByText(/Dip buyer copy|Unsaved name/)).toBeHidden();
  expect(await listNames(user)).toEqual(['Dip buyer']);
});

test('offline, Backtest and Go live are disabled and say why', async ({ page, context, user }) => {
  await createStrategy(user);
  await openStrategies(page, user);

  await context.setOffline(true);
  await getCard(page, 'Dip buyer').click();

  await expect(getButton(page, 'Backtest')).toBeDisabled();
  await expect(getButton(page, 'Go live')).toBeDisabled();
  await expect(page.getByText(/Backtest and Go live need a connection/)).toBeVisible();
  await context.setOffline(false);
  await expect(getButton(page, 'Backtest')).toBeEnabled();
});

test('a draft saved while the server is down survives a restart and syncs once', async ({
  page,
  user,
}) => {
  await openStrategies(page, user);
  await page.route(`${API_URL}/**`, (route) => route.abort());

  await page.getByRole('button', { name: /^Volume breakout/ }).click();
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Edit strategy' })).toBeVisible();
  await page.goto('/strategies');
  await expect(getCard(page, 'Volume breakout')).toContainText('waiting to sync');
  await page.unrouteAll();

  await expect(getCard(page, 'Volume breakout')).not.toContainText('waiting to sync');
  expect(await listNames(user)).toEqual(['Volume breakout']);
});

test('a save whose response is lost creates no duplicate', async ({ page, user }) => {
  await openStrategies(page, user);
  await page.getByRole('button', { name: /^Volume breakout/ }).click();
  await page.route(`${API_URL}/**`, async (route) => {
    if (route.request().method() === 'POST') await route.fetch();
    await route.abort();
  });

  await pressButton(page, 'Save');
  await expect(getButton(page, 'Backtest')).toBeDisabled();
  await getTextbox(page, 'Name').fill('Renamed offline');
  await pressButton(page, 'Back');
  await pressButton(page, 'Save and leave');
  await expect(getCard(page, 'Renamed offline')).toContainText('waiting to sync');
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await expect.poll(() => listNames(user)).toEqual(['Renamed offline']);
});

test('a save that meets an expired session syncs after signing in', async ({ page, user }) => {
  await openStrategies(page, user);
  await page.getByRole('button', { name: /^Volume breakout/ }).click();
  await page.route(`${API_URL}/strategies`, (route) => {
    const headers = { ...route.request().headers(), authorization: 'Bearer expired' };
    return route.continue(route.request().method() === 'POST' ? { headers } : {});
  });

  await pressButton(page, 'Save');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await page.unrouteAll();
  await submitSignInForm(page, user);

  await expect.poll(() => listNames(user)).toEqual(['Volume breakout']);
});

test('an offline edit over a newer version asks which to keep', async ({ page, context, user }) => {
  const strategy = await createStrategy(user);
  await openStrategies(page, user);
  await context.setOffline(true);
  await getCard(page, 'Dip buyer').click();
  await getTextbox(page, 'Name').fill('From the phone');
  await pressButton(page, 'Back');
  await pressButton(page, 'Save and leave');
  await user.api.put(`/strategies/${strategy.id}`, { ...strategy, name: 'From the web' });

  await context.setOffline(false);
  await expect(getCard(page, 'From the phone')).toContainText('changed on another device');
  await getCard(page, 'From the phone').click();
  await pressButton(page, 'Resolve');
  await expect(page.getByRole('dialog')).toContainText('From the web');
  expect(await listNames(user)).toEqual(['From the web']);
  await pressButton(page, 'Keep mine');

  await expect.poll(() => listNames(user)).toEqual(['From the phone']);
});
