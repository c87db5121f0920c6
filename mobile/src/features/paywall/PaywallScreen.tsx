import { useState } from 'react';

import { Banner, Button, ErrorState, SkeletonList } from '@/components';
import type { RootScreenProps } from '@/navigation/routes';
import { useAccount, usePlan } from '@/session';

import { PaywallLayout } from './PaywallLayout';
import { describeLimit, isTopPlan } from './planLimits';
import { PlanTable } from './PlanTable';
import { useBilling, usePlanDescriptions } from './queries';
import { UpgradeView } from './UpgradeView';

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>) {
  const reason = route.params?.reason;
  const billing = useBilling();
  const accountQuery = useAccount();
  const plansQuery = usePlanDescriptions();
  const account = accountQuery.data;
  const plans = plansQuery.data;
  // Fixed on opening, so that buying the top plan does not unmount the purchase that closes this.
  const [canUpgrade] = useState(!isTopPlan(usePlan()));

  if (!account || !plans) {
    const error = plansQuery.error ?? accountQuery.error;
    const retry = () => Promise.all([accountQuery.refetch(), plansQuery.refetch()]);
    return (
      <PaywallLayout headline={account && describeLimit(reason, account.plan, account.limits)}>
        {error ? (
          <ErrorState title="Couldn't load the plans" error={error} onRetry={retry} />
        ) : (
          <SkeletonList rowCount={6} label="Loading plans" />
        )}
      </PaywallLayout>
    );
  }
  if (billing && canUpgrade) {
    return <UpgradeView billing={billing} account={account} plans={plans} reason={reason} />;
  }
  return (
    <PaywallLayout
      headline={describeLimit(reason, account.plan, account.limits)}
      footer={<Button variant="secondary" label="Done" grow onPress={navigation.goBack} />}
    >
      {canUpgrade && <Banner message="Purchases are unavailable in this version of Wickline." />}
      <PlanTable plans={plans} highlightedPlan={account.plan} />
    </PaywallLayout>
  );
}
