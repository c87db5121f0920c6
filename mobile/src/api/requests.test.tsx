import { onlineManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';
import { z } from 'zod';

import { startSession, useSessionStore } from '@/session';
import { apiMock, buildAccessToken, buildErrorBody, renderWithProviders } from '@/testing';

import { requestData, sendRequest } from './requests';

const REQUEST = { url: '/resource' };

test('a request carries the session as a Bearer header', async () => {
  const accessToken = buildAccessToken();
  await startSession(accessToken);
  apiMock.onGet('/resource').reply(204);

  await sendRequest(REQUEST);

  expect(apiMock.history.get[0].headers.Authorization).toBe(`Bearer ${accessToken}`);
});

test('a response outside its schema is refused', async () => {
  apiMock.onGet('/resource').reply(200, { count: 'three' });

  await expect(requestData(z.object({ count: z.number() }), REQUEST)).rejects.toMatchObject({
    code: 'invalid_response',
  });
});

test("a refusal keeps the server's code, message and fields", async () => {
  const body = buildErrorBody({
    code: 'invalid_input',
    fields: [{ field: 'name', message: 'Too long.' }],
  });
  apiMock.onGet('/resource').reply(422, body);

  await expect(sendRequest(REQUEST)).rejects.toMatchObject({ ...body, isTransient: false });
});

test('a timeout is reported as one', async () => {
  apiMock.onGet('/resource').timeout();

  await expect(sendRequest(REQUEST)).rejects.toMatchObject({ code: 'timeout', isTransient: true });
});

test("a proxy's error page reads as an unreachable server", async () => {
  apiMock.onGet('/resource').reply(502, '<html>Bad Gateway</html>');

  await expect(sendRequest(REQUEST)).rejects.toMatchObject({ code: 'network' });
});

test('a server that answers nothing puts the app offline', async () => {
  apiMock.onAny().networkError();

  await expect(sendRequest(REQUEST)).rejects.toThrow();

  await waitFor(() => expect(onlineManager.isOnline()).toBe(false));
});

test('a 401 ends the session', async () => {
  await startSession(buildAccessToken());
  apiMock.onGet('/resource').reply(401, buildErrorBody({ code: 'unauthorized' }));

  await expect(sendRequest(REQUEST)).rejects.toThrow();

  expect(useSessionStore.getState()).toMatchObject({ session: null, endReason: 'expired' });
});

test("a late 401 for a previous user leaves the next user's session", async () => {
  await startSession(buildAccessToken({ sub: 'previous' }));
  apiMock.onGet('/resource').reply(async () => {
    await startSession(buildAccessToken({ sub: 'next' }));
    return [401, buildErrorBody({ code: 'unauthorized' })];
  });

  await expect(sendRequest(REQUEST)).rejects.toThrow();

  expect(useSessionStore.getState().session.userId).toBe('next');
});

test('a plan limit opens the Paywall with that limit as the reason', async () => {
  const { getCurrentRoute } = renderWithProviders(<></>);
  apiMock
    .onGet('/resource')
    .reply(403, buildErrorBody({ code: 'limit_reached', limit: 'finderSearches' }));

  await act(() => expect(sendRequest(REQUEST)).rejects.toThrow());

  expect(getCurrentRoute()).toEqual({ name: 'Paywall', params: { reason: 'finderSearches' } });
});
