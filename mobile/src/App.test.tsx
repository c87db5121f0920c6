import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { listShownCoins, mockScreenerApi } from '@/features/screener/testing';
import { getQueryCacheKey } from '@/session';
import { writeToken } from '@/session/tokenStorage';
import {
  apiMock,
  buildAccessToken,
  buildAccount,
  buildBilling,
  buildErrorBody,
  buildPush,
  USER_ID,
} from '@/testing';

import { App } from './App';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-notifications', () => {
  throw new Error('App must not import expo-notifications: Expo Go has no remote push.');
});
jest.mock('@/api/socket', () => ({ openSocket: () => () => {} }));

function renderApp() {
  render(
    <App apiUrl="https://api.example" services={{ billing: buildBilling(), push: buildPush() }} />,
  );
}

/** Runs the app until it has persisted the Screener's rows, and then quits it. */
async function populateCache() {
  await writeToken(buildAccessToken());
  apiMock.onGet('/me').reply(200, buildAccount());
  mockScreenerApi();
  renderApp();
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(getQueryCacheKey(USER_ID))).toContain('screener'),
  );
  screen.unmount();
}

beforeEach(() => {
  // The cache's garbage collection timers would otherwise keep jest from exiting.
  jest.useFakeTimers();
  SplashScreen.hide.mockReset();
});
afterEach(() => jest.useRealTimers());

test('a first launch hides the splash and asks to sign in', async () => {
  renderApp();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
});

test('the first frame after the splash has the cached rows, before any response', async () => {
  await populateCache();
  apiMock.reset();
  apiMock.onAny().reply(() => new Promise(() => {}));
  const frames = [];
  SplashScreen.hide.mockImplementation(() =>
    frames.push({
      coins: listShownCoins(),
      loadingIndicatorCount: screen.queryAllByRole('progressbar').length,
    }),
  );

  renderApp();

  await waitFor(() => expect(frames).not.toEqual([]));
  expect(frames[0]).toEqual({ coins: ['BTC', 'ETH', 'SOL', 'PEPE'], loadingIndicatorCount: 0 });
});

test('the splash hides for the disclaimer, which is outside the navigators', async () => {
  await writeToken(buildAccessToken());
  apiMock.onGet('/me').reply(200, buildAccount({ disclaimerAcceptedAt: null }));

  renderApp();

  expect(await screen.findByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
});

test('a stored session opens the tabs', async () => {
  await writeToken(buildAccessToken());
  apiMock.onGet('/me').reply(200, buildAccount());
  renderApp();

  fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }));

  expect(await screen.findByText('trader@example.com')).toBeOnTheScreen();
});

test('a revoked session returns to sign-in', async () => {
  await writeToken(buildAccessToken());
  apiMock.onGet('/me').reply(401, buildErrorBody({ code: 'unauthorized' }));

  renderApp();

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});
