import { expect } from '@playwright/test';

import type {
  BacktestRunResponse,
  StrategyCreation,
} from '../../mobile/src/api/generated/types.gen';
import { buildCondition, createStrategy } from './strategies';
import type { TestUser } from './users';

const JOB_TIMEOUT_MS = 90_000;

/** Rules that enter whenever they are flat and exit after `maxBars`, whatever the prices do. */
export function buildPeriodicRules(maxBars: number): Partial<StrategyCreation> {
  const alwaysTrue = buildCondition({
    indicator: 'close',
    comparator: 'gt',
    operand: { value: 0 },
  });
  return { entryGroups: [{ conditions: [alwaysTrue] }], exits: { conditions: [], maxBars } };
}

/** Creates a strategy and returns its finished backtest over the plan's longest period. */
export async function createBacktest(
  user: TestUser,
  overrides: Partial<StrategyCreation> = {},
): Promise<BacktestRunResponse> {
  const { id: strategyId } = await createStrategy(user, overrides);
  const { id } = await user.api.post<BacktestRunResponse>('/backtests', { strategyId });
  const fetchRun = () => user.api.get<BacktestRunResponse>(`/backtests/${id}`);
  await expect
    .poll(async () => (await fetchRun()).status, { timeout: JOB_TIMEOUT_MS })
    .toBe('done');
  return fetchRun();
}
