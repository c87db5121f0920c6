import { View } from 'react-native';

import { createThemedStyles, radii, type ColorName } from '@/theme';

import { Icon, type IconComponent } from './Icon';

interface IconBadgeProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

export function IconBadge({ icon, size = 36, color }: IconBadgeProps) {
  const styles = useStyles();
  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <Icon icon={icon} size={Math.round(size * 0.48)} color={color} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.control,
  },
}));
