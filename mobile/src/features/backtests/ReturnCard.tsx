import { useState } from 'react';
import Svg, { Line } from 'react-native-svg';

import type { EquityPoint } from '@/api/generated/types.gen';
import { Card, ExplanationButton, Row, Text } from '@/components';
import { getBaseAsset } from '@/features/market/symbols';
import { formatFullDateTime, formatSignedPercent } from '@/formatting';
import { getChangeColor, useTheme } from '@/theme';

import { EquityCurve, HOLD_DASH_PATTERN } from './EquityCurve';
import type { BacktestRun } from './queries';

export function ReturnCard({ run }: { run: BacktestRun }) {
  const { colors } = useTheme();
  const [touchedPoint, setTouchedPoint] = useState<EquityPoint | null>(null);
  const base = getBaseAsset(run.symbol);
  const strategyPct = touchedPoint?.strategyPct ?? run.totalPct;
  const holdPct = touchedPoint?.holdPct ?? run.holdPct;

  return (
    <Card aria-label="Total return">
      <Row justify="space-between">
        <Text variant="label">
          {touchedPoint ? formatFullDateTime(touchedPoint.time) : 'Total return'}
        </Text>
        <ExplanationButton title="Return and drawdown">
          {`Total return is what the strategy made or lost over the whole period, after fees, including a position that is still open. The dashed line is what buying ${base} at the start and holding it would have made. Touch the curve to read any day.\n\nDrawdown is the curve's deepest fall from a peak: the worst loss you would have had to sit through.`}
        </ExplanationButton>
      </Row>
      <Row wrap justify="space-between" align="flex-end">
        <Text variant="dataDisplay" color={getChangeColor(strategyPct)}>
          {formatSignedPercent(strategyPct, 1)}
        </Text>
        <Row>
          <Svg width={15} height={2}>
            <Line
              x1={0}
              x2={15}
              y1={1}
              y2={1}
              stroke={colors.textTertiary}
              strokeDasharray={HOLD_DASH_PATTERN}
            />
          </Svg>
          <Text variant="dataSmall" color="textTertiary">
            {`Hold ${base} ${formatSignedPercent(holdPct, 1)}`}
          </Text>
        </Row>
      </Row>
      <EquityCurve
        label={`Equity curve of the strategy, beside holding ${base}`}
        points={run.equityCurve}
        color={getChangeColor(run.totalPct)}
        touchedPoint={touchedPoint}
        onTouch={setTouchedPoint}
      />
    </Card>
  );
}
