import { screen, waitFor } from '@testing-library/react-native';

import type { LiveSummary } from '@/api/generated/types.gen';
import {
  apiMock,
  buildErrorBody,
  buildPush,
  pressButton,
  renderScreen,
  setOnline,
} from '@/testing';

import { pickContent } from './content';
import { createFormSchema, createFormValues } from './editor/formValues';
import { EXAMPLES } from './list/examples';
import { StrategiesScreen } from './StrategiesScreen';
import {
  buildLastBacktest,
  buildStrategy,
  mockStrategiesApi,
  storeDraft,
  STRATEGY_ID,
} from './testing';

const OPEN_POSITION = {
  phase: 'open',
  entryTime: Date.UTC(2026, 0, 5, 12),
  entryPrice: '100',
  lastPrice: '101',
  pct: 0.8,
  stopLossPrice: '98',
  trailingStopPrice: null,
  takeProfitPrice: '104',
  barCount: 2,
  pendingExitReason: null,
} as const;

function mockLiveSummary(overrides: Partial<LiveSummary>) {
  const summary: LiveSummary = {
    strategyId: STRATEGY_ID,
    state: 'active',
    lastCheckedTime: null,
    metConditionCount: 1,
    conditionCount: 2,
    filtersHold: true,
    position: null,
    ...overrides,
  };
  apiMock.onGet('/live-summaries').reply(200, [summary]);
}

async function selectAction(name: string) {
  await pressButton('Actions for Dip buyer');
  await pressButton(name);
}

test('with no strategies, an example opens in the editor', async () => {
  mockStrategiesApi();
  const { getCurrentRoute } = renderScreen(StrategiesScreen);
  expect(await screen.findByText('No strategies yet')).toBeOnTheScreen();
  expect(screen.getByText(/not advice/)).toBeOnTheScreen();

  await pressButton(/Trend crossover/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'StrategyEditor',
    params: { template: { name: 'Trend crossover' } },
  });
});

test('all six examples can be saved on the Free plan', () => {
  const schema = createFormSchema(['1h', '4h']);

  const results = EXAMPLES.map(
    ({ template }) => schema.safeParse(createFormValues(undefined, template)).success,
  );

  expect(results).toEqual(Array(6).fill(true));
});

test('a failed load can be retried', async () => {
  apiMock.onGet('/strategies').replyOnce(500);
  renderScreen(StrategiesScreen);
  await screen.findByText("Couldn't load your strategies");
  mockStrategiesApi(buildStrategy());

  await pressButton('Try again');

  expect(await screen.findByText('Dip buyer')).toBeOnTheScreen();
});

test('a card shows the coin, status and last return, marked when outdated', async () => {
  mockStrategiesApi(buildStrategy({ lastBacktest: buildLastBacktest({ isOutdated: true }) }));
  renderScreen(StrategiesScreen);

  expect(await screen.findByRole('button', { name: /^Dip buyer/ })).toHaveTextContent(
    /DRAFT.*ETH · Long · 1h.*\+12\.4%outdated/,
  );
});

test('the finder card shows the remaining searches', async () => {
  mockStrategiesApi(buildStrategy());
  apiMock
    .onGet('/finder/quota')
    .reply(200, { limit: 3, used: 1, remaining: 2, resetsAt: '2026-02-01T00:00:00Z' });
  renderScreen(StrategiesScreen);

  expect(await screen.findByText('2 of 3 searches left this month')).toBeOnTheScreen();
});

