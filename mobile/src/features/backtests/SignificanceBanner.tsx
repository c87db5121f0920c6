import Dices from 'lucide-react-native/icons/dices';

import type { Significance } from '@/api/generated/types.gen';
import { Banner } from '@/components';
import { formatPercent } from '@/formatting';

interface SignificanceBannerProps {
  significance: Significance;
  totalPct: number;
}

const SIGNIFICANCE_LEVEL = 0.05;

function describeSignificance({ pValue, isSignificant }: Significance, totalPct: number): string {
  // A decimal keeps a share near the significance level from rounding across it.
  const share = formatPercent(100 * pValue, pValue < 2 * SIGNIFICANCE_LEVEL ? 1 : 0);
  if (isSignificant) {
    return `Beat random timing: random entry times did this well in only ${share} of tries.`;
  }
  if (totalPct <= 0) {
    return `No profit: random entry times did at least as well in ${share} of tries.`;
  }
  return `Could be luck: random entry times did this well in ${share} of tries.`;
}

export function SignificanceBanner({ significance, totalPct }: SignificanceBannerProps) {
  return (
    <Banner
      tone={significance.isSignificant ? 'positive' : 'warning'}
      icon={significance.isSignificant ? undefined : Dices}
      message={describeSignificance(significance, totalPct)}
    />
  );
}
