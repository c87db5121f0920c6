import { expect } from '@playwright/test';

import type { JobStatus } from '../../mobile/src/api/generated/types.gen';
import type { TestUser } from './users';

/** Long enough for a worker that first has to compile the engine. */
export const JOB_TIMEOUT_MS = 90_000;

/** Polls the job at `path` until it is done, and returns it. */
export async function waitForJob<Job extends { status: JobStatus }>(
  user: TestUser,
  path: string,
): Promise<Job> {
  const fetchJob = () => user.api.get<Job>(path);
  await expect
    .poll(async () => (await fetchJob()).status, { timeout: JOB_TIMEOUT_MS })
    .toBe('done');
  return fetchJob();
}
