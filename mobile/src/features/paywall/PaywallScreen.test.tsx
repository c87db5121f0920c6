import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  apiMock,
  buildAccount,
  buildBilling,
  buildErrorBody,
  LIMITS_BY_PLAN,
  pressButton,
  renderScreen,
  setOnline,
} from '@/testing';

import { PaywallScreen } from './PaywallScreen';

const REFRESH_URL = '/me/entitlements/refresh';
const PLANS = Object.entries(LIMITS_BY_PLAN).map(([plan, limits]) => ({ plan, limits }));

function renderPaywall({ reason, plan = 'free', billing = buildBilling() } = {}) {
  return renderScreen(PaywallScreen, {
    params: { reason },
    account: { plan },
    services: { billing },
  });
}

beforeEach(() => {
  apiMock.onGet('/plans').reply(200, PLANS);
});

test.each([
  ['liveStrategies', /Free runs 2 live strategies/, 'Pro'],
  ['backtestMonths', /Free tests the last 3 months/, 'Pro'],
  ['finderSearches', /Free includes 3 finder searches/, 'Pro'],
  ['timeframe', /30m is part of Platinum/, 'Platinum'],
])('the %s limit is explained, with the lowest plan that raises it', async (reason, text, plan) => {
  renderPaywall({ reason });

  expect(await screen.findByRole('button', { name: `Upgrade to ${plan}` })).toBeEnabled();
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test("a Pro user is offered Platinum alone, at the store's price", async () => {
  renderPaywall({ plan: 'pro' });

  expect(await screen.findByRole('radio')).toHaveAccessibleName('Platinum, $24.99 a month');
});

test("Platinum's limit is explained with no upgrade", async () => {
  renderPaywall({ plan: 'platinum', reason: 'liveStrategies' });

  await screen.findByRole('button', { name: 'Done' });

  expect(screen.getByText(/Platinum runs 50 live strategies/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Upgrade/ })).toBeNull();
});

test.each(['Pro', 'Platinum'])('buying %s closes the Paywall', async (name) => {
  apiMock.onPost(REFRESH_URL).reply(200, buildAccount({ plan: name.toLowerCase() }));
  const { getCurrentRoute } = renderPaywall();
  fireEvent.press(await screen.findByRole('radio', { name: new RegExp(name) }));

  await pressButton(`Upgrade to ${name}`);

  expect(await screen.findByText(`You're on ${name} now`)).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('Tabs');
});

test.each([
  ['cancelled', async () => 'cancelled', /You haven't been charged/],
  ['deferred', async () => 'pending', /waiting for the payment/],
  ['refused', () => Promise.reject(new Error('Declined.')), /Your plan is unchanged/],
  ['slow', () => new Promise(() => {}), /Waiting for the store/],
])('a %s purchase is explained and refreshes nothing', async (_, purchase, text) => {
  renderPaywall({ billing: buildBilling({ purchase }) });

  await pressButton('Upgrade to Pro');

  expect(await screen.findByText(text)).toBeOnTheScreen();
  expect(apiMock.history.post).toEqual([]);
});

test('a paid purchase that the server cannot confirm is not offered again', async () => {
  apiMock.onPost(REFRESH_URL).reply(503, buildErrorBody({ code: 'store_unavailable' }));
  renderPaywall();

  await pressButton('Upgrade to Pro');

  expect(await screen.findByText(/Your purchase went through/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Upgrade to Pro' })).toBeDisabled();
});

test('restoring with no purchase says so', async () => {
  apiMock.onPost(REFRESH_URL).reply(200, buildAccount());
  renderPaywall();

  await pressButton('Restore purchases');

  expect(await screen.findByText('No purchases to restore')).toBeOnTheScreen();
});

test('prices that failed to load can be retried', async () => {
  const getPlans = jest.fn(buildBilling().getPlans).mockRejectedValueOnce(new Error('Down.'));
  renderPaywall({ billing: buildBilling({ getPlans }) });

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Upgrade to Pro' })).toBeEnabled();
});

test('a build with no store says that purchases are unavailable', async () => {
  renderPaywall({ billing: null });

  expect(await screen.findByText(/Purchases are unavailable/)).toBeOnTheScreen();
});

test('upgrading is disabled offline', async () => {
  renderPaywall();
  const button = await screen.findByRole('button', { name: 'Upgrade to Pro' });

  setOnline(false);

  await waitFor(() => expect(button).toBeDisabled());
});
