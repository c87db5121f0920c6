import type { FinderJobListItem, FinderJobRequest } from '@/api/generated/types.gen';
import { getBaseAsset } from '@/features/market/symbols';
import { summarizeScope } from '@/features/rules';
import { formatAsOf, formatPercent } from '@/formatting';
import type { Tone } from '@/theme';

export type Search = Omit<FinderJobRequest, 'id'>;

export function summarizeSearch({ symbol, direction, timeframe }: Search): string {
  return summarizeScope(getBaseAsset(symbol), direction, [timeframe]);
}

export function describeOutcome(job: FinderJobListItem): { label: string; tone: Tone } {
  if (job.status === 'failed') return { label: 'Failed', tone: 'negative' };
  if (!job.summary) {
    return { label: `Searching ${formatPercent(100 * job.progress, 0)}`, tone: 'selection' };
  }
  const { acceptedCount, significantCount } = job.summary;
  if (acceptedCount === 0) return { label: 'None accepted', tone: 'neutral' };
  return {
    label: `${acceptedCount} accepted`,
    tone: significantCount > 0 ? 'positive' : 'neutral',
  };
}

/** Returns when the search ran, and whether what it accepted was more than luck. */
export function describeJobDetails({ createdAt, summary }: FinderJobListItem): string {
  const time = formatAsOf(createdAt);
  if (!summary?.acceptedCount) return time;
  const { significantCount } = summary;
  const verdict = significantCount > 0 ? `${significantCount} beat random timing` : 'Could be luck';
  return `${time} · ${verdict}`;
}
