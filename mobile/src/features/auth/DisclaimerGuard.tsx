import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api';
import { Banner, Button, ErrorState, Logo, Screen, SkeletonList, Text } from '@/components';
import {
  endSession,
  recordDisclaimerAcceptance,
  useAccount,
  useSession,
  useSessionStore,
} from '@/session';
import { spacing } from '@/theme';

import { DisclaimerPoints } from './DisclaimerPoints';
import { useAcceptDisclaimer } from './queries';

/** Renders its children once the device or the account has a record of the acceptance. */
export function DisclaimerGuard({ children }: PropsWithChildren) {
  const { userId } = useSession();
  const { data: account, error, refetch } = useAccount();
  const isAcceptedOnDevice = useSessionStore((state) => state.hasAcceptedDisclaimer);
  const isAcceptedOnAccount = Boolean(account?.disclaimerAcceptedAt);

  useEffect(() => {
    if (isAcceptedOnAccount) void recordDisclaimerAcceptance(userId);
  }, [isAcceptedOnAccount, userId]);

  if (isAcceptedOnDevice || isAcceptedOnAccount) return children;
  if (account) return <DisclaimerScreen />;
  if (error) {
    return (
      <Screen footer={<SignOutButton />}>
        <ErrorState title="Couldn't load your account" error={error} onRetry={refetch} />
      </Screen>
    );
  }
  return (
    <Screen>
      <SkeletonList rowCount={8} label="Loading your account" />
    </Screen>
  );
}

function DisclaimerScreen() {
  const { mutate: accept, error, isPending } = useAcceptDisclaimer();
  return (
    <Screen
      footer={
        <View style={styles.actions}>
          {error && <Banner tone="negative" message={getErrorMessage(error)} />}
          <Button label="I understand" isLoading={isPending} onPress={accept} />
          <SignOutButton />
        </View>
      }
    >
      <View style={styles.page}>
        <Logo size={52} />
        <Text role="heading" variant="display">
          Before you start
        </Text>
        <DisclaimerPoints />
      </View>
    </Screen>
  );
}

function SignOutButton() {
  return <Button variant="link" label="Sign out" grow onPress={() => endSession('signedOut')} />;
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  actions: { flex: 1, gap: spacing.xs },
});
