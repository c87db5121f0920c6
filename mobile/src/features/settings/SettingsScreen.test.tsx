import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getUserStorageKey, useSessionStore } from '@/session';
import { apiMock, buildAccount, pressButton, renderScreen, setOnline, USER_ID } from '@/testing';
import { useAppearanceStore } from '@/theme';

import { SettingsScreen } from './SettingsScreen';

test('Upgrade opens the Paywall', async () => {
  const { getCurrentRoute } = renderScreen(SettingsScreen);

  await pressButton('Upgrade');

  expect(getCurrentRoute().name).toBe('Paywall');
});

test('choosing an appearance applies it', async () => {
  renderScreen(SettingsScreen);
  await pressButton(/Appearance/);

  fireEvent.press(screen.getByRole('radio', { name: 'Light' }));

  expect(useAppearanceStore.getState().appearance).toBe('light');
});

test('a restored purchase shows as the plan', async () => {
  apiMock.onPost('/me/entitlements/refresh').reply(200, buildAccount({ plan: 'pro' }));
  renderScreen(SettingsScreen);

  await pressButton('Restore purchases');

  expect(await screen.findByText('Pro plan')).toBeOnTheScreen();
});

test('signing out works offline', async () => {
  renderScreen(SettingsScreen);
  setOnline(false);

  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(useSessionStore.getState().session).toBeNull();
});

test('an offline sign-out warns on Android only that alerts can still arrive', async () => {
  renderScreen(SettingsScreen);
  setOnline(false);

  await pressButton('Sign out');

  expect(screen.queryAllByText(/can still reach this phone/)).toHaveLength(
    Platform.OS === 'android' ? 1 : 0,
  );
});

test('deleting the account erases its data on the device', async () => {
  await AsyncStorage.setItem(getUserStorageKey(USER_ID, 'drafts'), '[]');
  apiMock.onDelete('/me').reply(204);
  renderScreen(SettingsScreen);

  await pressButton('Delete account');
  await pressButton('Delete account');

  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  expect(useSessionStore.getState()).toMatchObject({ session: null, endReason: 'deleted' });
});

test('a failed deletion is shown and keeps the session', async () => {
  apiMock.onDelete('/me').timeout();
  renderScreen(SettingsScreen);

  await pressButton('Delete account');
  await pressButton('Delete account');

  expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
  expect(useSessionStore.getState().session).not.toBeNull();
});

test('a subscriber is told that deleting does not cancel the subscription', async () => {
  renderScreen(SettingsScreen, { account: { plan: 'pro' } });

  await pressButton('Delete account');

  expect(screen.getByText(/doesn't cancel your subscription/)).toBeOnTheScreen();
});
