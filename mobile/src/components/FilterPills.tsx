import { View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, createThemedStyles, fonts, MIN_TOUCH_SIZE, radii } from '@/theme';

import { playHaptic } from './haptics';
import { Icon, type IconComponent } from './Icon';
import type { Option, OptionValue } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FilterPillProps {
  label: string;
  /** Shown in place of `label`, which stays the accessible name. */
  shortLabel?: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconComponent;
  role?: 'checkbox' | 'radio';
}

export function FilterPill({
  label,
  shortLabel,
  isSelected,
  onPress,
  icon,
  role = 'checkbox',
}: FilterPillProps) {
  const styles = useStyles();
  const color = isSelected ? 'selection' : 'textSecondary';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={14} color={color} />}
        <Text
          variant="caption"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.label}
        >
          {shortLabel ?? label}
        </Text>
      </View>
    </Touchable>
  );
}

interface FilterPillsProps<Value extends OptionValue> {
  label: string;
  options: readonly (Option<Value> & Pick<FilterPillProps, 'shortLabel'>)[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function FilterPills<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: FilterPillsProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <FilterPill
          key={option.value}
          role="radio"
          label={option.label}
          shortLabel={option.shortLabel}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: 6 },
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 34,
    paddingHorizontal: 10,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.control,
  },
  selected: { borderColor: colors.selection, backgroundColor: colors.selectionBackground },
  label: { fontFamily: fonts.semibold },
}));
