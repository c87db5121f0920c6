import { API_URL } from './support/addresses';
import { listAlerts, listPushes, prepareDevice, waitForDeviceCount } from './support/alerts';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { HttpClient } from './support/httpClient';
import { getCoinRows } from './support/screener';
import { fillConditionSheet } from './support/strategies';
import { createEmail, fillCredentials, openTab, standIns, TEST_PASSWORD } from './support/users';

test('a new user screens, backtests, goes live and gets one push and one alert', async ({
  page,
}) => {
  const pushToken = await prepareDevice(page);

  await test.step('sign up and accept the disclaimer', async () => {
    await page.goto('/');
    await page.getByRole('radio', { name: 'Create account' }).click();
    await fillCredentials(page, { email: createEmail(), password: TEST_PASSWORD });
    await pressButton(page, 'Create account');
    const screenerResponse = page.waitForResponse(`${API_URL}/screener`);
    await pressButton(page, 'I understand');
    expect(await (await screenerResponse).json()).toHaveLength(100);
  });
  const accessToken = await page.evaluate(() => localStorage.getItem('wickline.accessToken'));
  const api = new HttpClient(API_URL, accessToken ?? undefined);

  await test.step('build a strategy on a coin from the Screener', async () => {
    await getCoinRows(page, 'ETH').click();
    await page.getByRole('button', { name: /^Build strategy/ }).click();
    await expect(page.getByRole('button', { name: 'Coin: ETH' })).toBeVisible();
    await page.getByRole('textbox', { name: 'Name' }).fill('First strategy');
    await page
      .getByRole('group', { name: 'Entry conditions' })
      .getByRole('button', { name: 'Add condition' })
      .click();
    // Every close meets this entry, whatever earlier tests did to the market.
    await fillConditionSheet(page, { indicator: 'Close', comparison: 'is above', value: '1' });
  });

  await test.step('backtest it', async () => {
    await pressButton(page, 'Backtest');
    await expect(page.getByText('Total return')).toBeVisible();
    await expect(page.getByText(/95% confidence range/)).toBeVisible();
  });

  await test.step('go live', async () => {
    await pressButton(page, 'Go live');
    await expect(page.getByRole('button', { name: 'Pause', exact: true })).toBeVisible();
    await waitForDeviceCount({ api }, 1);
  });

  await test.step('close a 1h candle and receive one push', async () => {
    // Any two 30m closes include exactly one 1h close.
    await standIns.post('/control/market/close', { count: 2 });
    await expect
      .poll(() => listPushes(pushToken))
      .toMatchObject([
        { title: 'ETH long entry', message: expect.stringMatching(/^First strategy: price \d/) },
      ]);
    await expect(page.getByText(/^First strategy: price \d/)).toBeVisible();
  });

  await test.step('find the one alert in the history', async () => {
    await page.goto('/');
    await openTab(page, 'Alerts');
    await expect(page.getByRole('button', { name: /^ETH long entry.*First strategy/ })).toHaveCount(
      1,
    );
    expect(await listAlerts({ api })).toMatchObject([
      { kind: 'entry', direction: 'long', channels: ['push'] },
    ]);
  });
});
