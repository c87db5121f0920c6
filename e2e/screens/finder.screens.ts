import type { Page } from '@playwright/test';

import type { FinderJobResponse } from '../../mobile/src/api/generated/types.gen';
import { captureScreen } from '../support/captureScreen';
import { findMixedResult, runSearch, submitSearch } from '../support/finder';
import { expect, test } from '../support/fixtures';
import { signIn } from '../support/users';
import { stubResponse } from './staging';

async function showJob(page: Page, job: FinderJobResponse): Promise<void> {
  await stubResponse(page, `/finder/jobs/${job.id}`, job);
  await page.goto(`/finder/${job.id}`);
}

test('finder form', async ({ page, context, user }) => {
  await signIn(page, user, '/finder?symbol=KITEUSDT');
  await expect(page.getByText(/3 searches left/)).toBeVisible();
  await expect(page.getByText('Recent searches')).toBeHidden();
  await captureScreen(page, 'finder-empty');

  await page.getByRole('button', { name: 'Start search' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'finder-refused');

  await page.getByRole('button', { name: 'About How the finder works' }).click();
  await captureScreen(page, 'finder-method');

  for (const symbol of ['BTCUSDT', 'ETHUSDT', 'PEPEUSDT']) {
    await runSearch(user, { symbol });
  }
  await page.goto('/finder');
  await expect(page.getByText(/No searches left/)).toBeVisible();
  await captureScreen(page, 'finder-no-quota');

  await context.setOffline(true);
  await expect(page.getByText(/A new search needs a connection/)).toBeVisible();
  await captureScreen(page, 'finder-offline');
});

test.describe('on Pro', () => {
  test.use({ plan: 'pro' });

  test('finder results', async ({ page, user }) => {
    const job = await findMixedResult(user);
    await signIn(page, user, `/finder/${job.id}`);
    await expect(page.getByText(/rules tested/)).toBeVisible();
    await captureScreen(page, 'finder-results');

    await showJob(page, { ...job, candidates: job.candidates.filter(({ accepted }) => !accepted) });
    await expect(page.getByText('Nothing held up')).toBeVisible();
    await captureScreen(page, 'finder-nothing-accepted');
  });

  test('finder without a result', async ({ page, user }) => {
    const job = await submitSearch(user);
    await signIn(page, user);

    await showJob(page, { ...job, status: 'running', progress: 0.62 });
    await expect(page.getByText('62%')).toBeVisible();
    await captureScreen(page, 'finder-progress');

    const error = 'The server was interrupted before it could finish. Try again.';
    await showJob(page, { ...job, status: 'failed', error });
    await expect(page.getByText(error)).toBeVisible();
    await captureScreen(page, 'finder-failed');

    await page.goto(`/finder/${user.id}`);
    await expect(page.getByText('Search not found')).toBeVisible();
    await captureScreen(page, 'finder-not-found');
  });
});
