import {
  createChartEx,
  type IChartApiBase,
  type IRange,
  type MouseEventParams,
  type Time,
} from 'lightweight-charts';

import { INDICATOR_PANE_HEIGHT, PRICE_PANE_HEIGHT } from '../layout';
import type { ChartCandle, ChartConfiguration } from '../protocol';
import { buildChartOptions } from './chartOptions';
import { Legend } from './Legend';
import { convertToChartTime, LocalTimeScale } from './localTimeScale';
import { addPriceSeries, type SetCandles } from './priceSeries';
import { STUDIES } from './studies';
import { addIndicator, addOverlay } from './studySeries';

interface ChartViewOptions {
  /** The candle indexes to show first, taken from the view that this one replaces. */
  visibleRange?: IRange<number>;
  onReachStart: () => void;
}

const INITIAL_CANDLE_COUNT = 60;
const PREFETCH_CANDLE_COUNT = 40;
// The margin after `initialRange`, as a fraction of it, that the price lines' labels may cover.
const LABEL_MARGIN_FRACTION = 0.25;

/** The chart for one configuration. A new configuration gets a new view. */
export class ChartView {
  private readonly chart: IChartApiBase<Time>;
  private readonly legend: Legend;
  private readonly setters: SetCandles[];
  private candles: readonly ChartCandle[] = [];

  constructor(
    container: HTMLElement,
    private readonly configuration: ChartConfiguration,
    private readonly options: ChartViewOptions,
  ) {
    this.chart = createChartEx<Time, LocalTimeScale>(container, new LocalTimeScale(), {
      ...buildChartOptions(configuration),
      addDefaultPane: false,
    });
    this.setters = this.addSeries();
    this.legend = new Legend(configuration);
    container.append(this.legend.element);
    this.chart.subscribeCrosshairMove((event) => this.updateLegend(event));
    this.chart.timeScale().subscribeVisibleLogicalRangeChange((range) => {
      if (range && range.from < PREFETCH_CANDLE_COUNT) options.onReachStart();
    });
  }

  setCandles(candles: readonly ChartCandle[]): void {
    const wasEmpty = this.candles.length === 0;
    this.candles = candles;
    for (const setCandles of this.setters) setCandles(candles);
    if (wasEmpty && candles.length > 0) this.showInitialRange();
    this.updateLegend();
  }

  getVisibleRange(): IRange<number> | undefined {
    return this.chart.timeScale().getVisibleLogicalRange() ?? undefined;
  }

  remove(): void {
    this.chart.remove();
    this.legend.element.remove();
  }

  private addSeries(): SetCandles[] {
    const { colors, overlays, panes } = this.configuration;
    const pricePane = this.addPane(PRICE_PANE_HEIGHT);
    return [
      // The first series of a pane sets the format of its axis.
      addPriceSeries(pricePane, this.configuration),
      ...overlays.flatMap((name) => addOverlay(pricePane, STUDIES[name], colors)),
      ...panes.flatMap((name) =>
        addIndicator(this.addPane(INDICATOR_PANE_HEIGHT), STUDIES[name], colors),
      ),
    ];
  }

  private addPane(height: number) {
    const pane = this.chart.addPane(true);
    pane.setStretchFactor(height);
    return pane;
  }

  private showInitialRange(): void {
    const timeScale = this.chart.timeScale();
    const { initialRange } = this.configuration;
    if (this.options.visibleRange) {
      timeScale.setVisibleLogicalRange(this.options.visibleRange);
    } else if (initialRange) {
      const from = this.findNearestIndex(initialRange.from);
      const to = this.findNearestIndex(initialRange.to);
      timeScale.setVisibleLogicalRange({ from, to: to + (to - from) * LABEL_MARGIN_FRACTION });
    } else {
      const lastIndex = this.candles.length - 1;
      timeScale.setVisibleLogicalRange({ from: lastIndex - INITIAL_CANDLE_COUNT, to: lastIndex });
    }
  }

  private findNearestIndex(time: number): number {
    return this.chart.timeScale().timeToIndex(convertToChartTime(time), true) ?? 0;
  }

  private updateLegend(event?: MouseEventParams): void {
    const selected = event?.logical === undefined ? undefined : this.candles[event.logical];
    const candle = selected ?? this.candles.at(-1);
    if (candle) this.legend.showCandle(candle, selected !== undefined);
  }
}
