import { expect, type Page } from '@playwright/test';

import type {
  Condition,
  StrategyCreation,
  StrategyResponse,
} from '../../mobile/src/api/generated/types.gen';
import type { TestUser } from './users';

export function buildCondition(overrides: Partial<Condition> = {}): Condition {
  return {
    indicator: 'rsi',
    timeframe: '1h',
    comparator: 'crossesAbove',
    operand: { value: 40 },
    ...overrides,
  };
}

export function createStrategy(
  user: TestUser,
  overrides: Partial<StrategyCreation> = {},
): Promise<StrategyResponse> {
  const body: StrategyCreation = {
    name: 'Dip buyer',
    symbol: 'ETHUSDT',
    direction: 'long',
    entryGroups: [{ conditions: [buildCondition()] }],
    filters: { btcAgree: false, sentiment: 'any', breadth: false },
    exits: { conditions: [], takeProfitPct: 4, stopLossPct: 2 },
    ...overrides,
  };
  return user.api.post('/strategies', body);
}

export async function createLiveStrategy(
  user: TestUser,
  overrides: Partial<StrategyCreation> = {},
): Promise<StrategyResponse> {
  const { id } = await createStrategy(user, overrides);
  return user.api.post(`/strategies/${id}/live`);
}

export function listStrategies(user: TestUser): Promise<StrategyResponse[]> {
  return user.api.get('/strategies');
}

interface ConditionChoices {
  indicator: string;
  timeframe?: string;
  comparison: string;
  value?: string;
  secondIndicator?: string;
}

/** Fills in and confirms the editor's open condition sheet. `choices` holds visible labels. */
export async function fillConditionSheet(page: Page, choices: ConditionChoices): Promise<void> {
  const { indicator, timeframe = '1h', comparison, value, secondIndicator } = choices;
  const selectRadio = (name: string) => page.getByRole('radio', { name, exact: true }).click();
  await page.getByRole('button', { name: /^Indicator:/ }).click();
  await selectRadio(indicator);
  await selectRadio(timeframe);
  await selectRadio(comparison);
  if (secondIndicator) {
    await selectRadio('Indicator');
    await page.getByRole('button', { name: /^Second indicator:/ }).click();
    await selectRadio(secondIndicator);
  } else if (value) {
    await selectRadio('Value');
    await page.getByRole('textbox', { name: 'Value' }).fill(value);
  }
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('dialog', { name: 'Condition' })).toBeHidden();
}
