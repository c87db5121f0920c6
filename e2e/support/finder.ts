import type { FinderJobRequest, FinderJobResponse } from '../../mobile/src/api/generated/types.gen';
import { expect } from './fixtures';
import type { TestUser } from './users';

/** Long enough for a worker that first has to compile the engine. */
export const SEARCH_TIMEOUT_MS = 90_000;

export function submitSearch(
  user: TestUser,
  overrides: Partial<FinderJobRequest> = {},
): Promise<FinderJobResponse> {
  const search = { symbol: 'ETHUSDT', direction: 'long', timeframe: '4h', ...overrides };
  return user.api.post('/finder/jobs', search);
}

export async function waitForSearch(user: TestUser, jobId: string): Promise<FinderJobResponse> {
  const getJob = () => user.api.get<FinderJobResponse>(`/finder/jobs/${jobId}`);
  await expect
    .poll(async () => (await getJob()).status, { timeout: SEARCH_TIMEOUT_MS })
    .toBe('done');
  return getJob();
}

/** Searches the coins with a full history until one result has accepted and rejected candidates. */
export async function findMixedResult(user: TestUser): Promise<FinderJobResponse> {
  for (const symbol of ['ETHUSDT', 'BTCUSDT', 'SOLUSDT', 'XRPUSDT']) {
    for (const direction of ['long', 'short'] as const) {
      const job = await waitForSearch(user, (await submitSearch(user, { symbol, direction })).id);
      if (new Set(job.candidates.map(({ accepted }) => accepted)).size === 2) return job;
    }
  }
  throw new Error('No search gave both accepted and rejected candidates');
}
