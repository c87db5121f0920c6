import { View } from 'react-native';

import { createThemedStyles, radii, useTheme, type ColorName } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  color?: ColorName;
}

export function ProgressBar({ fraction, label, color = 'selection' }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, borderRadius: radii.full, backgroundColor: colors.divider },
  fill: { height: '100%', borderRadius: radii.full },
}));