test.each<[Partial<LiveSummary>, RegExp]>([
  [{}, /^Waiting · 1 of 2 conditions met$/],
  [{ metConditionCount: 2, filtersHold: false }, /market filter not met/],
  [{ position: OPEN_POSITION }, /^In position since \d+ Jan/],
  [{ state: 'stale' }, /market data is late/],
])('a live card says what it is doing: %#', async (summary, expected) => {
  mockStrategiesApi(buildStrategy({ status: 'live' }));
  mockLiveSummary(summary);
  renderScreen(StrategiesScreen);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test.each([
  ['live', 'LiveStrategy', '1/2 live'],
  ['paused', 'StrategyEditor', '0/2 live'],
] as const)('a %s card opens %s', async (status, name, counter) => {
  mockStrategiesApi(buildStrategy({ status }));
  const { getCurrentRoute } = renderScreen(StrategiesScreen);
  await screen.findByText(counter);

  await pressButton(/^Dip buyer/);

  expect(getCurrentRoute()).toEqual({ name, params: { strategyId: STRATEGY_ID } });
});

test('a strategy paused by a downgrade says why, and that it is invalid', async () => {
  mockStrategiesApi(
    buildStrategy({ status: 'paused', pauseReason: 'timeframe', isAllowedOnPlan: false }),
  );
  renderScreen(StrategiesScreen);

  expect(await screen.findByText(/plan changed.*Invalid until edited/)).toBeOnTheScreen();
});

test('going live asks for push permission and opens the live view', async () => {
  mockStrategiesApi(buildStrategy());
  const requestPermission = jest.fn(async () => 'granted' as const);
  const push = buildPush({ getPermission: async () => 'undetermined', requestPermission });
  const { getCurrentRoute } = renderScreen(StrategiesScreen, { services: { push } });

  await selectAction('Go live');

  await waitFor(() => expect(getCurrentRoute().name).toBe('LiveStrategy'));
  await waitFor(() => expect(requestPermission).toHaveBeenCalledTimes(1));
});

test('a refusal to go live shows its reason', async () => {
  const message = 'ETH history is still loading (40%).';
  apiMock.onPost(`/strategies/${STRATEGY_ID}/live`).reply(409, buildErrorBody({ message }));
  mockStrategiesApi(buildStrategy());
  renderScreen(StrategiesScreen);

  await selectAction('Go live');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test.each([
  ['an open position', { inPosition: true }],
  ['an exit that has yet to fill', { isExitPending: true }],
])('pausing %s warns first', async (_, position) => {
  const strategies = mockStrategiesApi(buildStrategy({ status: 'live', ...position }));
  renderScreen(StrategiesScreen);

  await selectAction('Pause');
  expect(screen.getByText(/ends without a result/)).toBeOnTheScreen();
  expect(strategies.get(STRATEGY_ID).status).toBe('live');
  await pressButton('Pause anyway');

  expect(await screen.findByText('PAUSED')).toBeOnTheScreen();
});

test('a duplicate of the longest name still fits the limit', async () => {
  const name = 'x'.repeat(60);
  const strategies = mockStrategiesApi(buildStrategy({ name }));
  const { getCurrentRoute } = renderScreen(StrategiesScreen);

  await pressButton(`Actions for ${name}`);
  await pressButton('Duplicate');

  await waitFor(() => expect(getCurrentRoute().name).toBe('StrategyEditor'));
  expect([...strategies.values()][1].name).toBe(`${'x'.repeat(55)} copy`);
});

test('deleting asks first', async () => {
  const strategies = mockStrategiesApi(buildStrategy());
  renderScreen(StrategiesScreen);

  await selectAction('Delete');
  expect(strategies.size).toBe(1);
  await pressButton('Delete strategy');

  expect(await screen.findByText('No strategies yet')).toBeOnTheScreen();
});

test('offline, a stored strategy cannot be deleted or set live', async () => {
  mockStrategiesApi(buildStrategy());
  renderScreen(StrategiesScreen);
  await pressButton('Actions for Dip buyer');

  setOnline(false);

  expect(screen.getByRole('button', { name: /^Delete/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: /^Go live/ })).toBeDisabled();
});

test('discarding an unsynced edit shows the stored version again', async () => {
  const content = pickContent(buildStrategy({ name: 'Mine' }));
  await storeDraft({ id: STRATEGY_ID, baseVersion: 1, content });
  mockStrategiesApi(buildStrategy());
  renderScreen(StrategiesScreen);

  await pressButton('Actions for Mine');
  await pressButton('Discard unsynced changes');
  await pressButton('Discard changes');

  expect(await screen.findByText('Dip buyer')).toBeOnTheScreen();
});
