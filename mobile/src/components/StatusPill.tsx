import { View } from 'react-native';

import { createThemedStyles, radii, spacing, toneColors, useTheme, type Tone } from '@/theme';

import { Text } from './Text';

export function StatusDot({ tone }: { tone: Tone }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return <View style={[styles.dot, { backgroundColor: colors[toneColors[tone].foreground] }]} />;
}

export function StatusPill({ label, tone }: { label: string; tone?: Tone }) {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      {tone && <StatusDot tone={tone} />}
      <Text variant="dataTiny" color="textSecondary" numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.control,
  },
  dot: { width: 6, height: 6, borderRadius: radii.full },
}));
