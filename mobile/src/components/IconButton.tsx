import { View } from 'react-native';

import { createThemedStyles, MIN_TOUCH_SIZE, radii, type ColorName } from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { DISABLED_OPACITY, Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'plain';
  color?: ColorName;
  size?: number;
  /** Changes the look only: `label` must say what a press does in this state. */
  isSelected?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  color,
  size = 18,
  isSelected = false,
  disabled = false,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View
        style={[
          styles.circle,
          variant === 'filled' && styles.filled,
          isSelected && styles.selected,
        ]}
      >
        <Icon
          icon={icon}
          size={size}
          color={isSelected ? 'selection' : color}
          filled={isSelected}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: DISABLED_OPACITY },
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  filled: { backgroundColor: colors.control, borderWidth: 1, borderColor: colors.divider },
  selected: { backgroundColor: colors.selectionBackground, borderColor: colors.selection },
}));
