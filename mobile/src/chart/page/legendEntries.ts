import { formatFullDateTime, formatPrice } from '@/formatting';
import type { ColorName } from '@/theme';

import type { ChartCandle } from '../protocol';
import { getCandleColor, getPlotValue, type Plot, type Study } from './studies';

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
  const { band, plots } = study;
  const formatField = (field: Plot['field']) => study.formatValue(getPlotValue(candle, field));
  if (band) {
    const text = `${band.legendLabel} ${formatField(band.lower)} to ${formatField(band.upper)}`;
    return [{ text, color: 'textTertiary' }];
  }
  return plots.map(({ legendLabel, field, color }) => ({
    text: `${legendLabel} ${formatField(field)}`,
    color,
  }));
}
