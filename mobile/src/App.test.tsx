import { fireEvent, render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { writeToken } from '@/session/tokenStorage';
import {
  apiMock,
  buildAccessToken,
  buildAccount,
  buildBilling,
  buildErrorBody,
  buildPush,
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

// The cache's garbage collection timers would otherwise keep jest from exiting.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a first launch hides the splash and asks to sign in', async () => {
  renderApp();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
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
