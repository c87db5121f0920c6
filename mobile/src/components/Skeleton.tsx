import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, spacing, useTheme } from '@/theme';

import { Row } from './Row';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function Skeleton({ height, width, radius = radii.sm }: SkeletonProps) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.divider }} />;
}

/** Pulses its skeletons together, and announces them as one loading indicator. */
export function SkeletonGroup({
  label = 'Loading',
  children,
}: PropsWithChildren<{ label?: string }>) {
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[styles.group, pulse]}>
      {children}
    </Animated.View>
  );
}

interface SkeletonListProps {
  rowCount: number;
  rowHeight?: number;
  label?: string;
}

export function SkeletonList({ rowCount, rowHeight = 48, label }: SkeletonListProps) {
  return (
    <SkeletonGroup label={label}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} style={{ height: rowHeight }}>
          <View style={styles.lines}>
            <Skeleton width="45%" height={14} />
            <Skeleton width="70%" height={10} />
          </View>
          <Skeleton width={64} height={14} />
        </Row>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
