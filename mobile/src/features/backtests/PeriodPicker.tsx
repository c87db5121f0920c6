import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { DISABLED_OPACITY, Icon, OptionSheet, Text, Touchable } from '@/components';
import { formatCount } from '@/formatting';
import { useAccount } from '@/session';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '@/theme';

interface PeriodPickerProps {
  months: number;
  onChange: (months: number) => void;
  isLoading: boolean;
  disabled: boolean;
}

const MONTH_CHOICES = [1, 3, 6, 12, 24];

export function PeriodPicker({ months, onChange, isLoading, disabled }: PeriodPickerProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  // Until the account has loaded, the server's refusal opens the Paywall instead.
  const maxMonths = useAccount().data?.limits.backtestMonths ?? Infinity;
  const label = formatCount(months, 'month');

  function selectMonths(choice: number) {
    if (choice > maxMonths) navigation.navigate('Paywall', { reason: 'backtestMonths' });
    else onChange(choice);
  }

  return (
    <>
      <Touchable
        aria-label={`Period: ${label}`}
        disabled={disabled || isLoading}
        onPress={() => setIsOpen(true)}
        style={[styles.target, disabled && styles.disabled]}
      >
        <View style={styles.pill}>
          <Text variant="dataSmall">{label}</Text>
          {isLoading ? (
            <ActivityIndicator aria-hidden size={14} color={colors.textSecondary} />
          ) : (
            <Icon icon={ChevronDown} size={14} />
          )}
        </View>
      </Touchable>
      <OptionSheet
        title="Backtest period"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        value={months}
        onSelect={selectMonths}
        options={MONTH_CHOICES.map((choice) => ({
          value: choice,
          label: formatCount(choice, 'month'),
          isLocked: choice > maxMonths,
        }))}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.control,
  },
}));
