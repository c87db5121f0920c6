import { useEffect } from 'react';

import { QueryProvider } from '@/api/QueryProvider';
import { PushRegistrar } from '@/features/alerts/PushRegistrar';
import { DisclaimerGuard } from '@/features/auth/DisclaimerGuard';
import { SessionContext, useSessionStore } from '@/session';

import { hideSplashScreen } from './hideSplashScreen';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

export function RootNavigator() {
  const session = useSessionStore((state) => state.session);
  return (
    <QueryProvider key={session?.userId} userId={session?.userId}>
      {session ? (
        <SessionContext value={session}>
          <DisclaimerGuard>
            <SignedInNavigator />
          </DisclaimerGuard>
          <DisclaimerSplashDismisser />
        </SessionContext>
      ) : (
        <SignedOutNavigator />
      )}
      <PushRegistrar userId={session?.userId} />
    </QueryProvider>
  );
}

/** A navigation container hides the splash when it is ready, and the guard's screens have none. */
function DisclaimerSplashDismisser() {
  const hasAcceptedDisclaimer = useSessionStore((state) => state.hasAcceptedDisclaimer);
  useEffect(() => {
    if (!hasAcceptedDisclaimer) hideSplashScreen();
  }, [hasAcceptedDisclaimer]);
  return null;
}
