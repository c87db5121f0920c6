import { isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import type { ZodType } from 'zod';

import { navigationRef } from '@/navigation/routes';
import { endSession, useSessionStore } from '@/session/sessionStore';

import { probeServer } from './connectivity';
import { ApiError, isUnreachableError, toApiError } from './errors';
import { httpClient } from './httpClient';

function getAccessToken(): string | undefined {
  return useSessionStore.getState().session?.accessToken;
}

function handleFailure(error: ApiError, sentToken: string | undefined): void {
  if (isUnreachableError(error)) void probeServer();
  // A late response for a previous session must not affect the current one.
  if (!sentToken || sentToken !== getAccessToken()) return;
  if (error.status === 401) void endSession('expired');
  if (error.limit && navigationRef.isReady()) {
    navigationRef.navigate('Paywall', { reason: error.limit });
  }
}

async function fetchBody(config: AxiosRequestConfig): Promise<unknown> {
  const accessToken = getAccessToken();
  const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
  try {
    const response = await httpClient.request({ headers, ...config });
    return response.data;
  } catch (error) {
    if (isCancel(error) || !isAxiosError(error)) throw error;
    const apiError = toApiError(error);
    handleFailure(apiError, accessToken);
    throw apiError;
  }
}

/** Sends a request and returns its body, validated by `schema`. Rejects with an ApiError. */
export async function requestData<Data>(
  schema: ZodType<Data>,
  config: AxiosRequestConfig,
): Promise<Data> {
  const result = schema.safeParse(await fetchBody(config));
  if (result.success) return result.data;
  const message = "This version of the app couldn't read the answer. Update it and try again.";
  throw new ApiError({ code: 'invalid_response', message }, null, { cause: result.error });
}

/** Sends a request whose response has no body. Rejects with an ApiError. */
export async function sendRequest(config: AxiosRequestConfig): Promise<void> {
  await fetchBody(config);
}
