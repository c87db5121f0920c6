import { View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { useTheme, type ColorName } from '@/theme';

interface SparklineProps {
  values: readonly number[];
  color: ColorName;
  width?: number;
  height?: number;
}

const STROKE_WIDTH = 1.5;

function buildPoints(values: readonly number[], width: number, height: number): string {
  const min = Math.min(...values);
  const range = Math.max(...values) - min;
  const step = (width - 2 * STROKE_WIDTH) / (values.length - 1);
  return values
    .map((value, index) => {
      const level = range === 0 ? 0.5 : (value - min) / range;
      const x = STROKE_WIDTH + index * step;
      const y = STROKE_WIDTH + (1 - level) * (height - 2 * STROKE_WIDTH);
      return `${x.toFixed(1)},${y.toFixed(1)}`;
    })
    .join(' ');
}

export function Sparkline({ values, color, width = 64, height = 24 }: SparklineProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width, height }}>
      {values.length > 1 && (
        <Svg width={width} height={height}>
          <Polyline
            points={buildPoints(values, width, height)}
            fill="none"
            stroke={colors[color]}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}
