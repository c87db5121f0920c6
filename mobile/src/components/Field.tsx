import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '@/theme';

import { Text } from './Text';

export interface FieldProps {
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
}

/** Puts a label above a control, and its error or hint below it. */
export function Field({
  label,
  isLabelHidden,
  error,
  hint,
  children,
}: PropsWithChildren<FieldProps>) {
  const styles = useFieldStyles();
  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="negative">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textTertiary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export const useFieldStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 46,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.control,
  },
  focused: { borderColor: colors.selection },
  invalid: { borderColor: colors.negative },
}));
