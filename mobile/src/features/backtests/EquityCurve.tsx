import { useMemo, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import type { EquityPoint } from '@/api/generated/types.gen';
import { useTheme, type ColorName } from '@/theme';

import { buildLinePath, createEquityScale, findNearestPoint } from './equityScale';

interface EquityCurveProps {
  label: string;
  /** At least two, in ascending order of time. */
  points: EquityPoint[];
  color: ColorName;
  touchedPoint: EquityPoint | null;
  /** Called with the point under the finger, and with null when the touch ends. */
  onTouch: (point: EquityPoint | null) => void;
}

export const HOLD_DASH_PATTERN = '3 3';
const HEIGHT = 132;

export function EquityCurve({ label, points, color, touchedPoint, onTouch }: EquityCurveProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const { scale, strategyPath, holdPath } = useMemo(() => {
    const scale = createEquityScale(points, width, HEIGHT);
    return {
      scale,
      strategyPath: buildLinePath(points, 'strategyPct', scale),
      holdPath: buildLinePath(points, 'holdPct', scale),
    };
  }, [points, width]);
  const zeroY = scale.getY(0);
  const touchedX = touchedPoint ? scale.getX(touchedPoint.time) : 0;

  function trackTouch({ nativeEvent }: GestureResponderEvent) {
    onTouch(findNearestPoint(points, nativeEvent.locationX, scale));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={styles.curve}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={trackTouch}
      onResponderMove={trackTouch}
      onResponderRelease={() => onTouch(null)}
      onResponderTerminate={() => onTouch(null)}
    >
      <View style={styles.drawing}>
        <Svg width={width} height={HEIGHT}>
          <Line x1={0} x2={width} y1={zeroY} y2={zeroY} stroke={colors.outline} />
          <Path d={`${strategyPath}V${zeroY}Z`} fill={colors[color]} fillOpacity={0.12} />
          <Path
            d={holdPath}
            fill="none"
            stroke={colors.textTertiary}
            strokeDasharray={HOLD_DASH_PATTERN}
          />
          <Path
            d={strategyPath}
            fill="none"
            stroke={colors[color]}
            strokeWidth={1.75}
            strokeLinejoin="round"
          />
          {touchedPoint && (
            <>
              <Line x1={touchedX} x2={touchedX} y1={0} y2={HEIGHT} stroke={colors.outline} />
              <Circle
                cx={touchedX}
                cy={scale.getY(touchedPoint.holdPct)}
                r={3}
                fill={colors.textTertiary}
              />
              <Circle
                cx={touchedX}
                cy={scale.getY(touchedPoint.strategyPct)}
                r={4.5}
                fill={colors[color]}
              />
            </>
          )}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  curve: { height: HEIGHT },
  // `locationX` is relative to the touched view, which must therefore be the container.
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
