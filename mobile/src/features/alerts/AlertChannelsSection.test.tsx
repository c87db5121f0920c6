import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Switch } from 'react-native';

import {
  apiMock,
  buildErrorBody,
  buildPush,
  emitServerEvent,
  pressButton,
  renderWithProviders,
  setOnline,
} from '@/testing';

import { AlertChannelsSection } from './AlertChannelsSection';
import { buildChannels, listRequestBodies, mockChannels } from './testing';
import { useAlertEffects } from './useAlertEffects';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.useFakeTimers();

const CODE = '7KQ4-M2XD';

function Settings() {
  useAlertEffects();
  return <AlertChannelsSection />;
}

function renderSection(channels = {}, push = {}) {
  mockChannels(channels);
  return renderWithProviders(<Settings />, { services: { push: buildPush(push) } });
}

async function setPushSwitch(value) {
  fireEvent(await screen.findByLabelText('Push notifications'), 'valueChange', value);
}

async function showLinkCode() {
  apiMock.onPost('/me/chat-link').reply(200, { code: CODE, expiresAt: '2026-01-01T00:10:00Z' });
  renderSection();
  await pressButton('Link chat');
  await screen.findByText(CODE);
}

test('turns push off and warns that no alerts will arrive', async () => {
  apiMock.onPut('/me/push').reply(200, buildChannels({ push: { isEnabled: false } }));
  renderSection();

  await setPushSwitch(false);

  expect(await screen.findByText(/No alerts will arrive/)).toBeVisible();
  expect(listRequestBodies('/me/push')).toEqual([{ isEnabled: false }]);
});

test('asks for the permission when push is turned on', async () => {
  apiMock.onPut('/me/push').reply(200, buildChannels());
  renderSection(
    { push: { isEnabled: false } },
    { getPermission: async () => 'undetermined', requestPermission: async () => 'denied' },
  );

  await setPushSwitch(true);

  expect(await screen.findByText(/Notifications are blocked/)).toBeVisible();
});

test('restores the switch and shows the error when the change fails', async () => {
  apiMock.onPut('/me/push').reply(409, buildErrorBody({ message: 'Not saved.' }));
  renderSection();

  await setPushSwitch(false);

  expect(await screen.findByText('Not saved.')).toBeVisible();
  await waitFor(() => expect(screen.UNSAFE_getByType(Switch).props.value).toBe(true));
});

test('copies the link code', async () => {
  await showLinkCode();

  fireEvent.press(screen.getByRole('button', { name: 'Copy code' }));

  expect(await screen.findByText('Code copied')).toBeVisible();
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith(CODE);
});

test('replaces the code with the linked state when the bridge confirms it', async () => {
  await showLinkCode();
  mockChannels({ chat: { isLinked: true } });

  emitServerEvent({ type: 'alertChannelsChanged' });

  expect(await screen.findByText('Linked')).toBeVisible();
  expect(screen.queryByText(CODE)).toBeNull();
});

test('offers a new code after 10 minutes', async () => {
  await showLinkCode();

  act(() => jest.advanceTimersByTime(10 * 60_000));

  expect(screen.getByRole('button', { name: 'New code' })).toBeVisible();
});

test('unlinks chat after a confirmation', async () => {
  apiMock.onDelete('/me/chat-link').reply(200, buildChannels());
  renderSection({ chat: { isLinked: true } });

  await pressButton('Unlink chat');
  await pressButton('Unlink');

  expect(await screen.findByText('Not linked')).toBeVisible();
});

test('registers the phone before it sends a test alert', async () => {
  apiMock.onPut('/me/push-token').reply(200, buildChannels());
  apiMock
    .onPost('/me/test-alert')
    .reply(200, { deliveries: [{ channel: 'push', status: 'sent' }] });
  renderSection();

  await pressButton('Send a test alert');

  expect(await screen.findByText('Push sent')).toBeVisible();
  const urls = apiMock.history.map(({ url }) => url);
  expect(urls.slice(-2)).toEqual(['/me/push-token', '/me/test-alert']);
});

test('sends a test alert to chat when the phone has no token', async () => {
  apiMock
    .onPost('/me/test-alert')
    .reply(200, { deliveries: [{ channel: 'chat', status: 'sent' }] });
  renderSection({}, { getToken: () => Promise.reject(new Error('No push service.')) });

  await pressButton('Send a test alert');

  expect(await screen.findByText('Chat sent')).toBeVisible();
});

test('explains channels that the server does not have', async () => {
  renderSection({ push: { isAvailable: false }, chat: { isAvailable: false } });

  expect(await screen.findAllByText('Not available on this server')).toHaveLength(2);
});

test('disables the controls offline', async () => {
  renderSection();
  const linkButton = await screen.findByRole('button', { name: 'Link chat' });

  setOnline(false);

  expect(linkButton).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Send a test alert' })).toBeDisabled();
});
