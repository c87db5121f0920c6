import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '@/theme';

export function Logo({ size = 24 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Rect x={6.1} y={5} width={1.8} height={17} rx={0.9} fill={colors.textPrimary} />
        <Rect x={3.75} y={9.5} width={6.5} height={8.5} rx={1.6} fill={colors.textPrimary} />
        <Rect x={16.1} y={2} width={1.8} height={16} rx={0.9} fill={colors.selection} />
        <Rect x={13.75} y={5.5} width={6.5} height={8.5} rx={1.6} fill={colors.selection} />
      </Svg>
    </View>
  );
}
