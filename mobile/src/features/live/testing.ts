import type { BacktestTrade, LivePosition, LiveView } from '@/api/generated/types.gen';
import { buildCondition, STRATEGY_ID } from '@/features/strategies/testing';
import { apiMock } from '@/testing';

export const LIVE_TRADE: BacktestTrade = {
  entryTime: Date.UTC(2026, 0, 8, 14),
  entryPrice: '3112.4',
  exitTime: Date.UTC(2026, 0, 9, 3),
  exitPrice: '3236.9',
  pct: 3.79,
  reason: 'tp',
};

export const ONE_TRADE_RECORD = {
  tradeCount: 1,
  winRate: 100,
  avgPct: 3.79,
  totalPct: 3.79,
  trades: [LIVE_TRADE],
};

export function buildPosition(overrides: Partial<LivePosition> = {}): LivePosition {
  return {
    phase: 'open',
    entryTime: Date.UTC(2026, 0, 10, 6),
    entryPrice: '3200',
    lastPrice: '3250',
    pct: 1.36,
    stopLossPrice: '3136',
    trailingStopPrice: null,
    takeProfitPrice: '3328',
    barCount: 3,
    pendingExitReason: null,
    ...overrides,
  };
}

export function mockLiveView(overrides: Partial<LiveView> = {}): void {
  const check = { condition: buildCondition(), value: 24.2, operandValue: 30, holds: false };
  const view: LiveView = {
    strategyId: STRATEGY_ID,
    state: 'active',
    timeframe: '1h',
    lastCheckedTime: Date.UTC(2026, 0, 10, 9),
    nextCheckTime: Date.UTC(2026, 0, 10, 10),
    entryGroups: [{ holds: false, conditions: [check] }],
    exitGroups: [],
    filters: [],
    position: null,
    record: { tradeCount: 0, winRate: null, avgPct: null, totalPct: 0, trades: [] },
    ...overrides,
  };
  apiMock.onGet(`/strategies/${STRATEGY_ID}/live`).reply(200, view);
}
