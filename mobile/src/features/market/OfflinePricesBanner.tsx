import { OfflineBanner } from '@/components';
import { formatAsOf } from '@/formatting';

import { usePricesUpdatedAt } from './livePrices';

/** Render it only while offline, because each price tick re-renders it. */
export function OfflinePricesBanner({ cachedAt }: { cachedAt: number }) {
  const asOf = formatAsOf(usePricesUpdatedAt(cachedAt));
  return <OfflineBanner message={`You're offline. Showing prices as of ${asOf}.`} />;
}
