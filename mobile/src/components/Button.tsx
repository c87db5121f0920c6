import { ActivityIndicator, View } from 'react-native';

import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useTheme,
  type ColorName,
} from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { DISABLED_OPACITY, Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'link' | 'destructiveLink';

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconComponent;
  isLoading?: boolean;
  disabled?: boolean;
  /** Takes the free width of a row. */
  grow?: boolean;
  'aria-label'?: string;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'textPrimary',
  destructive: 'onPrimary',
  link: 'selection',
  destructiveLink: 'negative',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled = false,
  grow = false,
  'aria-label': accessibleLabel = label,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  const isLink = variant === 'link' || variant === 'destructiveLink';
  const isSmall = isLink || size === 'small';
  return (
    <Touchable
      aria-label={accessibleLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.target, grow && styles.grow, disabled && styles.disabled]}
    >
      <View style={isLink ? null : [styles[size], styles[variant], grow && styles.grown]}>
        <View style={[styles.content, isLoading && styles.hidden]}>
          {icon && <Icon icon={icon} size={isSmall ? 16 : 18} color={color} />}
          <Text variant={isSmall ? 'bodyStrong' : 'subheading'} color={color} align="center">
            {label}
          </Text>
        </View>
        {isLoading && (
          <ActivityIndicator aria-hidden color={colors[color]} style={styles.spinner} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  grow: { flexGrow: 1 },
  // The free width pads a grown button, so two long labels still share a row on a small phone.
  grown: { paddingHorizontal: spacing.xs },
  disabled: { opacity: DISABLED_OPACITY },
  regular: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: 12,
  },
  small: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radii.full,
  },
  primary: { backgroundColor: colors.textPrimary },
  secondary: { backgroundColor: colors.control, borderWidth: 1, borderColor: colors.outline },
  destructive: { backgroundColor: colors.negative },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  hidden: { opacity: 0 },
  spinner: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
}));
