import type { Label, Timeframe } from '@/api/generated/types.gen';
import { Tag } from '@/components';
import type { Tone } from '@/theme';

/** The arrow repeats the direction for users who cannot tell the colors apart. */
export const LABEL_STYLES: Record<Label, { arrow: string; tone: Tone }> = {
  bullish: { arrow: '▲', tone: 'positive' },
  bearish: { arrow: '▼', tone: 'negative' },
  neutral: { arrow: '–', tone: 'neutral' },
};

export function TrendTag({ label, timeframe }: { label: Label; timeframe?: Timeframe }) {
  const { arrow, tone } = LABEL_STYLES[label];
  return timeframe ? (
    <Tag label={`${timeframe} ${arrow}`} tone={tone} aria-label={`${timeframe} ${label}`} />
  ) : (
    <Tag label={`${arrow} ${label.toUpperCase()}`} tone={tone} aria-label={label} />
  );
}
