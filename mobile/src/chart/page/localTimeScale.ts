import {
  defaultHorzScaleBehavior,
  type Mutable,
  type TickMark,
  type TickMarkWeightValue,
  type TimeScalePoint,
  type UTCTimestamp,
} from 'lightweight-charts';

import { formatTick, getTickWeight } from './timeLabels';

const MS_PER_SECOND = 1000;

export function convertToChartTime(time: number): UTCTimestamp {
  return (time / MS_PER_SECOND) as UTCTimestamp;
}

export function convertFromChartTime(chartTime: unknown): number {
  return Number(chartTime) * MS_PER_SECOND;
}

/**
 * Places and labels ticks in local time while the data stays in UTC. Shifting the timestamps
 * instead would give two candles the same time when the clocks go back.
 */
export class LocalTimeScale extends defaultHorzScaleBehavior() {
  override fillWeightsForPoints(points: readonly Mutable<TimeScalePoint>[], startIndex: number) {
    points.forEach((point, index) => {
      if (index < startIndex) return;
      point.timeWeight = getTickWeight(
        convertFromChartTime(point.originalTime),
        convertFromChartTime((points[index - 1] ?? point).originalTime),
      ) as TickMarkWeightValue;
    });
  }

  override formatTickmark(tick: TickMark): string {
    return formatTick(convertFromChartTime(tick.originalTime), tick.weight);
  }
}
