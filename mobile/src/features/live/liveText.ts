import type {
  ConditionCheck,
  FilterCheck,
  LivePosition,
  LiveView,
  StrategyResponse,
} from '@/api/generated/types.gen';
import { EXIT_REASON_NAMES, formatIndicatorValue, INDICATORS } from '@/features/rules';
import { formatAsOf, formatCount, formatDateTime, formatPercent } from '@/formatting';

export function describeSchedule({ lastCheckedTime, nextCheckTime }: LiveView): string {
  const lastCheck = lastCheckedTime && `Checked ${formatAsOf(lastCheckedTime)}`;
  if (!nextCheckTime)
    return [lastCheck, 'Sends no alerts until it is live'].filter(Boolean).join(' · ');
  const nextCheck = formatAsOf(nextCheckTime);
  return lastCheck ? `${lastCheck} · next ${nextCheck}` : `First check at ${nextCheck}`;
}

/** Returns why a cross is not met although the value is beyond its operand, or ''. */
function explainPastCross({ condition, value, operandValue, holds }: ConditionCheck): string {
  if (holds || value === null || operandValue === null) return '';
  if (condition.comparator === 'crossesAbove' && value > operandValue) return ', already above';
  if (condition.comparator === 'crossesBelow' && value < operandValue) return ', already below';
  return '';
}

export function describeConditionValues(check: ConditionCheck): string {
  const { condition, value, operandValue } = check;
  const { indicator, operand } = condition;
  const readings = [{ indicator, value }];
  if ('indicator' in operand) readings.push({ indicator: operand.indicator, value: operandValue });
  const missing = readings.find((reading) => reading.value === null);
  if (missing) {
    return `No ${INDICATORS[missing.indicator].name} value: too few candles, or no trading`;
  }
  const values = readings.map((reading) => formatIndicatorValue(reading.indicator, reading.value));
  return `Now ${values.join(' vs ')}${explainPastCross(check)}`;
}

export function describeFilterValue(
  { kind, value, btcTrend }: FilterCheck,
  { direction }: StrategyResponse,
): string {
  if (kind === 'btcAgree' && btcTrend) return `Now ${btcTrend}`;
  if (value === null) return 'No reading yet';
  if (kind === 'sentiment') return `Now ${value} of 100`;
  return `Now ${formatPercent(value, 0)} ${direction === 'long' ? 'bullish' : 'bearish'}`;
}

export function describePosition(position: LivePosition): string {
  const { phase, entryTime, barCount, pendingExitReason } = position;
  if (phase === 'entryPending' || !entryTime) {
    return 'The entry signal fired. These prices are approximate until this candle closes and its open is known.';
  }
  if (pendingExitReason) {
    return `${EXIT_REASON_NAMES[pendingExitReason]}: the exit is recorded at this candle's open once it closes.`;
  }
  return `Since ${formatDateTime(entryTime)} · ${formatCount(barCount, 'bar')} · after fees`;
}
