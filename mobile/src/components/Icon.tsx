import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useTheme, type ColorName } from '@/theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  filled?: boolean;
}

/** Icons are decorative: the control or text beside one carries the label. */
export function Icon({ icon: Glyph, size = 20, color = 'textSecondary', filled }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={filled ? colors[color] : 'none'}
        strokeWidth={1.8}
      />
    </View>
  );
}
