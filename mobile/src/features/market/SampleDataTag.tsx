import { Tag } from '@/components';

import { useMarket } from './queries';

/** Renders only when the server reports that its prices are generated. */
export function SampleDataTag() {
  return useMarket().data?.isSample ? <Tag label="Sample data" tone="warning" /> : null;
}
