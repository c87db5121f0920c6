import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, useTheme } from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { Row } from './Row';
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
  isDestructive?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
}

// With less width for the title at the default text size, the value and control move below it.
const MIN_TITLE_WIDTH = 90;

export function ListRow({
  title,
  subtitle,
  icon,
  value,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} size={16} color="textTertiary" />,
  isDestructive = false,
  isLoading = false,
  disabled = false,
}: ListRowProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const color = isDestructive ? 'negative' : undefined;
  const content = (
    <>
      {icon && <Icon icon={icon} color={color} />}
      <View style={[styles.text, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
        <Text variant="bodyLarge" color={color}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textTertiary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <Row gap="md" style={styles.end}>
        {typeof value === 'string' ? <Text color="textTertiary">{value}</Text> : value}
        {isLoading ? <ActivityIndicator aria-hidden color={colors.textSecondary} /> : trailing}
      </Row>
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
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    minHeight: 52,
    paddingVertical: 10,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
  end: { flexShrink: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
