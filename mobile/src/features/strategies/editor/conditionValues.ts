import { z } from 'zod';

import type { Condition, Indicator } from '@/api/generated/types.gen';
import { zCondition, zIndicator, zValueOperand } from '@/api/generated/zod.gen';
import { formatExactNumber, INDICATORS, listComparableIndicators } from '@/features/rules';
import { parseDecimal } from '@/formatting';

export const DEFAULT_CONDITION: Condition = {
  indicator: 'rsi',
  timeframe: '1h',
  comparator: 'crossesAbove',
  operand: { value: 30 },
};

const SUGGESTED_VALUES: Partial<Record<Indicator, string>> = {
  rsi: '30',
  macd: '0',
  macdSignal: '0',
  macdHist: '0',
  stochK: '20',
  stochD: '20',
  adx: '25',
  relativeVolume: '2',
};
const SUGGESTED_INDICATORS: Partial<Record<Indicator, Indicator>> = {
  close: 'ema50',
  ema20: 'ema50',
  ema50: 'ema200',
  rsi: 'stochK',
  stochK: 'stochD',
  stochD: 'stochK',
};
const THOUSANDS_GROUP = /^[1-9]\d{0,2},\d{3}$/;

function isValidValue(text: string): boolean {
  return zValueOperand.safeParse({ value: parseDecimal(text) }).success;
}

/** The condition sheet's state. It holds both kinds of operand, so that switching loses neither. */
export const zConditionValues = zCondition
  .omit({ operand: true })
  .extend({
    operandKind: z.enum(['value', 'indicator']),
    valueText: z.string(),
    operandIndicator: zIndicator,
  })
  .refine((values) => values.operandKind === 'indicator' || isValidValue(values.valueText), {
    path: ['valueText'],
    message: 'Enter one number, such as 30 or 2.5.',
  });
export type ConditionValues = z.infer<typeof zConditionValues>;
type OperandValues = Pick<ConditionValues, 'operandKind' | 'valueText' | 'operandIndicator'>;

/** Returns what `indicator` is usually compared with. */
export function suggestOperand(indicator: Indicator): OperandValues {
  return {
    operandKind: INDICATORS[indicator].unit === 'price' ? 'indicator' : 'value',
    valueText: SUGGESTED_VALUES[indicator] ?? '',
    operandIndicator:
      SUGGESTED_INDICATORS[indicator] ?? listComparableIndicators(indicator)[0] ?? indicator,
  };
}

export function toConditionValues({ operand, ...condition }: Condition): ConditionValues {
  const operandValues: Partial<OperandValues> =
    'value' in operand
      ? { operandKind: 'value', valueText: formatExactNumber(operand.value) }
      : { operandKind: 'indicator', operandIndicator: operand.indicator };
  return { ...condition, ...suggestOperand(condition.indicator), ...operandValues };
}

export function toCondition(values: ConditionValues): Condition {
  const { indicator, timeframe, comparator, operandKind, valueText, operandIndicator } = values;
  const operand =
    operandKind === 'value'
      ? { value: Number(parseDecimal(valueText)) }
      : { indicator: operandIndicator };
  return { indicator, timeframe, comparator, operand };
}

export function toggleSign(text: string): string {
  return text.startsWith('-') ? text.slice(1) : `-${text}`;
}

/** Returns a note on a valid value that is probably not what the user meant. */
export function getValueWarning(indicator: Indicator, text: string): string | undefined {
  const value = parseDecimal(text) ?? NaN;
  if (THOUSANDS_GROUP.test(text.trim())) {
    return `This reads as ${value}. Leave out thousands separators.`;
  }
  const { name, unit } = INDICATORS[indicator];
  if (unit === 'oscillator' && (value < 0 || value > 100)) {
    return `${name} stays between 0 and 100, so it never reaches ${value}.`;
  }
  return undefined;
}
