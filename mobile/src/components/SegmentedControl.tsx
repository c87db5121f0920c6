import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import {
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '@/theme';

import { playHaptic } from './haptics';
import { Icon } from './Icon';
import { describeOption, type Option, type OptionValue } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends OptionValue> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Called in place of `onChange` for an option with `isLocked`. */
  onLockedPress?: (value: Value) => void;
  /** Sizes the control to its content instead of the available width. */
  compact?: boolean;
}

export function SegmentedControl<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  onLockedPress,
  compact = false,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();

  function selectOption(option: Option<Value>): void {
    playHaptic('selection');
    if (option.isLocked) onLockedPress?.(option.value);
    else onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimary' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={describeOption(option)}
            aria-checked={isSelected}
            onPress={() => selectOption(option)}
            style={[styles.target, !compact && styles.equalWidth]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.isLocked && <Icon icon={Lock} size={12} color={color} />}
              <Text
                variant="bodyStrong"
                color={color}
                align="center"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.control,
  },
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingVertical: spacing.xs },
  equalWidth: { flex: 1 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
  },
  selected: { backgroundColor: colors.textPrimary },
}));
