import type { FinderJobRequest, FinderJobResponse } from '../../mobile/src/api/generated/types.gen';
import { waitForJob } from './jobs';
import type { TestUser } from './users';

export function submitSearch(
  user: TestUser,
  overrides: Partial<FinderJobRequest> = {},
): Promise<FinderJobResponse> {
  const search = { symbol: 'ETHUSDT', direction: 'long', timeframe: '4h', ...overrides };
  return user.api.post('/finder/jobs', search);
}

/** Submits a search and returns it when it has finished. */
export async function runSearch(
  user: TestUser,
  overrides: Partial<FinderJobRequest>,
): Promise<FinderJobResponse> {
  const { id } = await submitSearch(user, overrides);
  return waitForJob(user, `/finder/jobs/${id}`);
}

/** Searches the coins with a full history until one result has accepted and rejected candidates. */
export async function findMixedResult(user: TestUser): Promise<FinderJobResponse> {
  for (const symbol of ['ETHUSDT', 'BTCUSDT', 'SOLUSDT', 'XRPUSDT']) {
    for (const direction of ['long', 'short'] as const) {
      const job = await runSearch(user, { symbol, direction });
      if (new Set(job.candidates.map(({ accepted }) => accepted)).size === 2) return job;
    }
  }
  throw new Error('No search gave both accepted and rejected candidates');
}
