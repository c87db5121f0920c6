import { StyleSheet, View } from 'react-native';

import { Banner, Logo, OfflineBanner, Screen, Text } from '@/components';
import { useSessionStore, type SessionEndReason } from '@/session';
import { spacing } from '@/theme';

import { CredentialsForm } from './CredentialsForm';
import { SocialSignInButton } from './SocialSignInButton';

const END_MESSAGES: Partial<Record<SessionEndReason, string>> = {
  expired: 'Your session has ended. Sign in again to continue.',
  deleted: 'Your account and all its data have been deleted.',
};

export function SignInScreen() {
  const endMessage = useSessionStore(({ endReason }) => endReason && END_MESSAGES[endReason]);
  return (
    <Screen>
      <View style={styles.page}>
        <View style={styles.introduction}>
          <Logo size={52} />
          <Text role="heading" variant="display">
            Wickline
          </Text>
          <Text variant="bodyLarge" color="textSecondary">
            Screen 100 coins, test your rules on real history, and hear when they trigger.
          </Text>
        </View>
        <OfflineBanner message="You're offline. Connect to sign in." />
        {endMessage && <Banner message={endMessage} />}
        <CredentialsForm />
        <SocialSignInButton />
      </View>
      <Text variant="caption" color="textTertiary" align="center">
        An educational tool.{'\n'}Results are simulated and are not financial advice.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
  introduction: { gap: spacing.md, marginBottom: spacing.lg },
});
