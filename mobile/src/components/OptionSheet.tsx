import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '@/theme';

import { playHaptic } from './haptics';
import { Icon } from './Icon';
import { describeOption, type Option, type OptionValue } from './option';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SheetOption<Value extends OptionValue> extends Option<Value> {
  description?: string;
  detail?: string;
}

interface OptionSheetProps<Value extends OptionValue> extends Pick<
  SheetProps,
  'isOpen' | 'onClose' | 'title'
> {
  options: readonly SheetOption<Value>[];
  value?: Value | null;
  /** Also called for a locked option, so that the caller can open the Paywall. */
  onSelect: (value: Value) => void;
}

export function OptionSheet<Value extends OptionValue>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option) => (
          <OptionRow
            key={option.value}
            option={option}
            isSelected={option.value === value}
            onPress={() => {
              playHaptic('selection');
              sheetProps.onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

interface OptionRowProps {
  option: SheetOption<OptionValue>;
  isSelected: boolean;
  onPress: () => void;
}

function OptionRow({ option, isSelected, onPress }: OptionRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={describeOption(option)}
      accessibilityHint={option.description}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <View style={styles.text}>
        <Text variant="bodyLarge">{option.label}</Text>
        {option.description ? (
          <Text variant="caption" color="textSecondary">
            {option.description}
          </Text>
        ) : null}
      </View>
      {option.detail ? (
        <Text variant="dataSmall" color="textSecondary">
          {option.detail}
        </Text>
      ) : null}
      {option.isLocked && <Icon icon={Lock} size={16} />}
      {isSelected && <Icon icon={Check} size={18} color="selection" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.md,
  },
  selected: { backgroundColor: colors.selectionBackground },
  text: { flex: 1, gap: 2 },
}));
