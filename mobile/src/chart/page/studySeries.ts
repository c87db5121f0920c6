import {
  HistogramSeries,
  LineSeries,
  LineStyle,
  type AutoscaleInfo,
  type IPaneApi,
  type ISeriesApi,
  type SeriesOptionsCommon,
  type Time,
} from 'lightweight-charts';

import type { ThemeColors } from '@/theme';

import type { ChartCandle } from '../protocol';
import { BandFill } from './BandFill';
import { convertToChartTime } from './localTimeScale';
import { includeLevels, type SetCandles } from './priceSeries';
import { getCandleColor, getPlotValue, type Plot, type Study } from './studies';

type PlotSeries = ISeriesApi<'Line' | 'Histogram'>;

const HISTOGRAM_ALPHA_SUFFIX = '99';
const PANE_SCALE_MARGINS = { top: 0.3, bottom: 0.06 };
// Fine enough for the MACD of the cheapest coin.
const PANE_SCALE_BASE = 1e14;

function addPlot(
  pane: IPaneApi<Time>,
  plot: Plot,
  colors: ThemeColors,
  options: Partial<SeriesOptionsCommon>,
): PlotSeries {
  const commonOptions = { priceLineVisible: false, lastValueVisible: false, ...options };
  if (plot.shape === 'histogram') return pane.addSeries(HistogramSeries, commonOptions);
  return pane.addSeries(LineSeries, {
    ...commonOptions,
    color: colors[plot.color],
    lineWidth: 1,
    lineStyle: plot.shape === 'dashedLine' ? LineStyle.Dashed : LineStyle.Solid,
    crosshairMarkerRadius: 2,
    crosshairMarkerBorderWidth: 0,
  });
}

function buildPoint(candle: ChartCandle, plot: Plot, colors: ThemeColors) {
  const time = convertToChartTime(candle.openTime);
  const value = getPlotValue(candle, plot.field);
  if (value === null) return { time };
  if (plot.shape !== 'histogram') return { time, value };
  const signColor = value >= 0 ? 'positive' : 'negative';
  const color = plot.field === 'volume' ? getCandleColor(candle) : signColor;
  return { time, value, color: colors[color] + HISTOGRAM_ALPHA_SUFFIX };
}

function addGuides(series: PlotSeries, guides: readonly number[], colors: ThemeColors): void {
  for (const price of guides) {
    series.createPriceLine({
      price,
      color: colors.outline,
      lineStyle: LineStyle.Dashed,
      axisLabelColor: colors.background,
      axisLabelTextColor: colors.textTertiary,
    });
  }
}

function addBand(
  series: PlotSeries,
  band: NonNullable<Study['band']>,
  colors: ThemeColors,
): SetCandles {
  const fill = new BandFill(colors.selection);
  series.attachPrimitive(fill);
  return (candles) => {
    fill.points = candles.flatMap((candle) => {
      const upper = getPlotValue(candle, band.upper);
      const lower = getPlotValue(candle, band.lower);
      const time = convertToChartTime(candle.openTime);
      return upper === null || lower === null ? [] : [{ time, upper, lower }];
    });
  };
}

function addStudy(
  pane: IPaneApi<Time>,
  study: Study,
  colors: ThemeColors,
  options: Partial<SeriesOptionsCommon>,
): SetCandles[] {
  return study.plots.flatMap((plot, index) => {
    const series = addPlot(pane, plot, colors, options);
    const setters: SetCandles[] = [
      (candles) => series.setData(candles.map((candle) => buildPoint(candle, plot, colors))),
    ];
    if (index === 0 && study.guides) addGuides(series, study.guides, colors);
    if (index === 0 && study.band) setters.push(addBand(series, study.band, colors));
    return setters;
  });
}

/** Draws `study` over the candles of `pane`, and returns the setters of its data. */
export function addOverlay(pane: IPaneApi<Time>, study: Study, colors: ThemeColors): SetCandles[] {
  return addStudy(pane, study, colors, {});
}

/** Draws `study` as the only content of `pane`, and returns the setters of its data. */
export function addIndicator(
  pane: IPaneApi<Time>,
  study: Study,
  colors: ThemeColors,
): SetCandles[] {
  const setters = addStudy(pane, study, colors, {
    priceFormat: {
      type: 'custom',
      minMove: 1 / PANE_SCALE_BASE,
      base: PANE_SCALE_BASE,
      formatter: study.formatValue,
      // A pane is too short for ticks: its legend and its guides give the values.
      tickmarksFormatter: (ticks) => ticks.map(() => ''),
    },
    autoscaleInfoProvider: (getInfo: () => AutoscaleInfo | null) =>
      includeLevels(getInfo(), study.visibleLevels ?? study.guides ?? []),
  });
  pane.priceScale('right').applyOptions({ scaleMargins: PANE_SCALE_MARGINS });
  return setters;
}
