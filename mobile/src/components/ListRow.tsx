import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { DISABLED_OPACITY, Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  value?: ReactNode;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  isLoading?: boolean;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  value,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} size={16} color="textTertiary" />,
  isLoading = false,
  disabled = false,
}: ListRowProps) {
  const { colors } = useTheme();
  const content = (
    <>
      {icon && <Icon icon={icon} />}
      <View style={styles.text}>
        <Text variant="bodyLarge">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textTertiary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {typeof value === 'string' ? <Text color="textTertiary">{value}</Text> : value}
      {isLoading ? <ActivityIndicator aria-hidden color={colors.textSecondary} /> : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.row, disabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 2 },
  disabled: { opacity: DISABLED_OPACITY },
});
