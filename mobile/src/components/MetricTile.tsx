import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, useIsNarrowWindow, type ColorName } from '@/theme';

import { Card } from './Card';
import { ExplanationButton } from './ExplanationButton';
import { Row } from './Row';
import { Text } from './Text';

interface MetricTileProps extends PropsWithChildren {
  label: string;
  value: string;
  color?: ColorName;
  explanation?: ReactNode;
}

// Below this window width, three tiles in a row have no room for capitals and large digits.
const NARROW_WINDOW_WIDTH = 385;

export function MetricTile({ label, value, color, explanation, children }: MetricTileProps) {
  const isNarrow = useIsNarrowWindow(NARROW_WINDOW_WIDTH);
  return (
    <Card aria-label={label} style={[styles.tile, isNarrow && styles.narrowTile]}>
      <Row gap="xs" justify="space-between">
        <Text variant="label" style={isNarrow ? styles.narrowLabel : styles.label}>
          {label}
        </Text>
        {explanation && <ExplanationButton title={label}>{explanation}</ExplanationButton>}
      </Row>
      <Text variant={isNarrow ? 'data' : 'dataStrong'} color={color}>
        {value}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: 0,
    gap: spacing.xs,
    padding: 10,
    borderRadius: radii.md,
  },
  narrowTile: { paddingHorizontal: 6 },
  label: { letterSpacing: 0.2 },
  narrowLabel: { letterSpacing: 0, textTransform: 'none' },
});
