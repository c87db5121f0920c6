import type { Page } from '@playwright/test';

import { API_URL } from './support/addresses';
import { waitForDeviceCount } from './support/alerts';
import { confirmDialog, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { HttpClient } from './support/httpClient';
import { createStrategy, listStrategies } from './support/strategies';
import {
  createEmail,
  createUser,
  fillCredentials,
  openTab,
  signIn,
  standIns,
  submitSignInForm,
  TEST_PASSWORD,
  type TestUser,
} from './support/users';

const NEW_PASSWORD = 'пароль 🔑 with spaces';
const anonymousApi = new HttpClient(API_URL);

async function signOut(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await confirmDialog(page, 'Sign out');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
}

async function readResetCode(email: string): Promise<string> {
  const path = `/control/mail/inbox?recipient=${encodeURIComponent(email)}`;
  await expect.poll(() => standIns.get(path)).toHaveLength(1);
  const [mail] = await standIns.get<{ body: string }[]>(path);
  return mail?.body.match(/\w{4}-\w{4}/)?.[0] ?? '';
}

function listStoredKeys(page: Page, user: TestUser): Promise<string[]> {
  return page.evaluate(
    (id) => Object.keys(localStorage).filter((key) => key.includes(id)),
    user.id,
  );
}

test('a new user accepts the disclaimer once and lands on the Screener', async ({ page }) => {
  const credentials = { email: createEmail(), password: TEST_PASSWORD };
  await page.goto('/');
  await page.getByRole('radio', { name: 'Create account' }).click();
  await fillCredentials(page, credentials);
  await pressButton(page, 'Create account');

  await pressButton(page, 'I understand');
  await expect(page.getByRole('tab', { name: 'Screener', selected: true })).toBeVisible();

  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await submitSignInForm(page, credentials);
});

test('the email is accepted in any case and with spaces around it', async ({ page, user }) => {
  await signIn(page, { ...user, email: ` ${user.email.toUpperCase()} ` });

  await openTab(page, 'Settings');

  await expect(page.getByText(user.email, { exact: true })).toBeVisible();
});

test('a wrong password is explained', async ({ page, user }) => {
  await page.goto('/');

  await fillCredentials(page, { ...user, password: 'not the password' });
  await pressButton(page, 'Sign in');

  await expect(page.getByText('The email or password is wrong.')).toBeVisible();
});

test('social login signs in through the provider', async ({ page }) => {
  await page.goto('/');

  await page.getByRole('button', { name: /^Continue with/ }).click();

  // The provider always signs in the same person, who may have accepted in an earlier run.
  const acceptButton = page.getByRole('button', { name: 'I understand' });
  await expect(acceptButton.or(page.getByRole('tablist'))).toBeVisible();
  if (await acceptButton.isVisible()) await acceptButton.click();
  await openTab(page, 'Settings');
  await expect(page.getByText('social@example.com')).toBeVisible();
});

test('an emailed code resets the password', async ({ page, user }) => {
  await page.goto('/');
  await pressButton(page, 'Forgot password?');
  await page.getByRole('textbox', { name: 'Email' }).fill(user.email);
  await pressButton(page, 'Send code');

  await page.getByRole('textbox', { name: 'Code' }).fill(await readResetCode(user.email));
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await pressButton(page, 'Change password');

  await signOut(page);
  await submitSignInForm(page, { ...user, password: NEW_PASSWORD });
});

test('a session revoked from another device returns to sign-in', async ({ page, user }) => {
  await signIn(page, user);
  const { email } = user;
  await anonymousApi.post('/auth/password-reset/code', { email });

  const code = await readResetCode(email);
  await anonymousApi.post('/auth/password-reset', { email, code, password: NEW_PASSWORD });

  await expect(page.getByText('Your session has ended.')).toBeVisible();
});

test('deleting the account erases it from the server and the device', async ({ page, user }) => {
  await signIn(page, user);
  await openTab(page, 'Settings');

  await pressButton(page, 'Delete account');
  await confirmDialog(page, 'Delete account');

  await expect(page.getByText('Your account and all its data have been deleted.')).toBeVisible();
  await expect(user.api.get('/me')).rejects.toThrow('401');
  await expect.poll(() => listStoredKeys(page, user)).toEqual([]);
});

test('signing out in one tab signs out the other tabs', async ({ page, context, user }) => {
  await signIn(page, user);
  const otherPage = await context.newPage();
  await otherPage.goto('/');
  await expect(otherPage.getByRole('tab', { name: 'Screener' })).toBeVisible();

  await signOut(page);

  await expect(otherPage.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('the chosen appearance survives a restart', async ({ page, user }) => {
  await signIn(page, user);
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /Appearance/ }).click();
  await page.getByRole('radio', { name: 'Light' }).click();

  await page.reload();

  await expect(page.getByRole('button', { name: /Appearance/ })).toContainText('Light');
});

test("after an offline sign-out, the next user gets none of the first user's pushes, drafts or cache", async ({
  page,
  context,
  user: firstUser,
}) => {
  const secondUser = await createUser();
  await createStrategy(firstUser, { name: 'Private plan' });
  await signIn(page, firstUser);
  await openTab(page, 'Settings');
  await pressButton(page, 'Allow');
  await waitForDeviceCount(firstUser, 1);
  await openTab(page, 'Strategies');
  await page.getByRole('button', { name: /^Private plan/ }).click();
  await context.setOffline(true);
  await page.getByRole('textbox', { name: 'Name' }).fill('Private draft');
  await pressButton(page, 'Save');
  await expect(page.getByRole('status').getByText(/Saved on this device/)).toBeVisible();
  await pressButton(page, 'Back');
  await signOut(page);

  await context.setOffline(false);
  await submitSignInForm(page, secondUser);
  await openTab(page, 'Strategies');

  await expect(page.getByText('No strategies yet')).toBeVisible();
  await waitForDeviceCount(firstUser, 0);
  expect(await listStrategies(secondUser)).toEqual([]);
  expect(await listStoredKeys(page, firstUser)).not.toContainEqual(
    expect.stringContaining('queries'),
  );
});
