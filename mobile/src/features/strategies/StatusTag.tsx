import type { StrategyStatus } from '@/api/generated/types.gen';
import { Tag } from '@/components';
import type { Tone } from '@/theme';

const TONES: Record<StrategyStatus, Tone> = {
  draft: 'neutral',
  live: 'positive',
  paused: 'warning',
};

export function StatusTag({ status }: { status: StrategyStatus }) {
  return <Tag label={status.toUpperCase()} tone={TONES[status]} hasDot={status === 'live'} />;
}
