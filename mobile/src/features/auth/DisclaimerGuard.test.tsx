import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Text } from '@/components';
import { useSessionStore } from '@/session';
import { apiMock, buildAccount, renderWithProviders } from '@/testing';

import { DisclaimerGuard } from './DisclaimerGuard';

function renderGuard(disclaimerAcceptedAt) {
  renderWithProviders(
    <DisclaimerGuard>
      <Text>Screener</Text>
    </DisclaimerGuard>,
    { account: { disclaimerAcceptedAt } },
  );
}

test('accepting opens the app', async () => {
  apiMock.onPut('/me/disclaimer').reply(200, buildAccount());
  renderGuard(null);

  fireEvent.press(screen.getByRole('button', { name: 'I understand' }));

  expect(await screen.findByText('Screener')).toBeOnTheScreen();
});

test('an acceptance that was not saved keeps the disclaimer and says why', async () => {
  apiMock.onPut('/me/disclaimer').networkError();
  renderGuard(null);

  fireEvent.press(screen.getByRole('button', { name: 'I understand' }));

  expect(await screen.findByText(/Can't reach Wickline/)).toBeOnTheScreen();
  expect(screen.queryByText('Screener')).toBeNull();
});

test('an acceptance from another device is recorded on this one', async () => {
  renderGuard('2026-01-01T00:00:00Z');

  expect(screen.getByText('Screener')).toBeOnTheScreen();
  await waitFor(() => expect(useSessionStore.getState().hasAcceptedDisclaimer).toBe(true));
});
