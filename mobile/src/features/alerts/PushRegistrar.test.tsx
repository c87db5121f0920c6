import { act, waitFor } from '@testing-library/react-native';

import { apiMock, buildPush, renderWithProviders, setOnline, USER_ID } from '@/testing';

import { PushRegistrar } from './PushRegistrar';
import { syncPushRegistration } from './pushRegistration';
import { buildChannels, listRequestBodies } from './testing';

const OTHER_USER_ID = '5c0e8a14-93d7-4b2f-a6e1-0f7d3b9c2a85';
const REGISTRATION_URL = '/me/push-token';
const REVOCATION_URL = '/push-tokens/revocations';
const REVOCATION = { token: 'device-token', userId: USER_ID };

function renderRegistrar(userId, push = {}) {
  renderWithProviders(<PushRegistrar userId={userId} />, { services: { push: buildPush(push) } });
}

async function registerFirstUser() {
  await syncPushRegistration(buildPush(), USER_ID);
  apiMock.resetHistory();
}

async function waitForBodies(url, expected) {
  await waitFor(() => expect(listRequestBodies(url)).toEqual(expected));
}

beforeEach(() => {
  apiMock.onPut(REGISTRATION_URL).reply(200, buildChannels());
  apiMock.onPost(REVOCATION_URL).reply(204);
});

test('registers the token of a device that has the permission', async () => {
  renderRegistrar(USER_ID);

  await waitForBodies(REGISTRATION_URL, [{ token: 'device-token', platform: 'ios' }]);
});

test('neither prompts nor registers before the permission is needed', async () => {
  const requestPermission = jest.fn();
  const push = buildPush({ getPermission: async () => 'undetermined', requestPermission });

  await syncPushRegistration(push, USER_ID);

  expect(requestPermission).not.toHaveBeenCalled();
  expect(apiMock.history).toHaveLength(0);
});

test('replaces a token that the system has changed', async () => {
  let token = 'device-token';
  const onTokenChange = jest.fn(() => () => {});
  renderRegistrar(USER_ID, { getToken: async () => ({ token, platform: 'ios' }), onTokenChange });
  await waitFor(() => expect(listRequestBodies(REGISTRATION_URL)).toHaveLength(1));

  token = 'new-token';
  act(() => onTokenChange.mock.lastCall[0]());

  await waitFor(() => expect(listRequestBodies(REGISTRATION_URL).at(-1).token).toBe('new-token'));
  expect(listRequestBodies(REVOCATION_URL)).toEqual([REVOCATION]);
});

test('revokes the token when the permission was withdrawn', async () => {
  await registerFirstUser();

  renderRegistrar(USER_ID, { getPermission: async () => 'denied' });

  await waitForBodies(REVOCATION_URL, [REVOCATION]);
});

test('revokes the token and clears the notifications after sign-out', async () => {
  const unregister = jest.fn();
  await registerFirstUser();

  renderRegistrar(undefined, { unregister });

  await waitForBodies(REVOCATION_URL, [REVOCATION]);
  expect(unregister).toHaveBeenCalled();
});

test('revokes the token on reconnection after an offline sign-out', async () => {
  await registerFirstUser();
  apiMock.onPost(REVOCATION_URL).networkError();
  setOnline(false);
  renderRegistrar(undefined, { unregister: () => Promise.reject(new Error('No network.')) });
  await waitForBodies(REVOCATION_URL, [REVOCATION]);
  apiMock.onPost(REVOCATION_URL).reply(204);

  setOnline(true);

  await waitForBodies(REVOCATION_URL, [REVOCATION, REVOCATION]);
});

test("revokes the previous user's token before registering the next user", async () => {
  await registerFirstUser();

  await syncPushRegistration(buildPush(), OTHER_USER_ID);

  expect(apiMock.history.map(({ url }) => url)).toEqual([REVOCATION_URL, REGISTRATION_URL]);
  expect(listRequestBodies(REVOCATION_URL)).toEqual([REVOCATION]);
});
