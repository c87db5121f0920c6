import { formatFullDateTime, formatPrice } from '@/formatting';
import type { ColorName } from '@/theme';

import type { ChartCandle } from '../protocol';
import { getCandleColor, getPlotValue, type Study } from './studies';

export interface LegendEntry {
  text: string;
  color: ColorName;
}

const PRICE_LABELS = [
  ['open', 'O'],
  ['high', 'H'],
  ['low', 'L'],
  ['close', 'C'],
] as const;

export function listCandleEntries(candle: ChartCandle): LegendEntry[] {
  const color = getCandleColor(candle);
  return [
    { text: formatFullDateTime(candle.openTime), color: 'textPrimary' },
    ...PRICE_LABELS.map(([field, label]) => ({
      text: `${label} ${formatPrice(candle[field])}`,
      color,
    })),
  ];
}

export function listStudyEntries(candle: ChartCandle, study: Study): LegendEntry[] {
  return study.plots
    .filter((plot) => plot.legendLabel)
    .map((plot) => ({
      text: `${plot.legendLabel} ${study.formatValue(getPlotValue(candle, plot.field))}`,
      // The outline color suits a line, but has too little contrast for text.
      color: plot.color === 'outline' ? 'textTertiary' : plot.color,
    }));
}
