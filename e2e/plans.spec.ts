import type { Account } from '../mobile/src/api/generated/types.gen';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { expireSubscription, setStoreBehavior } from './support/store';
import { buildCondition, createLiveStrategy, listStrategies } from './support/strategies';
import { openTab, signIn, standIns, type TestUser } from './support/users';

async function getPlan(user: TestUser): Promise<string> {
  return (await user.api.get<Account>('/me')).plan;
}

test('buying Platinum unlocks 30m at once', async ({ page, user }) => {
  await signIn(page, user);
  await page.getByRole('radio', { name: '30m, locked' }).click();

  await pressButton(page, 'Upgrade to Platinum');

  await page.getByRole('radio', { name: '30m', exact: true }).click();
  await expect(page.getByRole('radio', { name: '30m', exact: true })).toBeChecked();
  expect(await getPlan(user)).toBe('platinum');
});

test('a slow purchase shows that it is pending, then completes', async ({ page, user }) => {
  await setStoreBehavior(user, { delaySeconds: 3 });
  await signIn(page, user);
  await openTab(page, 'Settings');
  await pressButton(page, 'Upgrade');

  await pressButton(page, 'Upgrade to Pro');

  await expect(page.getByText('Waiting for the store')).toBeVisible();
  await expect(page.getByText('Pro plan')).toBeVisible();
});

for (const { outcome, description, message } of [
  { outcome: 'cancel', description: 'cancelled', message: "You haven't been charged" },
  { outcome: 'fail', description: 'refused', message: 'Your plan is unchanged' },
] as const) {
  test(`a ${description} purchase is explained and leaves the plan`, async ({ page, user }) => {
    await setStoreBehavior(user, { outcome });
    await signIn(page, user, '/plans');

    await pressButton(page, 'Upgrade to Pro');

    await expect(page.getByText(message)).toBeVisible();
    expect(await getPlan(user)).toBe('free');
  });
}

test('restoring applies a purchase made on another device', async ({ page, user }) => {
  await signIn(page, user);
  await openTab(page, 'Settings');
  await standIns.post('/store/purchases', { userId: user.id, planId: 'pro' });

  await pressButton(page, 'Restore purchases');

  await expect(page.getByText('Pro plan restored')).toBeVisible();
  await expect(page.getByText('Pro plan', { exact: true })).toBeVisible();
});

test.describe('on Pro', () => {
  test.use({ plan: 'pro' });

  test('a downgrade to Free pauses the 8 newest of 10 live strategies', async ({ page, user }) => {
    const names = Array.from({ length: 10 }, (_, index) => `Rule ${index + 1}`);
    for (const name of names) await createLiveStrategy(user, { name });
    await signIn(page, user);

    await expireSubscription(user);

    const notice = page.getByRole('dialog', { name: '8 strategies paused' });
    await expect(notice).toContainText(names.slice(2).reverse().join(', '));
    await pressButton(notice, 'Review strategies');
    await expect(page.getByText('2/2 live')).toBeVisible();
    const live = (await listStrategies(user)).filter(({ status }) => status === 'live');
    expect(live.map(({ name }) => name)).toEqual(['Rule 2', 'Rule 1']);
  });

  test('a store outage leaves the plan', async ({ page, user }) => {
    await setStoreBehavior(user, { outcome: 'outage' });
    await signIn(page, user);
    await openTab(page, 'Settings');

    await pressButton(page, 'Restore purchases');

    await expect(page.getByText("Couldn't reach the store")).toBeVisible();
    expect(await getPlan(user)).toBe('pro');
  });
});

test.describe('on Platinum', () => {
  test.use({ plan: 'platinum' });

  test('an expiry while the app is closed reports the paused 30m strategy', async ({
    page,
    user,
  }) => {
    const entryGroups = [{ conditions: [buildCondition({ timeframe: '30m' })] }];
    await createLiveStrategy(user, { name: 'Quick scalp', entryGroups });
    await expireSubscription(user);

    await signIn(page, user);

    const notice = page.getByRole('dialog', { name: '1 strategy paused' });
    await expect(notice).toContainText('Quick scalp');
    await expect(notice).toContainText('30m is part of Platinum');
  });
});
