import { StackHeader, StatusPill } from '@/components';

import { useFinderQuota } from './queries';

export function FinderHeader() {
  const quota = useFinderQuota().data;
  const pill = quota && (
    <StatusPill
      label={quota.limit === null ? 'Unlimited' : `${quota.remaining} of ${quota.limit} left`}
    />
  );
  return <StackHeader title="Strategy finder" trailing={pill} />;
}
