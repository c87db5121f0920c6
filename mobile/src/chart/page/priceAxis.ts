import type { ISeriesApi, PriceFormatCustom } from 'lightweight-charts';

import { formatNumber, formatPrice, getPriceDecimals } from '@/formatting';

type CandleSeries = ISeriesApi<'Candlestick'>;

const LEGEND_HEIGHT = 40;
const LABEL_HEIGHT = 15;

/** Formats `ticks` alike, with the fewest decimals up to `maxDecimals` that lose no digit. */
export function formatPriceTicks(ticks: readonly number[], maxDecimals: number): string[] {
  const decimalCounts = ticks.map(
    (tick) => tick.toFixed(maxDecimals).replace(/^.*\.|0+$/g, '').length,
  );
  return ticks.map((tick) => formatNumber(tick, Math.max(...decimalCounts)));
}

/** Whether the legend, or the axis label of one of `labelPrices`, would overlap `tick`. */
function isTickCovered(
  series: CandleSeries,
  tick: number,
  labelPrices: readonly number[],
): boolean {
  const getY = (price: number) => series.priceToCoordinate(price) ?? 0;
  const tickY = getY(tick);
  const isNear = (price: number) => Math.abs(getY(price) - tickY) < LABEL_HEIGHT;
  return tickY < LEGEND_HEIGHT || labelPrices.some(isNear);
}

/** The library's default step of 0.01 would leave the axis of a cheap coin without ticks. */
export function buildPriceFormat(
  series: CandleSeries,
  lastClose: number,
  lineLevels: readonly number[],
): PriceFormatCustom {
  const decimals = getPriceDecimals(lastClose);

  function listLabelPrices(): readonly number[] {
    const lastValue = series.lastValueData(false);
    const hasLastValueLabel = series.options().lastValueVisible && !lastValue.noData;
    return hasLastValueLabel ? [lastValue.price] : lineLevels;
  }

  return {
    type: 'custom',
    minMove: 10 ** -decimals,
    base: 10 ** decimals,
    formatter: formatPrice,
    tickmarksFormatter: (ticks) =>
      formatPriceTicks(ticks, decimals).map((text, index) =>
        isTickCovered(series, ticks[index] ?? 0, listLabelPrices()) ? '' : text,
      ),
  };
}
