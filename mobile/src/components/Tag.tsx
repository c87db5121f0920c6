import { StyleSheet, View } from 'react-native';

import { radii, spacing, toneColors, useTheme, type Tone } from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { StatusDot } from './StatusPill';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  hasDot?: boolean;
  /** Replaces `label` for screen readers, for a tag that holds a symbol. */
  'aria-label'?: string;
}

export function Tag({
  label,
  tone = 'neutral',
  icon,
  hasDot,
  'aria-label': accessibleLabel,
}: TagProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View
      {...(accessibleLabel && { accessible: true, role: 'img', 'aria-label': accessibleLabel })}
      style={[styles.tag, { backgroundColor: colors[background] }]}
    >
      {hasDot && <StatusDot tone={tone} />}
      {icon && <Icon icon={icon} size={12} color={foreground} />}
      <Text variant="dataTiny" color={foreground} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.sm,
  },
});
