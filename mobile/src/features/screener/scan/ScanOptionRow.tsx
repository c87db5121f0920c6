import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import {
  describeOption,
  Icon,
  IconBadge,
  Text,
  Touchable,
  type IconComponent,
  type Option,
} from '@/components';
import { spacing } from '@/theme';

export interface ScanOption extends Option<string> {
  icon: IconComponent;
  description: string;
}

interface ScanOptionRowProps {
  option: ScanOption;
  isSelected: boolean;
  onPress: () => void;
}

export function ScanOptionRow({ option, isSelected, onPress }: ScanOptionRowProps) {
  const color = isSelected ? 'selection' : undefined;
  const actionIcon = option.isLocked ? Lock : ChevronRight;
  return (
    <Touchable
      role="radio"
      aria-label={describeOption(option)}
      accessibilityHint={option.description}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <IconBadge icon={option.icon} color={color} />
      <View style={styles.text}>
        <Text variant="bodyStrong" color={color}>
          {option.label}
        </Text>
        <Text variant="caption" color="textTertiary" numberOfLines={2}>
          {option.description}
        </Text>
      </View>
      <Icon icon={isSelected ? Check : actionIcon} size={16} color={color ?? 'textTertiary'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  text: { flex: 1, gap: 2 },
});
