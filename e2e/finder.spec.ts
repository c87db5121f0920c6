import { findMixedResult, submitSearch } from './support/finder';
import { expect, test } from './support/fixtures';
import { JOB_TIMEOUT_MS } from './support/jobs';
import { listStrategies } from './support/strategies';
import { openTab, signIn } from './support/users';

test.describe.configure({ timeout: 2 * JOB_TIMEOUT_MS });

test('a search started from a coin finishes and is still there after a restart', async ({
  page,
  user,
}) => {
  await signIn(page, user, '/coins/ETHUSDT?timeframe=4h');
  await page.getByRole('button', { name: 'Find strategy' }).click();
  await expect(page.getByRole('button', { name: 'Coin: ETH/USDT' })).toBeVisible();
  await expect(page.getByText('3 of 3 left')).toBeVisible();

  await page.getByRole('button', { name: 'Start search' }).click();
  await page.waitForURL(/\/finder\/.+/);
  await page.goto('/finder');
  await page.getByRole('button', { name: /ETH · Long · 4h/ }).click();

  await expect(page.getByText(/2\d,\d{3} rules tested/)).toBeVisible({
    timeout: JOB_TIMEOUT_MS,
  });
  await expect(page.getByText('2 of 3 left').last()).toBeVisible();
});

test('a fourth search on the Free plan is refused, and the quota reads 0', async ({
  page,
  user,
}) => {
  await Promise.all([submitSearch(user), submitSearch(user), submitSearch(user)]);
  await signIn(page, user);
  await openTab(page, 'Strategies');
  await page.getByRole('button', { name: /0 of 3 searches left/ }).click();
  await expect(page.getByText('0 of 3 left')).toBeVisible();

  await page.getByRole('button', { name: 'Start search' }).click();

  await expect(page.getByRole('heading', { name: 'Search limit reached' })).toBeVisible();
  expect(await user.api.get('/finder/jobs')).toHaveLength(3);
});

test('a coin with under six months of history is refused without using a search', async ({
  page,
  user,
}) => {
  await signIn(page, user, '/finder?symbol=KITEUSDT');

  await page.getByRole('button', { name: 'Start search' }).click();

  await expect(page.getByRole('alert')).toContainText('less than 6 months of history');
  await expect(page.getByText('3 of 3 left')).toBeVisible();
});

test.describe('a finished search', () => {
  test.use({ plan: 'pro' });

  test('shows each rejection with its reason and each acceptance with both periods', async ({
    page,
    user,
  }) => {
    const { id, candidates } = await findMixedResult(user);
    await signIn(page, user, `/finder/${id}`);

    const rejectedCards = page.getByRole('group', { name: /^Rejected: / });
    const acceptedCards = page.getByRole('group', { name: /^Accepted: / });
    await expect(rejectedCards).toContainText(
      candidates.flatMap((item) => item.rejectReason ?? []),
    );
    await expect(acceptedCards).toHaveCount(candidates.length - (await rejectedCards.count()));
    for (const card of await acceptedCards.all()) {
      await expect(card.getByRole('group', { name: /^Training: \d+ trades/ })).toBeVisible();
      await expect(card.getByRole('group', { name: /^Unseen: \d+ trades/ })).toBeVisible();
      await expect(card).toContainText(/Beat random timing|Could be luck/);
    }
  });

  test('saves an accepted candidate with its rules unchanged', async ({ page, user }) => {
    const { id, symbol, candidates } = await findMixedResult(user);
    await signIn(page, user, `/finder/${id}`);

    await page.getByRole('button', { name: 'Save as strategy' }).first().click();
    await page.getByRole('button', { name: 'Save', exact: true }).click();

    const accepted = candidates.filter((item) => item.accepted);
    const expected = accepted.find((item) => item.significance?.isSignificant) ?? accepted[0];
    await expect.poll(() => listStrategies(user)).toMatchObject([{ symbol, ...expected?.rules }]);
  });
});
