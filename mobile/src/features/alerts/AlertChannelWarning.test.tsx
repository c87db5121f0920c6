import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPush, renderWithProviders } from '@/testing';

import { AlertChannelWarning } from './AlertChannelWarning';
import { mockChannels } from './testing';

function renderWarning(push = {}) {
  return renderWithProviders(<AlertChannelWarning />, { services: { push: buildPush(push) } });
}

test('suggests chat when notifications are blocked', async () => {
  mockChannels();
  const { getCurrentRoute } = renderWarning({ getPermission: async () => 'denied' });
  expect(await screen.findByText(/blocked on this phone. Get your alerts by chat/)).toBeVisible();

  fireEvent.press(screen.getByRole('button', { name: 'Link chat' }));

  expect(getCurrentRoute()).toMatchObject({ name: 'Tabs', params: { screen: 'Settings' } });
});

test('offers the system settings when notifications are blocked and there is no chat', async () => {
  const openSettings = jest.fn();
  mockChannels({ chat: { isAvailable: false } });
  renderWarning({ getPermission: async () => 'denied', openSettings });

  fireEvent.press(await screen.findByRole('button', { name: 'Unblock' }));

  await waitFor(() => expect(openSettings).toHaveBeenCalled());
});

test('warns when push is off and chat is not linked', async () => {
  mockChannels({ push: { isEnabled: false } });

  renderWarning();

  expect(
    await screen.findByText("No alerts will arrive: push is off and chat isn't linked."),
  ).toBeVisible();
});

test('disappears once the user allows notifications', async () => {
  mockChannels();
  renderWarning({ getPermission: async () => 'undetermined' });

  fireEvent.press(await screen.findByRole('button', { name: 'Allow' }));

  await waitFor(() => expect(screen.queryByText(/Allow notifications/)).not.toBeOnTheScreen());
});
