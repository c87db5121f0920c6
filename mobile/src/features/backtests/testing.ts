import type { BacktestTrade } from '@/api/generated/types.gen';
import { mockMarketApi } from '@/features/market/testing';
import { buildStrategy, mockStrategiesApi, STRATEGY_ID } from '@/features/strategies/testing';
import { apiMock } from '@/testing';

import type { BacktestRun } from './queries';

export const RUN_ID = '5c1d7e0a-3b8f-4a26-9d41-7e6f5a4b3c2d';
export const OTHER_RUN_ID = '9e2f6a1b-4c7d-4e38-8b52-0a1b2c3d4e5f';
export const HOUR_MS = 3_600_000;
// At noon UTC, so that the dates are the same in nearly every time zone.
export const START_TIME = Date.UTC(2026, 9, 10, 12);
export const END_TIME = Date.UTC(2027, 0, 10, 12);

export function buildTrade(overrides: Partial<BacktestTrade> = {}): BacktestTrade {
  return {
    entryTime: END_TIME - 48 * HOUR_MS,
    entryPrice: '3112.4',
    exitTime: END_TIME - 36 * HOUR_MS,
    exitPrice: '3236.896',
    pct: 3.792,
    reason: 'tp',
    ...overrides,
  };
}

export function buildRun(overrides: Partial<BacktestRun> = {}): BacktestRun {
  const { name, symbol, timeframe, direction, entryGroups, filters, exits } = buildStrategy();
  return {
    id: RUN_ID,
    strategyId: STRATEGY_ID,
    sourceRunId: null,
    strategyName: name,
    symbol,
    rules: { direction, entryGroups, filters, exits },
    timeframe,
    months: 3,
    isOutdated: false,
    coinSpecificConditions: [],
    status: 'done',
    progress: 1,
    error: null,
    createdAt: '2027-01-10T12:00:05Z',
    trades: 24,
    winRate: 45.83,
    ciLow: 27.89,
    ciHigh: 64.93,
    avgPct: 0.52,
    totalPct: 12.4,
    maxDrawdownPct: 7.8,
    period: { startTime: START_TIME, endTime: END_TIME, isPartial: false },
    holdPct: 3.9,
    equityCurve: [
      { time: START_TIME, strategyPct: 0, holdPct: 0 },
      { time: (START_TIME + END_TIME) / 2, strategyPct: -5.5, holdPct: 8.1 },
      { time: END_TIME, strategyPct: 12.4, holdPct: 3.9 },
    ],
    tradesList: [buildTrade()],
    openTrade: null,
    entryFrequencies: null,
    significanceStatus: 'done',
    significance: { pValue: 0.18, isSignificant: false },
    ...overrides,
  };
}

/** Answers GET /backtests/{id} with `run`, and the requests for its strategy and the market. */
export function mockRunApi(run: BacktestRun): void {
  mockMarketApi();
  mockStrategiesApi(buildStrategy());
  apiMock.onGet(`/backtests/${run.id}`).reply(200, run);
}
