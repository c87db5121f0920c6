import Check from 'lucide-react-native/icons/check';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Minus from 'lucide-react-native/icons/minus';
import { StyleSheet, View } from 'react-native';

import type { Plan, PlanDescription, PlanLimits } from '@/api/generated/types.gen';
import { Icon, ListCard, Text } from '@/components';
import { PLAN_NAMES } from '@/session';
import { COMPACT_MAX_FONT_SCALE, spacing } from '@/theme';

/** Null is unlimited. */
type FeatureValue = number | boolean | null;

const FEATURES: { name: string; getValue: (limits: PlanLimits) => FeatureValue }[] = [
  { name: 'Live strategies', getValue: (limits) => limits.liveStrategies },
  { name: 'Backtest months', getValue: (limits) => limits.backtestMonths },
  { name: 'Searches a month', getValue: (limits) => limits.finderSearches },
  { name: '30m timeframe', getValue: (limits) => limits.timeframes.includes('30m') },
  { name: 'Priority alerts', getValue: (limits) => limits.priorityAlerts },
  { name: 'Push and chat', getValue: () => true },
];

function describeValue(value: FeatureValue): string {
  if (value === null) return 'unlimited';
  if (typeof value === 'number') return String(value);
  return value ? 'included' : 'not included';
}

interface PlanTableProps {
  plans: PlanDescription[];
  highlightedPlan: Plan;
}

export function PlanTable({ plans, highlightedPlan }: PlanTableProps) {
  return (
    <ListCard>
      <View aria-hidden style={styles.row}>
        <View style={styles.name} />
        {plans.map(({ plan }) => (
          <View key={plan} style={[styles.cell, plan === 'platinum' && styles.wideCell]}>
            <Text
              variant="label"
              color={plan === highlightedPlan ? 'selection' : 'textTertiary'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {PLAN_NAMES[plan]}
            </Text>
          </View>
        ))}
      </View>
      {FEATURES.map(({ name, getValue }) => {
        const valueDescriptions = plans.map(
          ({ plan, limits }) => `${PLAN_NAMES[plan]} ${describeValue(getValue(limits))}`,
        );
        return (
          <View
            key={name}
            accessible
            role="img"
            aria-label={`${name}: ${valueDescriptions.join(', ')}`}
            style={styles.row}
          >
            <Text
              color="textSecondary"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              style={styles.name}
            >
              {name}
            </Text>
            {plans.map(({ plan, limits }) => (
              <View key={plan} style={[styles.cell, plan === 'platinum' && styles.wideCell]}>
                <FeatureCell value={getValue(limits)} isHighlighted={plan === highlightedPlan} />
              </View>
            ))}
          </View>
        );
      })}
    </ListCard>
  );
}

function FeatureCell({ value, isHighlighted }: { value: FeatureValue; isHighlighted: boolean }) {
  const color = isHighlighted ? 'textPrimary' : 'textTertiary';
  if (value === null) return <Icon icon={InfinityIcon} size={16} color={color} />;
  if (typeof value === 'boolean') {
    return <Icon icon={value ? Check : Minus} size={value ? 16 : 12} color={color} />;
  }
  return (
    <Text variant="data" color={color}>
      {value}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 42, paddingVertical: spacing.xs },
  name: { flex: 2.4 },
  cell: { flex: 1, alignItems: 'center' },
  wideCell: { minWidth: 68 },
});
