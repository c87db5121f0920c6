import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import { FlatList } from 'react-native';

import { STRATEGY_ID } from '@/features/strategies/testing';
import { apiMock, buildErrorBody, emitServerEvent, renderScreen, setOnline } from '@/testing';

import { AlertsScreen } from './AlertsScreen';
import { buildAlert, listRequestBodies, mockChannels } from './testing';
import { useAlertEffects } from './useAlertEffects';

// FlatList renders its rows from a timer, which would fire outside act().
jest.useFakeTimers();

function AlertsTab() {
  useAlertEffects();
  return <AlertsScreen />;
}

function mockAlerts(items, nextCursor = null) {
  apiMock.onGet('/alerts').reply(200, { items, nextCursor });
}

function renderAlerts(items, nextCursor = null) {
  mockAlerts(items, nextCursor);
  return renderScreen(AlertsTab);
}

beforeEach(() => mockChannels());

test('shows every field of an exit', async () => {
  renderAlerts([
    buildAlert({
      base: 'SOL',
      kind: 'exit',
      direction: 'short',
      exitReason: 'tp',
      price: '146.11',
      roundTripPct: 3.8,
      sentAt: new Date(2026, 0, 8, 2).toISOString(),
    }),
  ]);

  expect(await screen.findByText('SOL short exit · take-profit')).toBeOnTheScreen();
  for (const text of ['02:00 · Dip in an uptrend', '146.11', '+3.80%', 'Push sent']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("shows an entry's stop and target as approximate", async () => {
  renderAlerts([buildAlert({ stopPrice: '3079.71', targetPrice: '3403.89' })]);

  expect(await screen.findByText('Stop ≈ 3,079.71 · Target ≈ 3,403.89')).toBeOnTheScreen();
});

test('shows the significant digits of a tiny price', async () => {
  renderAlerts([buildAlert({ price: '0.00000271' })]);

  expect(await screen.findByText('0.00000271')).toBeOnTheScreen();
});

test('groups alerts under one heading per day', async () => {
  renderAlerts([
    buildAlert(),
    buildAlert(),
    buildAlert({ sentAt: subDays(new Date(), 1).toISOString() }),
  ]);

  expect(await screen.findAllByText('Today')).toHaveLength(1);
  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

test('updates the day headings when the app returns to the foreground a day later', async () => {
  renderAlerts([buildAlert()]);
  await screen.findByText('Today');
  act(() => focusManager.setFocused(false));

  jest.setSystemTime(addDays(new Date(), 1));
  act(() => focusManager.setFocused(true));

  expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
});

test.each([
  [[], 'Not sent: no channel was on'],
  [[{ channel: 'chat', status: 'retrying' }], 'Chat retrying'],
  [
    [
      { channel: 'push', status: 'failed' },
      { channel: 'chat', status: 'sent' },
    ],
    'Push failed · Chat sent',
  ],
])('describes the deliveries %j as "%s"', async (deliveries, expected) => {
  renderAlerts([buildAlert({ deliveries })]);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('marks a late alert', async () => {
  renderAlerts([buildAlert({ isLate: true })]);

  expect(await screen.findByText('Late')).toBeOnTheScreen();
});

test('opens the strategy of a tapped alert', async () => {
  const { getCurrentRoute } = renderAlerts([buildAlert()]);

  fireEvent.press(await screen.findByText('ETH long entry'));

  expect(getCurrentRoute()).toEqual({ name: 'LiveStrategy', params: { strategyId: STRATEGY_ID } });
});

test('offers the chart for an alert whose strategy was deleted', async () => {
  const { getCurrentRoute } = renderAlerts([buildAlert({ strategyId: null })]);

  fireEvent.press(await screen.findByText('ETH long entry'));
  fireEvent.press(screen.getByRole('button', { name: 'Open ETH chart' }));

  expect(getCurrentRoute()).toEqual({
    name: 'CoinDetail',
    params: { symbol: 'ETHUSDT', timeframe: '1h' },
  });
});

test('adds a new alert without a reload', async () => {
  renderAlerts([]);
  await screen.findByText('No alerts yet');
  mockAlerts([buildAlert()]);

  emitServerEvent({ type: 'alertsChanged' });

  expect(await screen.findByText('ETH long entry')).toBeOnTheScreen();
});

test('marks alerts read through the newest unread one', async () => {
  const alerts = [buildAlert({ isRead: false }), buildAlert({ isRead: false })];
  apiMock.onPost('/alerts/read').reply(200, { count: 0 });

  renderAlerts(alerts);

  await waitFor(() =>
    expect(listRequestBodies('/alerts/read')).toEqual([{ throughId: alerts[0].id }]),
  );
});

test('keeps an alert highlighted after marking it read', async () => {
  const alert = buildAlert({ isRead: false });
  apiMock.onPost('/alerts/read').reply(() => {
    mockAlerts([{ ...alert, isRead: true, strategyName: 'Refetched' }]);
    return [200, { count: 0 }];
  });

  renderAlerts([alert]);

  await screen.findByText(/Refetched/);
  expect(screen.getByLabelText('New')).toBeOnTheScreen();
});

test('loads the next page at the end of the list', async () => {
  const newest = buildAlert();
  apiMock
    .onGet('/alerts')
    .reply(({ params }) => [
      200,
      params.before === newest.id
        ? { items: [buildAlert({ base: 'SOL' })], nextCursor: null }
        : { items: [newest], nextCursor: newest.id },
    ]);
  renderScreen(AlertsTab);
  await screen.findByText('ETH long entry');

  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

  expect(await screen.findByText('SOL long entry')).toBeOnTheScreen();
});

test('keeps the history offline, with its time', async () => {
  renderAlerts([buildAlert()]);
  await screen.findByText('ETH long entry');

  setOnline(false);

  expect(screen.getByText(/You're offline. Showing alerts as of/)).toBeOnTheScreen();
});

test('loads the history on retry after an error', async () => {
  apiMock.onGet('/alerts').reply(500, buildErrorBody());
  renderScreen(AlertsTab);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  mockAlerts([buildAlert()]);

  fireEvent.press(retryButton);

  expect(await screen.findByText('ETH long entry')).toBeOnTheScreen();
});
