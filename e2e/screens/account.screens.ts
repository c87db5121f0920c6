import { API_URL, STAND_INS_URL } from '../support/addresses';
import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { expireSubscription, setStoreBehavior } from '../support/store';
import { buildCondition, createLiveStrategy } from '../support/strategies';
import { createEmail, fillCredentials, signIn, TEST_PASSWORD } from '../support/users';

test('sign in and disclaimer', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: /Continue with/ })).toBeVisible();
  await captureScreen(page, 'sign-in');

  await page.getByRole('radio', { name: 'Create account' }).click();
  await pressButton(page, 'Create account');
  await expect(page.getByText('Enter your email.')).toBeVisible();
  await captureScreen(page, 'sign-up-invalid');

  await fillCredentials(page, { email: createEmail(), password: TEST_PASSWORD });
  await pressButton(page, 'Create account');
  await expect(page.getByText('Before you start')).toBeVisible();
  await captureScreen(page, 'disclaimer');
});

test('sign in offline', async ({ page, context }) => {
  await page.goto('/');
  await fillCredentials(page, { email: createEmail(), password: TEST_PASSWORD });
  await context.route(`${API_URL}/**`, (route) => route.abort());
  await pressButton(page, 'Sign in');
  await expect(page.getByText("You're offline")).toBeVisible();
  await captureScreen(page, 'sign-in-offline');
});

test('password reset', async ({ page, user }) => {
  await page.goto('/reset-password');
  await page.getByRole('textbox', { name: 'Email' }).fill(user.email);
  await captureScreen(page, 'reset-email');

  await pressButton(page, 'Send code');
  await expect(page.getByLabel('New password')).toBeVisible();
  await captureScreen(page, 'reset-code');
});

test('settings', async ({ page, user }) => {
  await signIn(page, user, '/settings');
  await expect(page.getByText(user.email)).toBeVisible();
  await captureScreen(page, 'settings');

  await page.getByRole('button', { name: /Appearance/ }).click();
  await captureScreen(page, 'settings-appearance');
  await pressButton(page, 'Close');

  await pressButton(page, 'Disclaimer');
  await captureScreen(page, 'settings-disclaimer');
  await pressButton(page, 'Close');

  await pressButton(page, 'Delete account');
  await captureScreen(page, 'settings-delete');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Licences');
  await captureScreen(page, 'licences');

  await page.getByRole('button', { name: /^@expo-google-fonts\/inter/ }).click();
  await captureScreen(page, 'licence-text');
});

test('paywall', async ({ page, user }) => {
  await signIn(page, user, '/plans?reason=liveStrategies');
  await expect(page.getByRole('radio', { name: /^Pro/ })).toBeVisible();
  await captureScreen(page, 'paywall');

  await setStoreBehavior(user, { outcome: 'fail' });
  await pressButton(page, 'Upgrade to Pro');
  await expect(page.getByText("The store couldn't complete the purchase")).toBeVisible();
  await captureScreen(page, 'paywall-failed');

  await page.route(`${STAND_INS_URL}/store/purchases`, () => {});
  await pressButton(page, 'Upgrade to Pro');
  await captureScreen(page, 'paywall-pending');

  await page.route(`${STAND_INS_URL}/store/plans`, (route) => route.abort());
  await page.goto('/plans?reason=timeframe');
  await expect(page.getByText("Couldn't get the prices")).toBeVisible();
  await captureScreen(page, 'paywall-store-down');
});

test('settings and paywall offline', async ({ page, context, user }) => {
  await signIn(page, user, '/settings');
  await pressButton(page, 'Upgrade');
  await expect(page.getByRole('radio', { name: /^Pro/ })).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('Connect to change your plan.')).toBeVisible();
  await captureScreen(page, 'paywall-offline');

  await pressButton(page, 'Close');
  await captureScreen(page, 'settings-offline');
});

test.describe('on Platinum', () => {
  test.use({ plan: 'platinum' });

  test('paywall at the limit', async ({ page, user }) => {
    await signIn(page, user, '/plans?reason=liveStrategies');
    await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
    await captureScreen(page, 'paywall-platinum');
  });

  test('downgrade notice', async ({ page, user }) => {
    for (const name of ['Dip buyer', 'Band squeeze', 'Momentum fade', 'VWAP reclaim']) {
      await createLiveStrategy(user, { name });
    }
    const entryGroups = [{ conditions: [buildCondition({ timeframe: '30m' })] }];
    await createLiveStrategy(user, { name: 'W'.repeat(60), entryGroups });
    await expireSubscription(user);
    await signIn(page, user);
    await expect(page.getByRole('dialog', { name: '3 strategies paused' })).toBeVisible();
    await captureScreen(page, 'downgrade-notice');
  });
});
