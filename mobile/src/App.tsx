import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { monitorConnectivity } from '@/api/connectivity';
import { setApiUrl } from '@/api/httpClient';
import { ErrorBoundary, ToastHost } from '@/components';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ServicesContext, type Services } from '@/services';
import { monitorStoredToken, restoreSession } from '@/session';
import { ThemeProvider, useAppearanceStore, useTheme } from '@/theme';
import { fontFiles } from '@/theme/fontFiles';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  apiUrl: string;
  services: Services;
}

export function App({ apiUrl, services }: AppProps) {
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    setApiUrl(apiUrl);
    // The app also starts when a step fails: with system fonts, the default theme or signed out.
    void Promise.allSettled([
      loadFonts(fontFiles),
      useAppearanceStore.persist.rehydrate(),
      restoreSession(),
    ]).then(() => setIsStarted(true));
    return monitorConnectivity();
  }, [apiUrl]);
  useEffect(monitorStoredToken, []);

  if (!isStarted) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider>
            <ServicesContext value={services}>
              <SystemAppearance />
              <ErrorBoundary>
                <RootNavigator />
              </ErrorBoundary>
              <ToastHost />
            </ServicesContext>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function SystemAppearance() {
  const { colors, colorScheme } = useTheme();
  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);
  return <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />;
}
