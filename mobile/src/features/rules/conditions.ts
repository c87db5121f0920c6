import type {
  Comparator,
  Condition,
  ConditionGroup,
  Indicator,
  StrategyResponse,
  Timeframe,
} from '@/api/generated/types.gen';
import { TIMEFRAMES } from '@/features/market/timeframes';
import { formatCount } from '@/formatting';

import { INDICATORS } from './indicators';

export type Rules = Pick<StrategyResponse, 'direction' | 'entryGroups' | 'filters' | 'exits'>;

export const COMPARATOR_NAMES: Record<Comparator, string> = {
  gt: 'is above',
  lt: 'is below',
  crossesAbove: 'crosses above',
  crossesBelow: 'crosses below',
};

export function createCondition(
  timeframe: Timeframe,
  indicator: Indicator,
  comparator: Comparator,
  target: Indicator | number,
): Condition {
  const operand = typeof target === 'number' ? { value: target } : { indicator: target };
  return { indicator, timeframe, comparator, operand };
}

/** Formats a number as it was typed. `String` would use an exponent below 0.000001. */
export function formatExactNumber(value: number): string {
  const [mantissa = '', exponent] = String(Math.abs(value)).split('e-');
  if (exponent === undefined) return String(value);
  const zeros = '0'.repeat(Number(exponent) - 1);
  return `${value < 0 ? '-' : ''}0.${zeros}${mantissa.replace('.', '')}`;
}

export function getOperandName({ operand }: Condition): string {
  return 'value' in operand ? formatExactNumber(operand.value) : INDICATORS[operand.indicator].name;
}

function getIndicatorPhrase(indicator: Indicator, qualifier = ''): string {
  const { name, phrase } = INDICATORS[indicator];
  return phrase ? `the ${qualifier}${phrase}` : qualifier + name;
}

function buildConditionClause(condition: Condition): string {
  const { indicator, timeframe, comparator, operand } = condition;
  const subject = getIndicatorPhrase(indicator, `${timeframe} `);
  const target =
    'value' in operand ? getOperandName(condition) : getIndicatorPhrase(operand.indicator);
  return `${subject} ${COMPARATOR_NAMES[comparator]} ${target}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns a label such as "1h Close is above EMA 200". */
export function describeCondition(condition: Condition): string {
  const { timeframe, indicator, comparator } = condition;
  const name = INDICATORS[indicator].name;
  return `${timeframe} ${name} ${COMPARATOR_NAMES[comparator]} ${getOperandName(condition)}`;
}

/** Returns a lowercase clause that can follow "when". */
export function buildGroupsClause(groups: ConditionGroup[]): string {
  return groups
    .map((group) => group.conditions.map(buildConditionClause).join(' and '))
    .join(', or ');
}

export function describeGroups(groups: ConditionGroup[]): string {
  return capitalizeText(buildGroupsClause(groups));
}

export function summarizeGroups(groups: ConditionGroup[]): string {
  return formatCount(groups.flatMap((group) => group.conditions).length, 'condition');
}

/** Returns the timeframes that `groups` use, shortest first. */
export function listTimeframes(groups: ConditionGroup[]): Timeframe[] {
  const conditions = groups.flatMap((group) => group.conditions);
  return TIMEFRAMES.filter((timeframe) =>
    conditions.some((condition) => condition.timeframe === timeframe),
  );
}

export function listRulesTimeframes(rules: Pick<Rules, 'entryGroups' | 'exits'>): Timeframe[] {
  return listTimeframes([...rules.entryGroups, ...rules.exits.conditions]);
}

/** Returns the timeframe of the strategy's bars: its shortest, or 1h while it has no condition. */
export function getRulesTimeframe(rules: Pick<Rules, 'entryGroups' | 'exits'>): Timeframe {
  return listRulesTimeframes(rules)[0] ?? '1h';
}
