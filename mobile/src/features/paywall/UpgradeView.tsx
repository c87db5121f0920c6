import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api';
import type { Account, LimitName, PlanDescription } from '@/api/generated/types.gen';
import {
  Banner,
  Button,
  OfflineBanner,
  playHaptic,
  showToast,
  Skeleton,
  SkeletonGroup,
  Text,
} from '@/components';
import type { Billing, PaidPlan } from '@/services/billing';
import { PLAN_NAMES } from '@/session';
import { radii, spacing, type Tone } from '@/theme';

import { PaywallLayout } from './PaywallLayout';
import { describeLimit, isHigherPlan, raisesLimit } from './planLimits';
import { PlanOption } from './PlanOption';
import { PlanTable } from './PlanTable';
import { usePurchase, useStorePlans, type PurchaseResult } from './queries';
import { useRestoreAction } from './useRestoreAction';

type Notice = { tone: Tone; message: string };

const PURCHASE_NOTICES: Record<Exclude<PurchaseResult, 'success'> | 'failed', Notice> = {
  cancelled: { tone: 'neutral', message: "Purchase cancelled. You haven't been charged." },
  pending: {
    tone: 'neutral',
    message: 'The store is waiting for the payment. Your plan changes once it goes through.',
  },
  unconfirmed: {
    tone: 'warning',
    message:
      "Your purchase went through, but we couldn't confirm it yet. Tap Restore purchases in a moment.",
  },
  failed: {
    tone: 'negative',
    message: "The store couldn't complete the purchase. Your plan is unchanged. Try again.",
  },
};

interface UpgradeViewProps {
  billing: Billing;
  account: Account;
  plans: PlanDescription[];
  reason: LimitName | undefined;
}

export function UpgradeView({ billing, account, plans, reason }: UpgradeViewProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const storePlans = useStorePlans(billing);
  const purchase = usePurchase(billing);
  const { restore, isRestoring } = useRestoreAction(billing, closePaywall);
  const suggestedPlan = plans.find(
    ({ limits }) => reason && raisesLimit(limits, account.limits, reason),
  )?.plan;
  const [chosenPlan, setChosenPlan] = useState(suggestedPlan);

  const upgrades = storePlans.data?.filter(({ id }) => isHigherPlan(id, account.plan)) ?? [];
  const selection = upgrades.find(({ id }) => id === chosenPlan) ?? upgrades[0];
  const result = purchase.isError ? 'failed' : purchase.data;
  const isBusy = purchase.isPending || isRestoring;

  function closePaywall(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  function buyPlan(plan: PaidPlan): void {
    purchase.mutate(plan, {
      onSuccess(purchaseResult) {
        if (purchaseResult !== 'success') return;
        playHaptic('success');
        showToast(`You're on ${PLAN_NAMES[plan]} now`, 'positive');
        closePaywall();
      },
    });
  }

  const footer = (
    <View style={styles.footer}>
      {result && result !== 'success' && <Banner {...PURCHASE_NOTICES[result]} />}
      {purchase.isPending && <Banner message="Waiting for the store…" />}
      {selection && (
        <Text variant="caption" color="textSecondary" align="center">
          {selection.price} a {selection.period}, until you cancel in the store.
        </Text>
      )}
      <Button
        label={selection ? `Upgrade to ${PLAN_NAMES[selection.id]}` : 'Upgrade'}
        isLoading={purchase.isPending}
        disabled={!selection || !isOnline || isRestoring || result === 'unconfirmed'}
        onPress={() => selection && buyPlan(selection.id)}
      />
      <View style={styles.restore}>
        <Button
          variant="link"
          label="Restore purchases"
          isLoading={isRestoring}
          disabled={!isOnline || purchase.isPending}
          onPress={restore}
        />
      </View>
    </View>
  );

  return (
    <PaywallLayout headline={describeLimit(reason, account.plan, account.limits)} footer={footer}>
      <OfflineBanner message="You're offline. Connect to change your plan." />
      {storePlans.isPending && (
        <SkeletonGroup label="Loading prices">
          <Skeleton height={52} radius={radii.lg} />
          <Skeleton height={52} radius={radii.lg} />
        </SkeletonGroup>
      )}
      {storePlans.isLoadingError && isOnline && (
        <Banner
          tone="negative"
          message="Couldn't get the prices from the store."
          action={{ label: 'Try again', onPress: storePlans.refetch }}
        />
      )}
      {selection && (
        <View role="radiogroup" aria-label="Plan" style={styles.options}>
          {upgrades.map((plan) => (
            <PlanOption
              key={plan.id}
              plan={plan}
              isSelected={plan === selection}
              disabled={isBusy}
              onSelect={() => setChosenPlan(plan.id)}
            />
          ))}
        </View>
      )}
      <PlanTable plans={plans} highlightedPlan={selection?.id ?? suggestedPlan ?? account.plan} />
    </PaywallLayout>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  footer: { flex: 1, gap: spacing.sm },
  restore: { marginVertical: -spacing.sm },
});
