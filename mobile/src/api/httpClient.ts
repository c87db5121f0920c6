import { create } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

export function setApiUrl(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl;
}

export function getSocketUrl(): string {
  return httpClient.getUri({ url: '/ws' }).replace(/^http/, 'ws');
}
