import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '@/session';
import { readToken } from '@/session/tokenStorage';
import { apiMock, buildAccessToken, buildErrorBody, renderScreen, USER_ID } from '@/testing';

import { SignInScreen } from './SignInScreen';

const accessToken = buildAccessToken();

function renderSignIn(features = {}) {
  apiMock
    .onGet('/features')
    .reply(200, { socialLogin: null, passwordReset: true, store: true, ...features });
  return renderScreen(SignInScreen, { account: null });
}

function submitCredentials(buttonName, email, password) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
}

function selectRegistration() {
  fireEvent.press(screen.getByRole('radio', { name: 'Create account' }));
}

test('signing in starts a session and stores its token', async () => {
  apiMock.onPost('/auth/login').reply(200, { accessToken });
  renderSignIn();

  submitCredentials('Sign in', 'trader@example.com', 'correct horse');

  await waitFor(() => expect(useSessionStore.getState().session?.userId).toBe(USER_ID));
  expect(await readToken()).toBe(accessToken);
});

test('spaces are trimmed from the email and kept in the password', async () => {
  apiMock.onPost('/auth/login').reply(200, { accessToken });
  renderSignIn();

  submitCredentials('Sign in', ' Trader@example.com ', ' spaced password ');

  await waitFor(() => expect(useSessionStore.getState().session).not.toBeNull());
  expect(JSON.parse(apiMock.history.post[0].data)).toEqual({
    email: 'Trader@example.com',
    password: ' spaced password ',
  });
});

test('a wrong password shows the reason and keeps the typed email', async () => {
  const message = 'The email or password is wrong.';
  apiMock
    .onPost('/auth/login')
    .reply(401, buildErrorBody({ code: 'invalid_credentials', message }));
  renderSignIn();

  submitCredentials('Sign in', 'trader@example.com', 'wrong password');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('trader@example.com');
});

test('an empty form names both missing fields and sends nothing', async () => {
  renderSignIn();

  submitCredentials('Sign in', '', '');

  expect(await screen.findByText('Enter your email.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  expect(apiMock.history.post).toEqual([]);
});

test('a corrected form can be submitted', async () => {
  apiMock.onPost('/auth/login').reply(200, { accessToken });
  renderSignIn();
  submitCredentials('Sign in', 'trader', 'correct horse');
  await screen.findByText('Enter an email like name@example.com.');

  submitCredentials('Sign in', 'trader@example.com', 'correct horse');

  await waitFor(() => expect(useSessionStore.getState().session).not.toBeNull());
});

test('registration refuses a short password', async () => {
  renderSignIn();
  selectRegistration();

  submitCredentials('Create account', 'trader@example.com', 'short');

  expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
});

test('registration accepts a password of 128 emoji', async () => {
  apiMock.onPost('/auth/register').reply(201, { accessToken });
  renderSignIn();
  selectRegistration();

  submitCredentials('Create account', 'trader@example.com', '🔑'.repeat(128));

  await waitFor(() => expect(useSessionStore.getState().session).not.toBeNull());
});

test('a configured provider is offered by name', async () => {
  renderSignIn({ socialLogin: { name: 'Acme', issuer: 'https://id.example', clientId: 'app' } });

  expect(await screen.findByRole('button', { name: 'Continue with Acme' })).toBeOnTheScreen();
});

test('an expired session is explained', async () => {
  useSessionStore.setState({ endReason: 'expired' });
  renderSignIn();

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});
