import { StyleSheet, View } from 'react-native';

import type { Comparator } from '@/api/generated/types.gen';
import { zComparator } from '@/api/generated/zod.gen';
import { Field, FilterPill } from '@/components';
import { COMPARATOR_NAMES } from '@/features/rules';
import { spacing } from '@/theme';

interface ComparatorFieldProps {
  value: Comparator;
  onChange: (comparator: Comparator) => void;
}

const LABEL = 'Comparison';

export function ComparatorField({ value, onChange }: ComparatorFieldProps) {
  return (
    <Field label={LABEL}>
      <View role="radiogroup" aria-label={LABEL} style={styles.grid}>
        {zComparator.options.map((comparator) => (
          <View key={comparator} style={styles.cell}>
            <FilterPill
              role="radio"
              label={COMPARATOR_NAMES[comparator]}
              isSelected={comparator === value}
              onPress={() => onChange(comparator)}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the pills' touch targets, which are taller than the pills.
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  cell: { flexGrow: 1, flexBasis: '45%' },
});
