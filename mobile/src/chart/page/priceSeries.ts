import {
  CandlestickSeries,
  createSeriesMarkers,
  LineStyle,
  type AutoscaleInfo,
  type IPaneApi,
  type SeriesMarker,
  type Time,
} from 'lightweight-charts';

import type { ThemeColors } from '@/theme';

import type { ChartCandle, ChartConfiguration, ChartMarker } from '../protocol';
import { convertToChartTime } from './localTimeScale';
import { buildPriceFormat } from './priceAxis';

export type SetCandles = (candles: readonly ChartCandle[]) => void;

const SCALE_MARGINS = { top: 0.18, bottom: 0.06 };

function buildMarker(marker: ChartMarker, colors: ThemeColors): SeriesMarker<Time> {
  const isBuy = marker.side === 'buy';
  return {
    time: convertToChartTime(marker.time),
    text: marker.label,
    shape: isBuy ? 'arrowUp' : 'arrowDown',
    color: colors.textPrimary,
    position: isBuy ? 'belowBar' : 'aboveBar',
  };
}

export function includeLevels(
  info: AutoscaleInfo | null,
  levels: readonly number[],
): AutoscaleInfo | null {
  if (!info?.priceRange) return info;
  const minValue = Math.min(info.priceRange.minValue, ...levels);
  const maxValue = Math.max(info.priceRange.maxValue, ...levels);
  return { ...info, priceRange: { minValue, maxValue } };
}

/** Adds the candles with their markers and price lines, and returns the setter of their data. */
export function addPriceSeries(
  pane: IPaneApi<Time>,
  { colors, markers, priceLines }: ChartConfiguration,
): SetCandles {
  const levels = priceLines.map(({ price }) => price);
  const series = pane.addSeries(CandlestickSeries, {
    upColor: colors.positive,
    wickUpColor: colors.positive,
    downColor: colors.negative,
    wickDownColor: colors.negative,
    borderVisible: false,
    priceLineVisible: false,
    lastValueVisible: priceLines.length === 0,
    autoscaleInfoProvider: (getInfo: () => AutoscaleInfo | null) =>
      includeLevels(getInfo(), levels),
  });
  series.priceScale().applyOptions({ scaleMargins: SCALE_MARGINS });
  for (const { price, label, color } of priceLines) {
    series.createPriceLine({
      price,
      title: label,
      color: colors[color],
      lineStyle: LineStyle.Dashed,
    });
  }
  const markerPlugin = createSeriesMarkers(series, [], { zOrder: 'top' });

  return (candles) => {
    const lastClose = Number(candles.at(-1)?.close ?? 0);
    series.applyOptions({ priceFormat: buildPriceFormat(series, lastClose, levels) });

    series.setData(
      candles.map((candle) => ({
        time: convertToChartTime(candle.openTime),
        open: Number(candle.open),
        high: Number(candle.high),
        low: Number(candle.low),
        close: Number(candle.close),
      })),
    );
    // The library would move a marker whose candle is not loaded to the nearest one that is.
    const openTimes = new Set(candles.map(({ openTime }) => openTime));
    markerPlugin.setMarkers(
      markers.filter(({ time }) => openTimes.has(time)).map((each) => buildMarker(each, colors)),
    );
  };
}
