import { onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import AxiosMockAdapter from 'axios-mock-adapter';

import type { ErrorResponse, ServerEvent } from '@/api/generated/types.gen';
import { httpClient } from '@/api/httpClient';
import { dispatchServerEvent } from '@/api/serverEvents';

export const apiMock = new AxiosMockAdapter(httpClient);

export function buildErrorBody(overrides: Partial<ErrorResponse> = {}): ErrorResponse {
  return { code: 'refused', message: 'Refused.', fields: [], limit: null, ...overrides };
}

/** Sets what `useIsOnline` returns. Other mocked routes keep answering. */
export function setOnline(isOnline: boolean): void {
  if (isOnline) apiMock.onGet('/features').reply(404);
  else apiMock.onGet('/features').networkError();
  act(() => onlineManager.setOnline(isOnline));
}

export function emitServerEvent(event: ServerEvent): void {
  act(() => dispatchServerEvent(event));
}
