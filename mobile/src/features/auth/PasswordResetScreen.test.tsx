import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '@/session';
import { apiMock, buildAccessToken, buildErrorBody, renderScreen } from '@/testing';

import { PasswordResetScreen } from './PasswordResetScreen';

const RESET = { email: 'trader@example.com', code: '7KQ4-M2XD', password: 'a new password' };

async function submitReset() {
  apiMock.onPost('/auth/password-reset/code').reply(204);
  renderScreen(PasswordResetScreen, { account: null });
  fireEvent.changeText(screen.getByLabelText('Email'), RESET.email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  fireEvent.changeText(await screen.findByLabelText('Code'), RESET.code);
  fireEvent.changeText(screen.getByLabelText('New password'), RESET.password);
  fireEvent.press(screen.getByRole('button', { name: 'Change password' }));
}

test('the emailed code sets the password and signs in', async () => {
  apiMock.onPost('/auth/password-reset', RESET).reply(200, { accessToken: buildAccessToken() });

  await submitReset();

  await waitFor(() => expect(useSessionStore.getState().session).not.toBeNull());
});

test('a wrong code is reported once, and the new password is kept', async () => {
  const message = 'This code is wrong or has expired.';
  const body = buildErrorBody({ message, fields: [{ field: 'code', message }] });
  apiMock.onPost('/auth/password-reset').reply(422, body);

  await submitReset();

  expect(await screen.findAllByText(message)).toHaveLength(1);
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(RESET.password);
});
