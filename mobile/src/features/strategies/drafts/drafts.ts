import { z } from 'zod';

import { ApiError, isNotFoundError, requestData } from '@/api';
import type { StrategyResponse } from '@/api/generated/types.gen';
import { zStrategyResponse } from '@/api/generated/zod.gen';

import { isDeepEqual, pickContent, zStrategyContent } from '../content';
import { useStoredRecords } from './useStoredRecords';

const zDraft = z.object({
  id: z.string(),
  /** The server version that `content` is an edit of; null for a new strategy. */
  baseVersion: z.number().nullable(),
  content: zStrategyContent,
  /** Why the server refused the draft. It then waits for the user instead of being resent. */
  rejection: z.object({ code: z.string(), message: z.string() }).optional(),
});

/** A save that the server has not accepted yet. */
export type Draft = z.infer<typeof zDraft>;

/** Mutations in one scope run in turn, so a draft is never uploaded twice at once. */
export const DRAFT_MUTATION_SCOPE = { id: 'strategyDrafts' };

const INITIAL_VERSION = 1;

export function useDrafts() {
  return useStoredRecords('drafts', zDraft);
}

/** Whether the same upload may succeed later, once the server is back or the user signs in. */
export function isDeferrable(error: unknown): boolean {
  return error instanceof ApiError && (error.isTransient || error.status === 401);
}

function updateStrategy({ id, content }: Draft, version: number): Promise<StrategyResponse> {
  const data = { ...content, version };
  return requestData(zStrategyResponse, { method: 'PUT', url: `/strategies/${id}`, data });
}

async function createStrategy(draft: Draft): Promise<StrategyResponse> {
  const data = { ...draft.content, id: draft.id };
  const stored = await requestData(zStrategyResponse, { method: 'POST', url: '/strategies', data });
  // An earlier attempt whose response was lost may have stored older content under this id.
  const isCurrent = isDeepEqual(pickContent(stored), draft.content);
  return isCurrent ? stored : updateStrategy(draft, INITIAL_VERSION);
}

/** Safe to repeat. A strategy that was deleted on another device is created again. */
export async function uploadDraft(draft: Draft): Promise<StrategyResponse> {
  if (draft.baseVersion === null) return createStrategy(draft);
  try {
    return await updateStrategy(draft, draft.baseVersion);
  } catch (error) {
    if (isNotFoundError(error)) return createStrategy(draft);
    throw error;
  }
}
