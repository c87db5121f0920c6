import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDevicePush } from './devicePush';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addPushTokenListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'native-token' })),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const STRATEGY_ID = '0b9f3c1e-7a52-4d68-8c41-5e2a9d7f6b30';
const notifications = jest.mocked(Notifications);

function buildResponse(data) {
  return { notification: { request: { content: { data } } } };
}

beforeEach(() => {
  jest.clearAllMocks();
  notifications.getLastNotificationResponse.mockReturnValue(null);
});

test("treats Android's denial before the first prompt as undetermined", async () => {
  notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

  expect(await createDevicePush().getPermission()).toBe('undetermined');
});

test('reports a refused prompt as denied, even if the system would ask again', async () => {
  notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

  expect(await createDevicePush().requestPermission()).toBe('denied');
});

test('returns the native token with its platform', async () => {
  expect(await createDevicePush().getToken()).toEqual({
    token: 'native-token',
    platform: Platform.OS,
  });
});

test("creates the server's channel on Android only", async () => {
  await createDevicePush().getToken();

  const channelIds = notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.OS === 'android' ? ['alerts'] : []);
});

test('ignores a token event that repeats the token', () => {
  const handler = jest.fn();
  createDevicePush().onTokenChange(handler);
  const [listener] = notifications.addPushTokenListener.mock.calls[0];

  ['first', 'first', 'second'].forEach((data) => listener({ data }));

  expect(handler).toHaveBeenCalledTimes(2);
});

test('reports the tap that launched the app, and clears it', () => {
  const handler = jest.fn();
  notifications.getLastNotificationResponse.mockReturnValue(
    buildResponse({ strategyId: STRATEGY_ID }),
  );

  createDevicePush().onOpen(handler);

  expect(handler.mock.calls).toEqual([[{ strategyId: STRATEGY_ID }]]);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('reports a tap with unreadable data as having no strategy', () => {
  const handler = jest.fn();
  createDevicePush().onOpen(handler);
  const [listener] = notifications.addNotificationResponseReceivedListener.mock.calls[0];

  listener(buildResponse({ strategyId: 42 }));

  expect(handler).toHaveBeenCalledWith({ strategyId: null });
});

test('stops showing foreground pushes when the handler is removed', () => {
  const unsubscribe = createDevicePush().onReceive(jest.fn());

  unsubscribe();

  expect(notifications.setNotificationHandler).toHaveBeenLastCalledWith(null);
});
