import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ComparisonResponse, ComparisonRow } from '@/api/generated/types.gen';
import type { BacktestRun } from '@/features/backtests/queries';
import {
  buildRun,
  END_TIME,
  mockRunApi,
  OTHER_RUN_ID,
  RUN_ID,
  START_TIME,
} from '@/features/backtests/testing';
import { buildCondition } from '@/features/strategies/testing';
import { apiMock, buildErrorBody, pressButton, renderScreen } from '@/testing';

import { ComparisonScreen } from './ComparisonScreen';
import { sortComparisonRows } from './sorting';

const PATH = `/backtests/${RUN_ID}/comparison`;

function buildRow(overrides: Partial<ComparisonRow>): ComparisonRow {
  const {
    symbol,
    trades,
    winRate,
    ciLow,
    ciHigh,
    avgPct,
    totalPct,
    maxDrawdownPct,
    holdPct,
    period,
  } = buildRun();
  const metrics = { trades, winRate, ciLow, ciHigh, avgPct, totalPct, maxDrawdownPct };
  return { symbol, holdPct, period, ...metrics, ...overrides };
}

const ROWS = [
  buildRow({ symbol: 'SOLUSDT', totalPct: 30, holdPct: 80, trades: 10 }),
  buildRow({ symbol: 'ETHUSDT' }),
  buildRow({
    symbol: 'ENAUSDT',
    totalPct: -6,
    holdPct: -10,
    trades: 40,
    period: { startTime: (START_TIME + END_TIME) / 2, endTime: END_TIME, isPartial: true },
  }),
];

function buildComparison(overrides: Partial<ComparisonResponse> = {}): ComparisonResponse {
  const summary = {
    coinCount: 3,
    tradedCount: 3,
    profitableCount: 2,
    beatHoldCount: 1,
    medianPct: 12.4,
    ownRank: 2,
  };
  return {
    id: OTHER_RUN_ID,
    runId: RUN_ID,
    status: 'done',
    progress: 1,
    error: null,
    result: { summary, rows: ROWS, skippedSymbols: ['ADAUSDT'] },
    ...overrides,
  };
}

function renderComparison(overrides: Partial<BacktestRun> = {}) {
  mockRunApi(buildRun(overrides));
  return renderScreen(ComparisonScreen, { params: { runId: RUN_ID } });
}

beforeEach(() => {
  apiMock.onPost(PATH).reply(201, buildComparison());
});

it('shows the summary, the histogram and the caveats', async () => {
  renderComparison();

  expect(await screen.findByLabelText('Profitable coins')).toHaveTextContent(/2 of 3 coins/);
  expect(screen.getByLabelText('Beat hold')).toHaveTextContent(/1\/3/);
  expect(screen.getByLabelText('Median')).toHaveTextContent(/\+12\.4%/);
  expect(screen.getByLabelText('ETH rank')).toHaveTextContent(/2\/3/);
  expect(screen.getByLabelText(/^Histogram of returns: 1 coin up to -5%/)).toBeVisible();
  expect(screen.getByText(/^Coins move together.*survivors/)).toBeVisible();
});

it('states short histories and untested coins', async () => {
  renderComparison();

  expect(await screen.findByText('Only 25 Nov 2026 – 10 Jan 2027')).toBeOnTheScreen();
  expect(screen.getByText(/^Not tested.*: ADA\.$/)).toBeOnTheScreen();
});

it('submits once and polls until the result is ready', async () => {
  apiMock
    .onPost(PATH)
    .reply(201, buildComparison({ status: 'running', progress: 0.37, result: null }));
  apiMock.onGet(PATH).reply(200, buildComparison());

  renderComparison();

  expect(await screen.findByText('Profitable on')).toBeVisible();
  expect(apiMock.history.post).toHaveLength(1);
});

it.each([
  ['failed', 201, buildComparison({ status: 'failed', error: 'The reason.', result: null })],
  ['refused', 409, buildErrorBody({ code: 'comparison_in_progress', message: 'The reason.' })],
])('shows why it was %s, and submits it again', async (_, status, body) => {
  apiMock.onPost(PATH).reply(status, body);
  renderComparison();
  await screen.findByText('The reason.');
  apiMock.onPost(PATH).reply(201, buildComparison());

  await pressButton('Try again');

  expect(await screen.findByText('Profitable on')).toBeVisible();
});

it('explains a fixed price instead of submitting', async () => {
  const condition = buildCondition({ indicator: 'close', operand: { value: 3000 } });

  renderComparison({ coinSpecificConditions: [condition] });

  expect(await screen.findByText('These rules only fit ETH')).toBeVisible();
  expect(screen.getByText('Close crosses above 3000')).toBeVisible();
  expect(apiMock.history.post).toEqual([]);
});

it("opens a row as that coin's backtest", async () => {
  const coinRun = buildRun({ id: OTHER_RUN_ID, sourceRunId: RUN_ID, symbol: 'SOLUSDT' });
  apiMock.onPost(`${PATH}/coins/SOLUSDT`).reply(201, coinRun);
  const { getCurrentRoute } = renderComparison();

  fireEvent.press(await screen.findByText('SOL'));

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: 'BacktestResult', params: { runId: OTHER_RUN_ID } }),
  );
});

it("copies the tested rules to a row's coin", async () => {
  const { getCurrentRoute } = renderComparison();

  await pressButton('Copy strategy to SOL');

  const template = { ...buildRun().rules, name: 'Dip buyer', symbol: 'SOLUSDT' };
  expect(getCurrentRoute()).toEqual({ name: 'StrategyEditor', params: { template } });
});

it.each([
  ['return', false, 'SOL ETH ENA'],
  ['return', true, 'ENA ETH SOL'],
  ['excessReturn', false, 'ETH ENA SOL'],
  ['trades', false, 'ENA ETH SOL'],
  ['symbol', false, 'ENA ETH SOL'],
] as const)('sorts by %s (reversed: %s) as %s', (key, isReversed, expected) => {
  const rows = sortComparisonRows(ROWS, key, isReversed);

  expect(rows.map(({ symbol }) => symbol.slice(0, 3)).join(' ')).toBe(expected);
});
