import { formatCompact, formatInteger, formatNumber, formatPrice } from '@/formatting';
import type { ColorName } from '@/theme';

import type { ChartCandle, ChartIndicator, ChartOverlay, ChartPane } from '../protocol';

export interface Plot {
  field: ChartIndicator | 'volume';
  shape: 'line' | 'dashedLine' | 'histogram';
  color: ColorName;
  /** The text before the plot's value in the legend. The plots of a band share the band's. */
  legendLabel?: string;
}

/** An overlay or a pane: the plots that are drawn together, and how their values read. */
export interface Study {
  plots: readonly Plot[];
  formatValue: (value: number | null) => string;
  /** Horizontal reference levels. */
  guides?: readonly number[];
  /** Values that the scale always includes. By default, the guides. */
  visibleLevels?: readonly number[];
  /** Two fields with a shaded area between them. */
  band?: { upper: ChartIndicator; lower: ChartIndicator; legendLabel: string };
}

function createPriceStudy(...plots: Plot[]): Study {
  return { plots, formatValue: formatPrice };
}

export const STUDIES: Record<ChartOverlay | ChartPane, Study> = {
  ema20: createPriceStudy({
    field: 'ema20',
    shape: 'line',
    color: 'selection',
    legendLabel: 'EMA20',
  }),
  ema50: createPriceStudy({
    field: 'ema50',
    shape: 'line',
    color: 'warning',
    legendLabel: 'EMA50',
  }),
  ema200: createPriceStudy({
    field: 'ema200',
    shape: 'line',
    color: 'textPrimary',
    legendLabel: 'EMA200',
  }),
  vwap: createPriceStudy({
    field: 'vwap',
    shape: 'dashedLine',
    color: 'textSecondary',
    legendLabel: 'VWAP',
  }),
  bollinger: {
    ...createPriceStudy(
      { field: 'bbLower', shape: 'line', color: 'outline' },
      { field: 'bbMid', shape: 'dashedLine', color: 'outline' },
      { field: 'bbUpper', shape: 'line', color: 'outline' },
    ),
    band: { upper: 'bbUpper', lower: 'bbLower', legendLabel: 'BB' },
  },
  volume: {
    plots: [{ field: 'volume', shape: 'histogram', color: 'textSecondary', legendLabel: 'Volume' }],
    formatValue: formatCompact,
  },
  rsi: {
    plots: [{ field: 'rsi', shape: 'line', color: 'selection', legendLabel: 'RSI' }],
    formatValue: formatNumber,
    guides: [30, 70],
    visibleLevels: [20, 80],
  },
  macd: {
    plots: [
      { field: 'macdHist', shape: 'histogram', color: 'textSecondary', legendLabel: 'MACD hist' },
      { field: 'macd', shape: 'line', color: 'selection', legendLabel: 'line' },
      { field: 'macdSignal', shape: 'line', color: 'warning', legendLabel: 'signal' },
    ],
    formatValue: formatPrice,
  },
  stochRsi: {
    plots: [
      { field: 'stochK', shape: 'line', color: 'selection', legendLabel: 'Stoch RSI %K' },
      { field: 'stochD', shape: 'line', color: 'warning', legendLabel: '%D' },
    ],
    formatValue: formatInteger,
    guides: [20, 80],
    visibleLevels: [0, 100],
  },
  adx: {
    plots: [{ field: 'adx', shape: 'line', color: 'textSecondary', legendLabel: 'ADX' }],
    formatValue: formatNumber,
    guides: [25],
  },
};

export function getPlotValue(candle: ChartCandle, field: Plot['field']): number | null {
  const value = candle[field] ?? null;
  return value === null ? null : Number(value);
}

export function getCandleColor(candle: ChartCandle): ColorName {
  return Number(candle.close) >= Number(candle.open) ? 'positive' : 'negative';
}
