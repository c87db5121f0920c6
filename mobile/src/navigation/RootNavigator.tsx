import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { QueryProvider } from '@/api/QueryProvider';
import { PushRegistrar } from '@/features/alerts/PushRegistrar';
import { DisclaimerGuard } from '@/features/auth/DisclaimerGuard';
import { SessionContext, useSessionStore } from '@/session';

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
        </SessionContext>
      ) : (
        <SignedOutNavigator />
      )}
      <PushRegistrar userId={session?.userId} />
      <SplashScreenDismisser />
    </QueryProvider>
  );
}

/** Mounts once the cache is restored, so the first frame after the splash has the saved data. */
function SplashScreenDismisser() {
  useEffect(() => SplashScreen.hide(), []);
  return null;
}
