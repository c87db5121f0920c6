import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Condition, LastBacktest, StrategyResponse } from '@/api/generated/types.gen';
import { NO_FILTERS } from '@/features/rules';
import { getUserStorageKey } from '@/session';
import { apiMock, USER_ID } from '@/testing';

import type { Draft } from './drafts/drafts';

export const STRATEGY_ID = '0b9f3c52-6f0e-4d57-8a3b-1c2d3e4f5a6b';

export function buildCondition(overrides: Partial<Condition> = {}): Condition {
  return {
    indicator: 'rsi',
    timeframe: '1h',
    comparator: 'crossesAbove',
    operand: { value: 30 },
    ...overrides,
  };
}

export function buildLastBacktest(overrides: Partial<LastBacktest> = {}): LastBacktest {
  return {
    runId: '5c1d7e0a-3b8f-4a26-9d41-7e6f5a4b3c2d',
    months: 3,
    totalPct: 12.4,
    sparkline: [0, 5, 12.4],
    finishedAt: new Date().toISOString(),
    isOutdated: false,
    ...overrides,
  };
}

export function buildStrategy(overrides: Partial<StrategyResponse> = {}): StrategyResponse {
  return {
    id: STRATEGY_ID,
    userId: USER_ID,
    name: 'Dip buyer',
    symbol: 'ETHUSDT',
    direction: 'long',
    entryGroups: [{ conditions: [buildCondition()] }],
    filters: NO_FILTERS,
    exits: { conditions: [], takeProfitPct: 4, stopLossPct: 2, trailingPct: null, maxBars: null },
    timeframe: '1h',
    version: 1,
    status: 'draft',
    pauseReason: null,
    liveSince: null,
    inPosition: false,
    isExitPending: false,
    isAllowedOnPlan: true,
    lastBacktest: null,
    createdAt: '2026-01-01T00:00:00Z',
    updatedAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}

/** Answers the strategy routes with success, and returns the stored strategies by id. */
export function mockStrategiesApi(...initialStrategies: StrategyResponse[]) {
  const strategies = new Map(initialStrategies.map((strategy) => [strategy.id, strategy]));
  const getId = (url: string) => url.split('/')[2];

  function storeStrategy(id: string, changes: Partial<StrategyResponse>) {
    strategies.set(id, buildStrategy({ ...strategies.get(id), ...changes, id }));
    return [200, strategies.get(id)];
  }

  apiMock.onGet('/strategies').reply(() => [200, [...strategies.values()]]);
  apiMock.onPost('/strategies').reply(({ data }) => {
    const body = JSON.parse(data);
    return storeStrategy(body.id, strategies.has(body.id) ? {} : body);
  });
  apiMock.onPut(/^\/strategies\//).reply(({ url, data }) => {
    const body = JSON.parse(data);
    return storeStrategy(getId(url), { ...body, version: body.version + 1 });
  });
  apiMock.onPost(/\/live$/).reply(({ url }) => storeStrategy(getId(url), { status: 'live' }));
  apiMock
    .onPost(/\/pause$/)
    .reply(({ url }) => storeStrategy(getId(url), { status: 'paused', inPosition: false }));
  apiMock.onDelete(/^\/strategies\//).reply(({ url }) => {
    strategies.delete(getId(url));
    return [204];
  });
  return strategies;
}

export function storeDraft(draft: Draft, userId = USER_ID): Promise<void> {
  return AsyncStorage.setItem(
    getUserStorageKey(userId, `drafts.v1.${draft.id}`),
    JSON.stringify(draft),
  );
}

export async function countStoredDrafts(): Promise<number> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes('.drafts.')).length;
}
