import type { JobStatus } from '@/api/generated/types.gen';

export const JOB_POLL_INTERVAL_MS = 400;

export function isUnfinished(status: JobStatus | null | undefined): boolean {
  return status === 'queued' || status === 'running';
}
