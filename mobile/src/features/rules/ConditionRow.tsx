import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Condition } from '@/api/generated/types.gen';
import { Tag, Text, Touchable } from '@/components';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { COMPARATOR_NAMES, describeCondition, getOperandName } from './conditions';
import { INDICATORS } from './indicators';

interface ConditionRowProps {
  condition: Condition;
  /** A second line, such as the current values. */
  detail?: string;
  error?: string;
  trailing?: ReactNode;
  onPress?: () => void;
}

/** Keeps a name such as "EMA 200" on one line. */
function preventNumberWrap(name: string): string {
  return name.replace(/ (?=\d)/, '\u00a0');
}

export function ConditionRow({ condition, detail, error, trailing, onPress }: ConditionRowProps) {
  const styles = useStyles();
  const contentStyle = [styles.content, !!trailing && styles.beforeTrailing];
  const content = (
    <>
      <Tag label={condition.timeframe} tone={error ? 'negative' : 'selection'} />
      <View style={styles.text}>
        <Text color="textSecondary">
          <Text variant="bodyStrong">
            {preventNumberWrap(INDICATORS[condition.indicator].name)}
          </Text>
          {` ${COMPARATOR_NAMES[condition.comparator]} `}
          <Text variant="bodyStrong">{preventNumberWrap(getOperandName(condition))}</Text>
        </Text>
        {detail ? (
          <Text variant="dataSmall" color="textTertiary">
            {detail}
          </Text>
        ) : null}
        {error ? (
          <Text variant="caption" color="negative">
            {error}
          </Text>
        ) : null}
      </View>
    </>
  );
  return (
    <View style={[styles.row, !!error && styles.invalid]}>
      {onPress ? (
        <Touchable
          aria-label={`Edit ${describeCondition(condition)}`}
          accessibilityHint={error}
          onPress={() => onPress()}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.control,
  },
  invalid: { borderColor: colors.negative },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  beforeTrailing: { paddingRight: 0 },
  text: { flex: 1, gap: 2 },
  trailing: { minWidth: MIN_TOUCH_SIZE, alignItems: 'center' },
}));
