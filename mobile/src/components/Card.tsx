import { Children, Fragment, type PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, spacing } from '@/theme';

import { Divider } from './Divider';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
}

export function Card({ onPress, style, ...props }: CardProps) {
  const styles = useStyles();
  if (onPress)
    return <Touchable onPress={() => onPress()} style={[styles.card, style]} {...props} />;
  const role = props['aria-label'] ? 'group' : undefined;
  return <View role={role} style={[styles.card, style]} {...props} />;
}

export function ListCard({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <Card style={styles.list}>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.sm,
    padding: 14,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.panel,
  },
  list: { gap: 0, paddingVertical: 0 },
}));
