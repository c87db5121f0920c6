import type {
  BacktestRunResponse,
  StrategyCreation,
} from '../../mobile/src/api/generated/types.gen';
import { waitForJob } from './jobs';
import { buildCondition, createStrategy } from './strategies';
import type { TestUser } from './users';

/** Rules that enter whenever they are flat and exit after `maxBars`, whatever the prices do. */
export function buildPeriodicRules(maxBars: number): Partial<StrategyCreation> {
  const alwaysTrue = buildCondition({
    indicator: 'close',
    comparator: 'gt',
    operand: { value: 0 },
  });
  return { entryGroups: [{ conditions: [alwaysTrue] }], exits: { conditions: [], maxBars } };
}

/** Returns the strategy's finished backtest over the plan's longest period. */
export async function runBacktest(
  user: TestUser,
  strategyId: string,
): Promise<BacktestRunResponse> {
  const { id } = await user.api.post<BacktestRunResponse>('/backtests', { strategyId });
  return waitForJob(user, `/backtests/${id}`);
}

/** Creates a strategy and returns its finished backtest. */
export async function createBacktest(
  user: TestUser,
  overrides: Partial<StrategyCreation> = {},
): Promise<BacktestRunResponse> {
  return runBacktest(user, (await createStrategy(user, overrides)).id);
}
